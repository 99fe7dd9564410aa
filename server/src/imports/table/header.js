import { CommandError } from '../../platform/command.js';
import { quoteValue } from '../createImportReport.js';

export const MAX_HEADER_ROW_NUMBER = 100;

const MAX_LISTED_HEADER_COUNT = 50;
const UNIT_SUFFIX_PATTERN =
  /[\s,(_](в )?(руб|рублях|р|rub|шт|уп|упак|да\/нет)\.?\)?$/;

function normalizeHeader(header) {
  return String(header)
    .normalize()
    .trim()
    .toLowerCase()
    .replaceAll('ё', 'е')
    .replace(UNIT_SUFFIX_PATTERN, '')
    .replace(/[^\p{L}\p{N}№%]/gu, '');
}

function findIndexes(headers, names) {
  return headers.flatMap((header, index) =>
    header && names.includes(header) ? [index] : [],
  );
}

function findExplicitIndexes(cells, explicitHeader) {
  const columnNumber = Number(/^#(\d+)$/.exec(explicitHeader)?.[1]);
  if (columnNumber) {
    return cells[columnNumber - 1] ? [columnNumber - 1] : [];
  }

  // An exact match tells «Цена» from «Цена, руб.».
  const exactIndexes = findIndexes(cells, [explicitHeader]);
  return exactIndexes.length > 0
    ? exactIndexes
    : findIndexes(cells.map(normalizeHeader), [
        normalizeHeader(explicitHeader),
      ]);
}

/** Matches one row against the layout, as if it were the header. */
function matchRow(row, { fields, keyFieldNames }, explicitHeaders) {
  const cells = row.map(cell => String(cell).trim());
  const headers = cells.map(normalizeHeader);
  const isExplicit = field => Boolean(explicitHeaders[field.name]);
  const findFieldIndexes = field =>
    field.name in explicitHeaders
      ? findExplicitIndexes(cells, explicitHeaders[field.name])
      : findIndexes(headers, field.normalizedHeaders);
  const explicitIndexes = fields.filter(isExplicit).flatMap(findFieldIndexes);

  const columns = fields.flatMap(field =>
    findFieldIndexes(field)
      .filter(index => isExplicit(field) || !explicitIndexes.includes(index))
      .map(index => ({
        field,
        index,
        header: cells[index],
        isKey: keyFieldNames.includes(field.name),
      })),
  );
  const missingNames = new Set(
    fields
      .filter(field => field.isRequired || isExplicit(field))
      .filter(field => !columns.some(column => column.field === field))
      .map(field => field.name),
  );
  if (!columns.some(column => column.isKey)) {
    missingNames.add(keyFieldNames.join(' or '));
  }

  return { cells, columns, missingNames: [...missingNames] };
}

function assertKnownFields({ fields }, explicitHeaders) {
  const fieldNames = fields.map(field => field.name);
  const unknownName = Object.keys(explicitHeaders).find(
    name => !fieldNames.includes(name),
  );

  if (unknownName !== undefined) {
    throw new CommandError(
      `--column names the unknown field "${unknownName}". The fields are: ${fieldNames.join(', ')}.`,
    );
  }
}

function assertComplete(header, explicitHeaders) {
  if (!header) {
    throw new CommandError(
      `The file is empty, or has no header in its first ${MAX_HEADER_ROW_NUMBER} rows.`,
    );
  }

  const { cells, rowNumber, missingNames } = header;
  if (missingNames.length > 0) {
    const names = missingNames.map(name =>
      explicitHeaders[name]
        ? `${name} (${quoteValue(explicitHeaders[name])})`
        : name,
    );
    const headers = cells
      .filter(Boolean)
      .slice(0, MAX_LISTED_HEADER_COUNT)
      .map(quoteValue);
    const pharmacyHint = missingNames.includes('pharmacyCode')
      ? ', or the pharmacy with --pharmacy CODE'
      : '';

    throw new CommandError(
      [
        `Missing columns: ${names.join(', ')}.`,
        `The closest match for a header is row ${rowNumber}: ${headers.join(', ')}.`,
        `Name a column with --column FIELD=HEADER${pharmacyHint}.`,
      ].join('\n'),
    );
  }
}

function assertOneColumnPerField({ columns, rowNumber }) {
  for (const { field } of columns) {
    const matches = columns.filter(column => column.field === field);
    if (matches.length > 1) {
      const names = matches.map(
        ({ header, index }) => `${quoteValue(header)} (#${index + 1})`,
      );
      throw new CommandError(
        `Row ${rowNumber} has several columns for ${field.name}: ${names.join(', ')}. Choose one with --column ${field.name}=HEADER or --column ${field.name}=#NUMBER.`,
      );
    }
  }
}

function assertOneSheet(candidates) {
  const sheetNames = new Set(
    candidates
      .filter(({ missingNames }) => missingNames.length === 0)
      .map(({ source }) => source.sheetName),
  );

  if (sheetNames.size > 1) {
    throw new CommandError(
      `Several sheets hold a table: ${[...sheetNames].map(quoteValue).join(', ')}. Choose one with --sheet NAME.`,
    );
  }
}

/**
 * Finds the header among the first rows of `sources`: a workbook's sheets, or a CSV file under
 * each possible delimiter. Returns `{source, rowNumber, cells, columns}`.
 */
export function findHeader(sources, layout, explicitHeaders) {
  assertKnownFields(layout, explicitHeaders);

  const fields = layout.fields.map(field => ({
    ...field,
    normalizedHeaders: [field.name, ...field.headers].map(normalizeHeader),
  }));
  const candidates = sources
    .flatMap(source =>
      source.firstRows.map((cells, index) => ({
        source,
        rowNumber: index + 1,
        ...matchRow(cells, { ...layout, fields }, explicitHeaders),
      })),
    )
    .filter(({ cells }) => cells.some(Boolean))
    .sort(
      (left, right) =>
        left.missingNames.length - right.missingNames.length ||
        // Of complete headers the first wins; of incomplete ones, the widest is reported.
        (left.missingNames.length === 0
          ? left.rowNumber - right.rowNumber
          : right.cells.filter(Boolean).length -
            left.cells.filter(Boolean).length),
    );
  const [header] = candidates;

  assertComplete(header, explicitHeaders);
  assertOneSheet(candidates);
  assertOneColumnPerField(header);
  return header;
}
