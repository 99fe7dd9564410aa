import { MAX_CODE_LENGTH } from '@calendula/domain/schemas/stock.js';

const MAX_CATEGORY_DEPTH = 6;
const MAX_CATEGORY_NAME_LENGTH = 200;

const TRUE_WORDS = ['да', 'д', 'истина', 'есть', 'yes', 'y', 'true', '1', '+'];
const FALSE_WORDS = ['нет', 'н', 'ложь', 'no', 'n', 'false', '0'];

const EXCEL_ERROR_PATTERN = /^#(#+|N\/A|Н\/Д|[\p{Lu}/0]+[!?])$/u;
const SCIENTIFIC_NOTATION_PATTERN = /\b\d([.,]\d+E\+?|E\+)\d+\b/i;
const CONTROL_CHARACTER_PATTERN = /[^\t-\r -~\u00A0-\uFFFD]/;
// U+FFFD, and the Serbian letters that UTF-8 or CP866 text turns into when it is read as Windows-1251.
const MISDECODED_PATTERN = /[\uFFFDЂђЃѓЅѕЈјЉљЊњЋћЌќЏџ]/;

/** A cell's text is not a valid value. The table reader adds the row, the column and the text. */
export class ValueError extends Error {}

export function assertUndamagedText(text) {
  if (EXCEL_ERROR_PATTERN.test(text)) {
    throw new ValueError('is an Excel error, not a value');
  }
  if (CONTROL_CHARACTER_PATTERN.test(text)) {
    throw new ValueError('contains a control character');
  }
  if (MISDECODED_PATTERN.test(text) || !text.isWellFormed()) {
    throw new ValueError(
      'has a damaged or unsupported encoding; save the file as UTF-8',
    );
  }
}

/** Returns a parser of text that keeps its line breaks. */
export function createMultilineParser(maxLength) {
  return function parseMultiline(text) {
    if (text.length > maxLength) {
      throw new ValueError(
        `has ${text.length} characters; the limit is ${maxLength}`,
      );
    }
    // Combining accents, as in a «й» typed on macOS, are composed.
    return /[\u0300-\u036F\r]/.test(text)
      ? text.replace(/\r\n?/g, '\n').normalize()
      : text;
  };
}

/** Returns a parser that joins text into one line with single spaces. */
export function createLineParser(maxLength) {
  const parseMultiline = createMultilineParser(maxLength);

  return text => parseMultiline(text.replace(/\s{2,}|[^\S ]/g, ' '));
}

export function assertNoScientificNotation(text) {
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    throw new ValueError(
      'Excel turned it into scientific notation, which loses digits; format the column as Text and export it again from the source',
    );
  }
}

/** Undoes what spreadsheets do to identifiers: `="007"`, `'007`, and 1C's digit groups. */
export function unwrapIdentifier(text) {
  assertNoScientificNotation(text);

  return /^\d{1,3}([\u00A0\u202F]\d{3})+$/.test(text)
    ? text.replace(/\s/g, '')
    : text.replace(/^="(.+)"$|^'(.+)$/, '$1$2');
}

const parseCodeLine = createLineParser(MAX_CODE_LENGTH);

export function parseCode(text) {
  const isPlain = text.length <= MAX_CODE_LENGTH && /^[\w-]+$/.test(text);

  return isPlain ? text : parseCodeLine(unwrapIdentifier(text));
}

export function createBooleanParser({ trueWords = [], falseWords = [] } = {}) {
  const valuesByWord = new Map([
    ...[...TRUE_WORDS, ...trueWords].map(word => [word, true]),
    ...[...FALSE_WORDS, ...falseWords].map(word => [word, false]),
  ]);

  return function parseBoolean(text) {
    const value = valuesByWord.get(text.toLowerCase());
    if (value === undefined) {
      throw new ValueError('must be "да" or "нет"');
    }
    return value;
  };
}

const parseCategoryName = createLineParser(MAX_CATEGORY_NAME_LENGTH);

export function parseCategoryPath(text) {
  // A slash without spaces may be part of a name, as in «Средства д/ухода».
  const separator = /\s[/\\>]|[/\\>]\s/.test(text)
    ? /\s+[/\\>]\s*|[/\\>]\s+/
    : /[/\\>](?=\p{Lu})/u;
  const names = text.split(separator);

  if (names.includes('') || names.length > MAX_CATEGORY_DEPTH) {
    throw new ValueError(
      `must be 1 to ${MAX_CATEGORY_DEPTH} names, as in "Parent / Child"`,
    );
  }
  return names.map(parseCategoryName);
}
