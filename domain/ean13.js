import { normalizeBarcode } from './barcodes.js';

const EAN13_LENGTH = 13;
const EDGE_GUARD = '101';
const CENTER_GUARD = '01010';

// The modules of the digits 0 to 9 in each GS1 number set.
const NUMBER_SETS = {
  A: [
    '0001101',
    '0011001',
    '0010011',
    '0111101',
    '0100011',
    '0110001',
    '0101111',
    '0111011',
    '0110111',
    '0001011',
  ],
  B: [
    '0100111',
    '0110011',
    '0011011',
    '0100001',
    '0011101',
    '0111001',
    '0000101',
    '0010001',
    '0001001',
    '0010111',
  ],
  C: [
    '1110010',
    '1100110',
    '1101100',
    '1000010',
    '1011100',
    '1001110',
    '1010000',
    '1000100',
    '1001000',
    '1110100',
  ],
};

// The first digit has no bars: it selects the number sets of the next six.
const LEFT_HALF_SETS = [
  'AAAAAA',
  'AABABB',
  'AABBAB',
  'AABBBA',
  'ABAABB',
  'ABBAAB',
  'ABBBAA',
  'ABABAB',
  'ABABBA',
  'ABBABA',
];
const RIGHT_HALF_SETS = 'CCCCCC';

function encodeDigits(digits, setNames) {
  return [...digits]
    .map((digit, index) => NUMBER_SETS[setNames[index]][digit])
    .join('');
}

/** Returns the 95 modules of an EAN-13 symbol, `1` for dark and `0` for light, without quiet zones. */
export function encodeEan13(barcode) {
  if (barcode.length !== EAN13_LENGTH || !normalizeBarcode(barcode)) {
    throw new RangeError(
      `barcode must be 13 digits with a valid check digit, received "${barcode}"`,
    );
  }

  return [
    EDGE_GUARD,
    encodeDigits(barcode.slice(1, 7), LEFT_HALF_SETS[barcode[0]]),
    CENTER_GUARD,
    encodeDigits(barcode.slice(7), RIGHT_HALF_SETS),
    EDGE_GUARD,
  ].join('');
}

/** Groups the digits as they are printed under the bars: `2 401739 058269`. */
export function formatEan13(barcode) {
  return `${barcode[0]} ${barcode.slice(1, 7)} ${barcode.slice(7)}`;
}
