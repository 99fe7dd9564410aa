const GTIN_PATTERN = /^(\d{8}|\d{12,14})$/;
const GTIN_LENGTH = 14;

/** Returns the GS1 check digit of `digits`, a barcode without its last digit. */
export function calculateCheckDigit(digits) {
  const weightedSum = [...digits]
    .reverse()
    .reduce(
      (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1),
      0,
    );

  return (10 - (weightedSum % 10)) % 10;
}

/** Returns an EAN-8, UPC-A, EAN-13 or GTIN-14 as GTIN-14, or null if its length or check digit is wrong. */
export function normalizeBarcode(barcode) {
  const isValid =
    GTIN_PATTERN.test(barcode) &&
    calculateCheckDigit(barcode.slice(0, -1)) === Number(barcode.slice(-1));

  return isValid ? barcode.padStart(GTIN_LENGTH, '0') : null;
}

/** Returns the GTIN-14 in a scanner's raw text (a linear barcode or a GS1 DataMatrix), or null. */
export function parseScannedCode(rawText) {
  // Scanners report the GS1 start character as a symbology identifier, as GS (0x1D) or as FNC1 (0xE8).
  const payload = rawText
    .replace(/[\s()-]/g, '')
    .replace(/^\][A-Za-z]\d/, '')
    .replace(/^[\p{Cc}\u00E8]/u, '');
  const dataMatrixGtin = /^01(\d{14})/.exec(payload)?.[1];

  return normalizeBarcode(dataMatrixGtin ?? payload);
}
