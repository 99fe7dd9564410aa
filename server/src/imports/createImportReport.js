import { CommandError } from '../platform/command.js';

const MAX_ERROR_COUNT = 1000;
const MAX_LISTED_WARNING_COUNT = 200;
const MAX_QUOTED_LENGTH = 100;

export function quoteValue(value) {
  const text = String(value);

  return JSON.stringify(
    text.length > MAX_QUOTED_LENGTH
      ? `${text.slice(0, MAX_QUOTED_LENGTH)}…`
      : text,
  );
}

export function formatIssue({ rowNumber, column, value, message }) {
  return column === undefined
    ? `row ${rowNumber}: ${message}`
    : `row ${rowNumber}, column ${quoteValue(column)}, value ${quoteValue(value)}: ${message}`;
}

/** Collects errors and warnings, each `{rowNumber, column?, value?, message}`, and notes on how the file was read. */
export function createImportReport() {
  const errors = [];
  const warnings = [];
  const notes = [];
  let warningCount = 0;

  function assertNoErrors() {
    if (errors.length === 0) {
      return;
    }

    const heading =
      errors.length < MAX_ERROR_COUNT
        ? `Errors: ${errors.length}`
        : `Stopped after ${MAX_ERROR_COUNT} errors`;
    const lines = errors
      .sort((left, right) => left.rowNumber - right.rowNumber)
      .map(formatIssue);
    throw new CommandError([heading, ...lines].join('\n  '));
  }

  return {
    assertNoErrors,

    addError(issue) {
      errors.push(issue);
      if (errors.length >= MAX_ERROR_COUNT) {
        assertNoErrors();
      }
    },

    addWarning(issue) {
      warningCount += 1;
      if (warningCount <= MAX_LISTED_WARNING_COUNT) {
        warnings.push(issue);
      }
    },

    addNote(note) {
      notes.push(note);
    },

    getSummary: () => ({ warnings, warningCount, notes }),
  };
}
