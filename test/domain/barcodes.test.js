import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  calculateCheckDigit,
  parseScannedCode,
} from '@calendula/domain/barcodes.js';
import fc from 'fast-check';
import { assertProperty } from '../support/assertProperty.js';

const DATA_MATRIX = '010400638133393121a(B-c"D1234567\x1D91EE06\x1D92abc=';

for (const [title, rawText, expectedGtin] of [
  ['an EAN-13', '4006381333931', '04006381333931'],
  ['an EAN-13 typed with spaces', '4 006381 333931', '04006381333931'],
  ['an EAN-8', '96385074', '00000096385074'],
  ['a 12-digit UPC-A', '036000291452', '00036000291452'],
  ['a 13-digit UPC-A', '0036000291452', '00036000291452'],
  ['a DataMatrix', DATA_MATRIX, '04006381333931'],
  [
    'a DataMatrix with a leading separator',
    `\x1D${DATA_MATRIX}`,
    '04006381333931',
  ],
  [
    'a DataMatrix with a symbology identifier',
    `]d2${DATA_MATRIX}`,
    '04006381333931',
  ],
  ['a wrong check digit', '4006381333932', null],
  ['a URL', 'https://example.com/4006381333931', null],
]) {
  test(`parses ${title} as ${expectedGtin}`, () => {
    assert.equal(parseScannedCode(rawText), expectedGtin);
  });
}

test('rejects any EAN-13 with one digit changed', () => {
  assertProperty(
    fc.stringMatching(/^\d{12}$/),
    fc.nat(12),
    fc.integer({ min: 1, max: 9 }),
    (payload, index, delta) => {
      const digits = [...payload, calculateCheckDigit(payload)];
      digits[index] = (Number(digits[index]) + delta) % 10;

      assert.equal(parseScannedCode(digits.join('')), null);
    },
  );
});
