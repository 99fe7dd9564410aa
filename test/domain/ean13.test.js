import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateCheckDigit } from '@calendula/domain/barcodes.js';
import { encodeEan13, formatEan13 } from '@calendula/domain/ean13.js';
import zxing from '@zxing/library';
import fc from 'fast-check';
import { assertProperty } from '../support/assertProperty.js';

const barcodeArbitrary = fc
  .stringMatching(/^\d{12}$/)
  .map(digits => digits + calculateCheckDigit(digits));

function decodeModules(modules) {
  const quietZone = '0'.repeat(11);
  const row = new zxing.BitArray();
  for (const bit of quietZone + modules + quietZone) {
    row.appendBit(bit === '1');
  }

  return new zxing.EAN13Reader().decodeRow(0, row).getText();
}

test('encodes the guards and both halves of a card number', () => {
  const expectedSegments = [
    '101',
    '0100011',
    '0001101',
    '0110011',
    '0010001',
    '0111101',
    '0010111',
    '01010',
    '1110010',
    '1001110',
    '1001000',
    '1101100',
    '1010000',
    '1110100',
    '101',
  ];

  assert.equal(encodeEan13('2401739058269'), expectedSegments.join(''));
});

test('encodes any valid number so that an independent decoder reads it back', () => {
  assertProperty(barcodeArbitrary, barcode => {
    assert.equal(decodeModules(encodeEan13(barcode)), barcode);
  });
});

for (const [description, barcode] of [
  ['a wrong check digit', '2401739058260'],
  ['a valid EAN-8', '96385074'],
  ['a letter', '24017390582X9'],
  ['empty text', ''],
]) {
  test(`rejects ${description}`, () => {
    assert.throws(() => encodeEan13(barcode), RangeError);
  });
}

test('groups the digits as on a printed barcode', () => {
  assert.equal(formatEan13('2401739058269'), '2 401739 058269');
});
