import { normalizeQuantity } from '../productValues.js';
import { foldHomoglyphs, isNumber } from './words.js';
import { listSynonyms } from './synonyms.js';

// A longer word joined to the next would match its own case endings: `парацетамола`, `Парацетамол-Акос`.
const MAX_JOINED_PREFIX_LENGTH = 4;

const STOP_WORDS = ['для', 'от', 'при', 'по', 'на', 'из', 'и'];
const GENITIVE_PATTERN = /^(.{3,})(ы|ки|хи|ии|ия|ея)$/;
const NOMINATIVE_ENDINGS = {
  ы: 'а',
  ки: 'ка',
  хи: 'ха',
  ии: 'ия',
  ия: 'ий',
  ея: 'ей',
};

export function isStopWord(word) {
  return STOP_WORDS.includes(word);
}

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

/** Returns the terms that find `words`. `0,5 г` is found by `500мг`, `0.5` and `500`. */
export function listIndexTerms(words) {
  return groupTerms(words).flatMap(term => [
    term.text,
    ...term.numbers,
    ...listSynonyms(term.text),
  ]);
}

/** Returns the spellings without a hyphen or space, such as `ношпа`. */
function listJoinedTerms(words) {
  return words.slice(1).flatMap((word, index) => {
    const prefix = words[index];
    const isJoinable =
      prefix.length <= MAX_JOINED_PREFIX_LENGTH &&
      !isNumber(prefix) &&
      !isNumber(word);

    return isJoinable ? [foldHomoglyphs(prefix + word)] : [];
  });
}

/** The catalog says `Календулы настойка` and `Магния сульфат`; customers type `календула` and `магний`. */
function listNominativeTerms(words) {
  return words.flatMap(word => {
    const [, stem, ending] = GENITIVE_PATTERN.exec(word) ?? [];

    return stem ? [stem + NOMINATIVE_ENDINGS[ending]] : [];
  });
}

/** As `listIndexTerms`, with the other spellings of a product's or a substance's name. */
export function listNameTerms(words) {
  return [
    ...listIndexTerms(words),
    ...listJoinedTerms(words),
    ...listNominativeTerms(words),
  ];
}
