import { normalizeBarcode } from '@calendula/domain/barcodes.js';
import { unwrapIdentifier, ValueError } from './text.js';

const GTIN_LENGTH = 14;
// An EAN-8 that lost one leading zero.
const MIN_PADDED_LENGTH = 7;
const MAX_BARCODE_COUNT = 100;
const NO_BARCODE_PATTERN = /^(нет|б\/шк?|без штрих-?кода|0+)$/i;

function splitBarcodes(text) {
  if (/^\d+$/.test(text)) {
    return [text];
  }

  return unwrapIdentifier(text)
    .replace(/[.,]0{1,3}$/, '')
    .split(/[,;|/\n]/)
    .flatMap(part => {
      // Spaces group the digits of one barcode, or separate several.
      const digits = part.replace(/[\s-]/g, '');
      return digits.length <= GTIN_LENGTH ? [digits] : part.split(/\s+/);
    })
    .filter(Boolean);
}

/** Reads a list of barcodes as `{gtins, invalidBarcodes}`; the latter have a wrong check digit or length. */
export function parseBarcodes(text) {
  const barcodes = NO_BARCODE_PATTERN.test(text) ? [] : splitBarcodes(text);
  if (barcodes.length > MAX_BARCODE_COUNT) {
    throw new ValueError(
      `has ${barcodes.length} barcodes; the limit is ${MAX_BARCODE_COUNT}`,
    );
  }

  const gtins = [];
  const invalidBarcodes = [];
  for (const barcode of barcodes) {
    if (/\D/.test(barcode)) {
      throw new ValueError('a barcode must consist of digits');
    }

    // A numeric cell drops leading zeros, which do not affect the check digit.
    const gtin =
      barcode.length >= MIN_PADDED_LENGTH &&
      normalizeBarcode(barcode.padStart(GTIN_LENGTH, '0'));
    if (gtin) {
      gtins.push(gtin);
    } else {
      invalidBarcodes.push(barcode);
    }
  }
  return { gtins, invalidBarcodes };
}
