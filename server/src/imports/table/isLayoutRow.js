const TOTAL_LABEL_PATTERN =
  /^(итого?|всего|подытог|общий итог)([\s:]|$)|^(grand |sub)?total:?$/i;
const BARE_TOTAL_LABEL_PATTERN = /^(итого|всего):?$/i;
const NUMBER_PATTERN = /^-?[\d\s.,]+$/;
const WORD_PATTERN = /\p{L}{3}/u;
// Such as «A-100», «АРТ 100» and «ASPIRIN».
const CODE_PATTERN = /^(?=.*\d)\S+$|^\p{Lu}+ [\d-]+$|^[A-Z_-]+$/u;
const RUSSIAN_WORDS_PATTERN = /^[а-яё\s,.()/-]+$/i;
const LABEL_FIELD_NAMES = ['name', 'category'];

function isRepeatedHeader(cells, columns) {
  return columns.every(({ index, header }) => cells[index] === header);
}

function isTotalRow(cells, columns) {
  const hasKey = columns.some(
    ({ index, isKey }) =>
      isKey && cells[index] && !TOTAL_LABEL_PATTERN.test(cells[index]),
  );

  // Under a key column, a total row may hold the number of rows.
  return hasKey
    ? BARE_TOTAL_LABEL_PATTERN.test(cells[0])
    : cells.some(cell => TOTAL_LABEL_PATTERN.test(cell));
}

/** A heading is one label, and at most subtotals. Anything that may be a damaged record is not a heading. */
function isGroupHeading(cells, columns) {
  const labelIndex = cells.findIndex(Boolean);
  if (
    columns.some(
      ({ index, field }) =>
        index !== labelIndex && cells[index] && !field.hasSubtotals,
    )
  ) {
    return false;
  }

  const [label, ...subtotals] = cells.filter(Boolean);
  if (
    !WORD_PATTERN.test(label) ||
    !subtotals.every(cell => NUMBER_PATTERN.test(cell))
  ) {
    return false;
  }

  const labelColumn = columns.find(({ index }) => index === labelIndex);
  if (!labelColumn || LABEL_FIELD_NAMES.includes(labelColumn.field.name)) {
    return true;
  }
  return subtotals.length > 0
    ? RUSSIAN_WORDS_PATTERN.test(label)
    : !CODE_PATTERN.test(label);
}

/** True for a non-empty row that belongs to a report's layout and holds no record. */
export function isLayoutRow(cells, columns) {
  return (
    isRepeatedHeader(cells, columns) ||
    isTotalRow(cells, columns) ||
    isGroupHeading(cells, columns)
  );
}
