import { normalizeQuantity } from '../productValues.js';
import { foldHomoglyphs, isNumber, splitWords } from './words.js';
import { listSynonyms } from './synonyms.js';

// A longer word joined to the next would match its own case endings: `парацетамола`, `Парацетамол-Акос`.
const MAX_JOINED_PREFIX_LENGTH = 4;

/** Groups words into terms `{text, numbers}`: a word, a number, or a number with its unit. */
export function groupTerms(words) {
  const terms = [];

  for (let index = 0; index < words.length; index += 1) {
    const word = words[index];
    const quantity =
      isNumber(word) && normalizeQuantity(word, words[index + 1]);

    if (quantity) {
      terms.push({
        text: `${quantity.amount}${quantity.unit}`,
        numbers: [word, String(quantity.amount)],
      });
      index += 1;
    } else {
      terms.push({ text: foldHomoglyphs(word), numbers: [] });
    }
  }
  return terms;
}

/** Returns the terms that find `text`. `0,5 г` is found by `500мг`, `0.5` and `500`. */
export function listIndexTerms(text) {
  return groupTerms(splitWords(text)).flatMap(term => [
    term.text,
    ...term.numbers,
    ...listSynonyms(term.text),
  ]);
}

/** Returns the spellings without a hyphen or space, such as `ношпа`. */
export function listJoinedTerms(words) {
  return words.slice(1).flatMap((word, index) => {
    const prefix = words[index];
    const isJoinable =
      prefix.length <= MAX_JOINED_PREFIX_LENGTH &&
      !isNumber(prefix) &&
      !isNumber(word);

    return isJoinable ? [foldHomoglyphs(prefix + word)] : [];
  });
}
