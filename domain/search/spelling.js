import calculateEditDistance from 'damerau-levenshtein';
import { transliterateText } from './alphabets.js';
import { createPhoneticKey } from './phoneticKeys.js';
import { getStem } from './wordForms.js';

const MIN_ONE_EDIT_LENGTH = 4;
const MIN_EDITABLE_WORD_LENGTH = 6;
const MIN_TWO_EDIT_LENGTH = 8;
export const MIN_COMPLETION_LENGTH = 5;

const CASE_ENDING_COST = 0.9;
const PHONETIC_EDIT_COST = 0.5;
const COMPLETION_COST = 3.5;

function removeSpaces(phrase) {
  return phrase.replaceAll(' ', '');
}

function getDigits(phrase) {
  return phrase.replace(/[^\d.]/g, '');
}

export function getMaxEditCount(phrase) {
  const { length } = removeSpaces(phrase);

  return (
    Number(length >= MIN_ONE_EDIT_LENGTH) +
    Number(length >= MIN_TWO_EDIT_LENGTH)
  );
}

/** Returns how unlikely it is that `typedPhrase` means `phrase`, or null if they are too different. */
export function calculateCorrectionCost({ typedPhrase, phrase, isName }) {
  // A different number is a different strength, never a misspelling.
  if (getDigits(typedPhrase) !== getDigits(phrase)) {
    return null;
  }

  const [typedText, text] = [typedPhrase, phrase]
    .map(transliterateText)
    .map(removeSpaces);
  if (typedText !== text && getStem(typedText) === getStem(text)) {
    return CASE_ENDING_COST;
  }

  const [typedKey, key] = [typedText, text].map(createPhoneticKey);
  const editCount = calculateEditDistance(typedText, text).steps;
  const phoneticEditCount = calculateEditDistance(typedKey, key).steps;
  const maxEditCount = getMaxEditCount(typedPhrase);
  // Many short words are one edit apart (`бинт`, `минт`), so only a whole name is a likely target.
  const isEditable = isName || typedText.length >= MIN_EDITABLE_WORD_LENGTH;
  if (
    (isEditable && editCount <= maxEditCount) ||
    phoneticEditCount < maxEditCount
  ) {
    return editCount + phoneticEditCount * PHONETIC_EDIT_COST;
  }

  const isCompletion =
    typedKey.length >= MIN_COMPLETION_LENGTH && key.startsWith(typedKey);
  return isCompletion ? COMPLETION_COST : null;
}
