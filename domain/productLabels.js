import { capitalizeText } from './capitalizeText.js';
import { isMissingValue } from './productValues.js';

const FORM_ABBREVIATIONS = [
  [/,? покрыт\S+( пл[её]ночной)? оболочкой/, ''],
  [
    /,? покрытые кишечнорастворимой( пл[её]ночной)? оболочкой/,
    ' кишечнорастворимые',
  ],
  [/(для приготовления \S+ )*для приготовления/, 'для'],
  ['внутривенного', 'в/в'],
  ['внутримышечного', 'в/м'],
  ['подкожного', 'п/к'],
];
const PACK_PATTERN = /^(?:(\d+) [xх×] )?.+ по (\d+(?:[.,]\d+)?)\s*(\D*|м3)$/i;
const PACK_UNIT_LABELS = new Map([
  ['', 'шт.'],
  ['шт', 'шт.'],
  ['миллиграмм', 'мг'],
  ['литр', 'л'],
  ['м3', 'м³'],
]);
const LEGAL_FORM_PATTERN = /^([ОO]{3}|[ЗОП]?[АA][ОO]|ФГУП|ФГБУ|РУП) /;
const MAX_ABBREVIATION_LENGTH = 3;

function isUpperCase(text) {
  return text === text.toUpperCase();
}

/** Text in mixed case is already as its author meant it. */
function toSentenceCase(text) {
  return capitalizeText(isUpperCase(text) ? text.toLowerCase() : text);
}

export function formatForm(form) {
  return isMissingValue(form) ? null : toSentenceCase(form.trim());
}

export function formatDosage(dosage) {
  return isMissingValue(dosage)
    ? null
    : dosage
        .trim()
        .replace(/(\d)\.(?=\d)/g, '$1,')
        .replace(/\s*\+\s*/g, ' + ')
        .replace(/\s+%/g, '%');
}

/** `3 x БЛИСТЕР по 10 шт` gives `30 шт.`, and `10 x АМПУЛЫ по 2.000 мл` gives `10 × 2 мл`. */
export function formatPackSize(packSize) {
  if (isMissingValue(packSize)) {
    return null;
  }

  // The state register's notation for milliliters.
  const text = packSize.trim().replace('см[3*];^мл', 'мл');
  const match = PACK_PATTERN.exec(text);
  if (!match) {
    return text.replace(/^(?:№\s*)?(\d+)(\s*шт)?$/, '$1 шт.');
  }

  const [, containerCount = '1', amountText, writtenUnit] = match;
  const amount = Number(amountText.replace(',', '.'));
  const unit = PACK_UNIT_LABELS.get(writtenUnit) ?? writtenUnit;
  if (unit === 'шт.' && Number.isInteger(amount)) {
    return `${containerCount * amount} ${unit}`;
  }

  const content = `${String(amount).replace('.', ',')} ${unit}`;
  return containerCount === '1' ? content : `${containerCount} × ${content}`;
}

export function formatIngredient(activeIngredient) {
  if (isMissingValue(activeIngredient)) {
    return null;
  }

  const text = activeIngredient.trim().replace(/\s*\+\s*/g, ' + ');
  // Latin words and single letters are designations, as in `ФАКТОР VIII` and `ВИТАМИН Е`.
  return capitalizeText(
    isUpperCase(text)
      ? text.replace(/[А-ЯЁ]{2,}| И /g, word => word.toLowerCase())
      : text,
  );
}

/** `АО ПФК ОБНОВЛЕНИЕ` gives `ПФК Обновление`. */
export function formatManufacturer(manufacturer) {
  if (isMissingValue(manufacturer)) {
    return null;
  }

  const name = manufacturer.trim().replace(LEGAL_FORM_PATTERN, '');
  return isUpperCase(name)
    ? name.replace(/[A-ZА-ЯЁ]+/g, word =>
        word.length > MAX_ABBREVIATION_LENGTH ? toSentenceCase(word) : word,
      )
    : name;
}

function abbreviateForm(form) {
  return FORM_ABBREVIATIONS.reduce(
    (text, [pattern, abbreviation]) => text.replace(pattern, abbreviation),
    formatForm(form) ?? '',
  );
}

/** Returns the line under a product's name, such as `Таблетки 400 мг, 12 шт.`, with a no-break space before each unit. */
export function formatProductDetails({ form, dosage, packSize }) {
  const dosageLabel = formatDosage(dosage);
  const packLabel = formatPackSize(packSize);
  const formWithDosage = [abbreviateForm(form), dosageLabel]
    .filter(Boolean)
    .join(' ');

  return [formWithDosage, packLabel !== dosageLabel && packLabel]
    .filter(Boolean)
    .join(', ')
    .replace(/(\d) (?=[А-яЁё])/g, '$1\u00A0');
}
