// Keeps a key within the limits of a B-tree entry and of PostgreSQL's levenshtein.
export const MAX_KEY_LENGTH = 200;

const LATIN_HOMOGLYPHS = 'abcehkmoptxy';
const CYRILLIC_HOMOGLYPHS = 'авсенкмортху';
const HOMOGLYPH_PATTERN = new RegExp(`[${LATIN_HOMOGLYPHS}]`, 'g');
// A letter that stands alone is written either way: `B6` and `Б6`, `D3` and `Д3`.
const LETTER_SPELLINGS = new Map(
  Object.entries({ б: 'в', d: 'д', l: 'л', n: 'н' }),
);
const WORD_PATTERN = /\d{1,20}(?:\.\d{1,6})?|\p{L}{1,60}|(?<=\d ?)%/gu;

/** Replaces Latin letters with the Cyrillic ones that they resemble in either case. */
export function foldHomoglyphs(lowerCaseText) {
  return lowerCaseText.replace(
    HOMOGLYPH_PATTERN,
    letter => CYRILLIC_HOMOGLYPHS[LATIN_HOMOGLYPHS.indexOf(letter)],
  );
}

/** Lowers the case, removes diacritics except that of `й`, and writes numbers as `10000.5`. */
export function normalizeText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/и\u0306/g, 'й')
    .replace(/[\u0300-\u036F\u00AD]/g, '')
    .replace(/(\d)\s(?=000(?!\d))/g, '$1')
    .replace(/(\d),(?=\d)/g, '$1.');
}

export function isNumber(word) {
  return /^\d/.test(word);
}

function normalizeWord(word) {
  if (isNumber(word)) {
    return word.includes('.') ? String(Number(word)) : word;
  }
  return /[а-я]/.test(word) ? foldHomoglyphs(word) : word;
}

/** Splits text into normalized words, numbers and `%`: `Магне® B6` gives `магне`, `b`, `6`. */
export function splitWords(text) {
  return (normalizeText(text).match(WORD_PATTERN) ?? []).map(normalizeWord);
}

/** Returns a key that is equal for texts that differ only in spacing, homoglyphs or a letter's alphabet. */
export function createTextKey(words) {
  const text = words.map(word => LETTER_SPELLINGS.get(word) ?? word).join('');

  return foldHomoglyphs(text).slice(0, MAX_KEY_LENGTH);
}
