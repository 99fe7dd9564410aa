import { isMissingValue } from '@calendula/domain/productValues.js';
import { assertUndamagedText, ValueError } from '../values/text.js';

const NULL_MARKER_PATTERN = /^(null|n\/a|н\/д)$/i;
const DASH_PATTERN = /^[-–—]$/;

function parseCell(cell, field) {
  if (cell instanceof Date) {
    throw new ValueError(
      'Excel turned it into a date; format the column as Text and enter the value again',
    );
  }

  if (field.isDashFalse && DASH_PATTERN.test(cell)) {
    return false;
  }
  if (isMissingValue(cell) || NULL_MARKER_PATTERN.test(cell)) {
    if (field.isRequired) {
      throw new ValueError(`${field.name} is required`);
    }
    return field.emptyValue ?? null;
  }

  assertUndamagedText(cell);
  return field.parse(cell);
}

export function createCellIssue(
  { rowNumber, cells },
  { index, header },
  message,
) {
  const cell = cells[index] ?? '';

  return {
    rowNumber,
    column: header,
    value: cell instanceof Date ? cell.toJSON() : cell,
    message,
  };
}

/** True if an unquoted delimiter in a CSV value may have shifted the cells to the right. */
function hasShiftedCells(cells, header) {
  const lastIndex = header.cells.findLastIndex(Boolean);
  if (cells.length <= header.cells.length) {
    return header.source.isDelimited && Boolean(cells[lastIndex + 1]);
  }

  // Empty surplus cells are harmless only after a required column, whose value would have moved into them.
  return (
    cells.slice(lastIndex + 1).some(Boolean) ||
    !header.columns.some(
      ({ index, field }) => field.isRequired && index === lastIndex,
    )
  );
}

/** Reports a row that is wider or narrower than the header. Returns false if its cells cannot be trusted. */
function checkCellCount({ rowNumber, cells, isUnterminated }, header, report) {
  const expectedCount = header.cells.findLastIndex(Boolean) + 1;
  const isShifted = hasShiftedCells(cells, header);
  if (cells.length >= expectedCount && !isShifted) {
    return true;
  }

  const mismatch = `has ${cells.length} cells and the header has ${expectedCount}`;
  if (isShifted) {
    report.addError({
      rowNumber,
      message: `${mismatch}; a value that contains the delimiter must be in quotes`,
    });
    return false;
  }
  if (isUnterminated) {
    report.addError({
      rowNumber,
      message: `${mismatch}; the file is probably truncated`,
    });
    return false;
  }
  // Excel omits the delimiters of empty cells at the end of some rows.
  report.addWarning({
    rowNumber,
    message: `${mismatch}; the last ones are read as empty`,
  });
  return true;
}

/** Returns the row's values by field name, or reports its errors and returns null. */
export function parseRow(row, header, report) {
  if (!checkCellCount(row, header, report)) {
    return null;
  }

  const values = {};
  let isValid = true;
  for (const column of header.columns) {
    try {
      values[column.field.name] = parseCell(
        row.cells[column.index] ?? '',
        column.field,
      );
    } catch (error) {
      if (!(error instanceof ValueError)) {
        throw error;
      }
      report.addError(createCellIssue(row, column, error.message));
      isValid = false;
    }
  }
  return isValid ? values : null;
}
