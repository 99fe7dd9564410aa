import { transliterateText } from './alphabets.js';
import { MAX_KEY_LENGTH } from './words.js';

const CYRILLIC_LETTERS = [...'абвгдежзийклмнопрстуфхцчшщъыьэюя'];
const ASCII_LETTERS = 'ABCDEFabcdefghijklmnopqrstuvwxyz';

/** Returns a key that ignores spaces, doubled consonants and vowels that sound alike. */
export function createPhoneticKey(phrase) {
  return transliterateText(phrase)
    .replace(/[ ьъ]/g, '')
    .replace(/[оя]/g, 'а')
    .replace(/[еэый]/g, 'и')
    .replace(/ю/g, 'у')
    .replace(/([^аиу\d])\1/g, '$1')
    .slice(0, MAX_KEY_LENGTH);
}

/** Returns 32 binary digits that say which letters `key` contains. */
export function createLetterMask(key) {
  return CYRILLIC_LETTERS.map(letter => Number(key.includes(letter))).join('');
}

/** Returns `key` with one ASCII character per letter, since a SQL_ASCII database measures text in bytes. */
export function encodePhoneticKey(key) {
  return key.replace(
    /[^\d.%]/g,
    letter => ASCII_LETTERS[CYRILLIC_LETTERS.indexOf(letter)] ?? '?',
  );
}
