import { isMissingValue, normalizeQuantity } from './productValues.js';
import { foldHomoglyphs, normalizeText, splitWords } from './search/words.js';

const MULTIPLIERS = { тыс: 1e3, млн: 1e6 };
const QUANTITY_PATTERN = /(\d+(?:\.\d+)?)\s*(?:(тыс|млн)[.\s]*)?(\p{L}+|%)?/gu;

// The state register gives these products a group's name in place of their substance.
const GROUP_NAME_PATTERN =
  /аллерг(ен|оид)|бактериофаг|(растворы|аминокислоты|эмульсии)для|прочиепрепараты/;

function normalizeName(text) {
  return foldHomoglyphs(splitWords(text).join(''));
}

function formatBaseQuantity(match, number, multiplier, writtenUnit = '') {
  const writtenAmount = Number(number) * (MULTIPLIERS[multiplier] ?? 1);
  const quantity = normalizeQuantity(writtenAmount, writtenUnit);

  return quantity
    ? `${quantity.amount}${quantity.unit}`
    : `${writtenAmount}${writtenUnit}`;
}

function normalizeDose(dose) {
  return foldHomoglyphs(dose.replace(QUANTITY_PATTERN, formatBaseQuantity))
    .replace(/[^\p{L}\d.%/-]|[.-](?!\d)/gu, '')
    .replace(/\/1(?=\p{L})/gu, '/')
    .replace(/\/г$/, '/1000мг');
}

/** In `25 мг + 100 мг/мл` the one denominator applies to every dose. */
function distributeDenominator(doses) {
  const leadingDoses = doses.slice(0, -1);
  const lastDose = doses[doses.length - 1];
  const [denominator] = /\/.*/.exec(lastDose) ?? [''];

  return leadingDoses.some(dose => dose.includes('/'))
    ? doses
    : [...leadingDoses.map(dose => dose + denominator), lastDose];
}

function describeComposition(ingredients, doses) {
  if (doses.length === ingredients.length) {
    return ingredients
      .map((ingredient, index) => `${ingredient}=${doses[index]}`)
      .sort()
      .join('+');
  }

  // Several doses that cannot be assigned to ingredients are comparable only in the written order.
  const orderedIngredients =
    doses.length === 1 ? [...ingredients].sort() : ingredients;
  return `${orderedIngredients.join('+')}=${doses.join('+')}`;
}

/** Returns the part of the name that tells apart products whose other fields are equal. */
function getNameQualifier(name, composition) {
  if (GROUP_NAME_PATTERN.test(composition)) {
    return normalizeName(name);
  }
  // A biphasic insulin's ratio is only in its name: `Микс 25`, `Микс 50`.
  return composition.includes('двухфазный')
    ? (/\d+/.exec(name)?.[0] ?? normalizeName(name))
    : '';
}

/** Returns a key that analogues share, or null if the product can have none. */
export function createAnalogueKey({ name, activeIngredient, form, dosage }) {
  if ([activeIngredient, form, dosage].some(isMissingValue)) {
    return null;
  }

  const ingredients = normalizeText(activeIngredient)
    .split(/[+,;]/)
    .map(normalizeName)
    .filter(Boolean);
  if (ingredients.length === 0 || !/[1-9]/.test(dosage)) {
    return null;
  }

  const doses = distributeDenominator(
    normalizeText(dosage)
      .replace(/(\d)\s(?=\d{3}(?!\d))/g, '$1')
      .split('+')
      .map(normalizeDose),
  );
  const composition = describeComposition(ingredients, doses);

  return [
    normalizeName(form),
    composition,
    getNameQualifier(name, composition),
  ].join('|');
}
