import { CommandError } from '../../platform/command.js';
import { quoteValue } from '../createImportReport.js';
import { findHeader } from './header.js';
import { isLayoutRow } from './isLayoutRow.js';
import { listCsvSources } from './listCsvSources.js';
import { createCellIssue, parseRow } from './parseRow.js';

const ZIP_SIGNATURE = '504b0304';
const OLE_SIGNATURE = 'd0cf11e0';
const MAX_LISTED_LAYOUT_ROW_COUNT = 20;
const INVISIBLE_CHARACTER_PATTERN =
  /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;

async function listSources(file, sheetName) {
  const signature = file.head.toString('hex', 0, 4);
  if (signature === OLE_SIGNATURE) {
    throw new CommandError(
      'The file is an Excel 97-2003 workbook (.xls) or has a password. Save it as XLSX or CSV, with no password.',
    );
  }
  if (signature !== ZIP_SIGNATURE) {
    return listCsvSources(file);
  }

  // Loaded on demand, to keep the start of a CSV import quick.
  const { listXlsxSources } = await import('./listXlsxSources.js');
  return listXlsxSources(file, sheetName);
}

function trimCell(cell) {
  return cell instanceof Date
    ? cell
    : cell.replace(INVISIBLE_CHARACTER_PATTERN, '').trim();
}

function noteIgnoredColumns({ cells, columns }, report) {
  const headers = cells
    .map(trimCell)
    .filter(
      (cell, index) => cell && !columns.some(column => column.index === index),
    );

  if (headers.length > 0) {
    report.addNote(`Ignored columns: ${headers.map(quoteValue).join(', ')}.`);
  }
}

async function* readRecordBatches(header, { report, onProgress }) {
  let rowCount = 0;
  let layoutRowCount = 0;

  function readRecord(row) {
    if (isLayoutRow(row.cells, header.columns)) {
      layoutRowCount += 1;
      if (layoutRowCount <= MAX_LISTED_LAYOUT_ROW_COUNT) {
        report.addNote(
          `Row ${row.rowNumber} is skipped as a heading or a total: ${quoteValue(row.cells.find(Boolean))}.`,
        );
      }
      return null;
    }

    if (row.isUnterminated) {
      report.addNote(
        `Row ${row.rowNumber} ends the file with no line break; check that ${quoteValue(row.cells.at(-1))} is not truncated.`,
      );
    }
    rowCount += 1;
    const values = parseRow(row, header, report);
    return values && { rowNumber: row.rowNumber, cells: row.cells, values };
  }

  for await (const {
    rows,
    firstRowNumber,
    isUnterminated,
  } of header.source.readBatches()) {
    yield rows
      .map((cells, index) => ({
        rowNumber: firstRowNumber + index,
        cells: cells.map(trimCell),
        isUnterminated,
      }))
      .filter(
        row => row.rowNumber > header.rowNumber && row.cells.some(Boolean),
      )
      .map(readRecord)
      .filter(Boolean);
    onProgress({ stage: 'reading', count: rowCount });
  }

  if (rowCount === 0) {
    throw new CommandError(
      `The file has no data rows below its header in row ${header.rowNumber}.`,
    );
  }
  if (layoutRowCount > MAX_LISTED_LAYOUT_ROW_COUNT) {
    report.addNote(
      `In all, ${layoutRowCount} rows are skipped as headings or totals.`,
    );
  }
}

/**
 * Opens a CSV or XLSX file as a table of `layout` (see layouts.js). `readBatches` yields arrays of
 * the valid records, each `{rowNumber, values}`, and reports the rest. A field with no column is
 * undefined in `values`.
 */
export async function openTable(
  layout,
  { file, columns = {}, sheetName, report, onProgress },
) {
  const header = findHeader(
    await listSources(file, sheetName),
    layout,
    columns,
  );
  const columnsByFieldName = new Map(
    header.columns.map(column => [column.field.name, column]),
  );
  noteIgnoredColumns(header, report);

  function createIssue(record, fieldName, message) {
    return createCellIssue(record, columnsByFieldName.get(fieldName), message);
  }

  return {
    readBatches: () => readRecordBatches(header, { report, onProgress }),
    hasColumn: fieldName => columnsByFieldName.has(fieldName),
    getCellText: (record, fieldName) =>
      record.cells[columnsByFieldName.get(fieldName).index],
    addError: (record, fieldName, message) =>
      report.addError(createIssue(record, fieldName, message)),
    addWarning: (record, fieldName, message) =>
      report.addWarning(createIssue(record, fieldName, message)),
  };
}
