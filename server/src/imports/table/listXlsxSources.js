import { buffer } from 'node:stream/consumers';
import { unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { CommandError } from '../../platform/command.js';
import { quoteValue } from '../createImportReport.js';
import { MAX_HEADER_ROW_NUMBER } from './header.js';

// A workbook is read in memory, unlike a CSV file.
const MAX_WORKBOOK_MEGABYTES = 300;
const BATCH_ROW_COUNT = 5000;

const ERROR_CELL_PATTERN = /(<(?:\w+:)?c [^<>]*?)\bt="e"/g;
// A formula without a stored result. Under the type `str`, an empty result is an empty string.
const UNCALCULATED_CELL_PATTERN =
  /<c (?![^<>]*\bt="str")(r="\w+")[^<>]*><f>[^<]*<\/f>(?:<v ?\/>|<v><\/v>)?<\/c>/g;

// Eight decimals keep a coordinate's precision and drop a formula's floating-point error.
const numberFormat = new Intl.NumberFormat('en-US', {
  useGrouping: false,
  maximumFractionDigits: 8,
});

/** Retypes failed and uncalculated formulas as error text; read-excel-file would read them as empty cells. */
function exposeFormulaErrors(sheetBytes) {
  // Latin-1 preserves every byte, and takes half the memory of a string with Cyrillic letters.
  const xml = Buffer.from(sheetBytes)
    .toString('latin1')
    .replace(ERROR_CELL_PATTERN, '$1t="str"')
    .replace(
      UNCALCULATED_CELL_PATTERN,
      '<c $1 t="str"><v>#UNCALCULATED!</v></c>',
    );

  return Buffer.from(xml, 'latin1');
}

/** Returns the workbook with its XML parts alone, each checked against the size limit before it is unpacked. */
function repackWorkbook(file, bytes) {
  let sizeBytes = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      const isXml = /\.(xml|rels)$/.test(name);
      sizeBytes += isXml ? originalSize : 0;
      file.assertSize(sizeBytes, MAX_WORKBOOK_MEGABYTES);
      return isXml;
    },
  });

  for (const name of Object.keys(parts)) {
    if (name.startsWith('xl/worksheets/')) {
      parts[name] = exposeFormulaErrors(parts[name]);
    }
  }

  // 1C capitalizes the name of this part, but refers to it in lower case.
  if (parts['xl/SharedStrings.xml']) {
    parts['xl/sharedStrings.xml'] = parts['xl/SharedStrings.xml'];
  }
  return Buffer.from(zipSync(parts, { level: 0 }).buffer);
}

async function readSheets(file) {
  const bytes = await buffer(file.readBytes());

  try {
    return await readExcelFile(repackWorkbook(file, bytes));
  } catch (error) {
    throw error instanceof CommandError
      ? error
      : new CommandError(
          `The file is truncated, damaged or not an XLSX workbook: ${error.message}.`,
        );
  }
}

function convertCell(cell) {
  if (cell instanceof Date) {
    return cell;
  }
  return typeof cell === 'number'
    ? numberFormat.format(cell)
    : String(cell ?? '');
}

function convertRows(rows, startIndex, rowCount) {
  return rows
    .slice(startIndex, startIndex + rowCount)
    .map(cells => cells.map(convertCell));
}

function* readBatches(rows) {
  for (let index = 0; index < rows.length; index += BATCH_ROW_COUNT) {
    yield {
      rows: convertRows(rows, index, BATCH_ROW_COUNT),
      firstRowNumber: index + 1,
    };
  }
}

/** Returns the workbook's sheets, or the one named `sheetName`. A cell is a string or a Date. */
export async function listXlsxSources(file, sheetName) {
  const sheets = await readSheets(file);
  const selectedSheets = sheets.filter(
    ({ sheet }) => sheetName === undefined || sheet === sheetName,
  );
  if (selectedSheets.length === 0) {
    const names = sheets.map(({ sheet }) => quoteValue(sheet));
    throw new CommandError(
      `--sheet must be one of ${names.join(', ')}, received ${quoteValue(sheetName)}.`,
    );
  }

  return selectedSheets.map(({ sheet, data }) => ({
    sheetName: sheet,
    firstRows: convertRows(data, 0, MAX_HEADER_ROW_NUMBER),
    readBatches: () => readBatches(data),
  }));
}
