import { KOPECKS_PER_RUBLE } from '@calendula/domain/money.js';
import { MAX_PRICE_KOPECKS } from '@calendula/domain/schemas/common.js';
import { MAX_STOCK_QTY } from '@calendula/domain/schemas/stock.js';
import { assertNoScientificNotation, ValueError } from './text.js';

const CURRENCY_PATTERN = /^(₽|rub)\s*|\s*(₽|руб(ль|ля|лей)?|р|rub|rur)\.?$/i;
const PACK_UNIT_PATTERN = /\s*(шт|уп|упак)\.?$/i;
const NEGATIVE_PATTERN = /^[-−–]\s?(.+)$|^\((.+)\)$|^(.+)-$/;
const AMBIGUOUS_SEPARATOR_PATTERN = /^\+?[1-9]\d{0,2}([.,])\d{3}$/;
const MAX_NUMBER_LENGTH = 40;

// Each captures the integer digits and the fraction. The first that matches decides.
const NUMBER_PATTERNS = [
  /^\+?(\d+|(?=[.,]))(?:[.,](\d+))?$/,
  /^(\d{1,3}(?:[\s'’]\d{3})+)(?:[.,](\d+))?$/,
  /^(\d{1,3}(?:,\d{3})+)(?:\.(\d+))?$/,
  /^(\d{1,3}(?:\.\d{3})+)(?:,(\d+))?$/,
];

function matchDecimal(unsignedText, isNegative) {
  for (const pattern of NUMBER_PATTERNS) {
    const match = pattern.exec(unsignedText);
    if (match) {
      return {
        isNegative,
        integer: Number(match[1].replace(/\D/g, '')),
        fractionDigits: match[2] ?? '',
        unsignedText,
      };
    }
  }
  return null;
}

/** Returns `{isNegative, integer, fractionDigits, unsignedText}`. A single comma or point is the decimal separator. */
function parseDecimal(text, unitPattern) {
  if (text.length > MAX_NUMBER_LENGTH) {
    throw new ValueError('is not a number');
  }

  const plainDecimal = matchDecimal(text, false);
  if (plainDecimal) {
    return plainDecimal;
  }

  assertNoScientificNotation(text);
  const signedText = text.replace(unitPattern, '');
  const unsignedText = signedText.replace(NEGATIVE_PATTERN, '$1$2$3');
  const decimal = matchDecimal(unsignedText, unsignedText !== signedText);
  if (!decimal) {
    throw new ValueError('is not a number');
  }
  return decimal;
}

/** Reads rubles as kopecks. */
export function parsePrice(text) {
  const { isNegative, integer, fractionDigits, unsignedText } = parseDecimal(
    text,
    CURRENCY_PATTERN,
  );
  if (AMBIGUOUS_SEPARATOR_PATTERN.test(unsignedText)) {
    throw new ValueError(
      'is ambiguous: the separator may mark thousands or a fraction; write the price with two decimals, as in "1234,00" or "1,23"',
    );
  }

  if (Number(fractionDigits.slice(2)) > 0) {
    throw new ValueError(
      'has a fraction of a kopeck; round it to two decimals',
    );
  }

  const priceKopecks =
    integer * KOPECKS_PER_RUBLE +
    Number(fractionDigits.slice(0, 2).padEnd(2, '0'));
  if (isNegative) {
    throw new ValueError('must not be negative');
  }
  if (priceKopecks > MAX_PRICE_KOPECKS) {
    throw new ValueError(
      `must be at most ${MAX_PRICE_KOPECKS / KOPECKS_PER_RUBLE} rubles`,
    );
  }
  return priceKopecks;
}

/** Reads the number of whole packs: rounded down, and 0 if negative. */
export function parseQuantity(text) {
  const { isNegative, integer } = parseDecimal(text, PACK_UNIT_PATTERN);
  const qty = isNegative ? 0 : integer;

  if (qty > MAX_STOCK_QTY) {
    throw new ValueError(`must be at most ${MAX_STOCK_QTY}`);
  }
  return qty;
}

/** True for `1,200` beside `99.50`: the price suggests that the quantity's separator marks thousands. */
export function hasConflictingSeparators(qtyText, priceText) {
  const qtySeparator = AMBIGUOUS_SEPARATOR_PATTERN.exec(qtyText)?.[1];
  const priceSeparator = qtySeparator && /([.,])\d+\D*$/.exec(priceText)?.[1];

  return Boolean(priceSeparator) && priceSeparator !== qtySeparator;
}

export function parseDegrees(text) {
  const { isNegative, integer, fractionDigits } = parseDecimal(text, /°$/);

  return Number(`${isNegative ? '-' : ''}${integer}.${fractionDigits}`);
}
