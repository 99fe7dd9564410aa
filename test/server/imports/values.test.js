import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatKopecks } from '@calendula/domain/money.js';
import fc from 'fast-check';
import { parseBarcodes } from '../../../server/src/imports/values/barcodes.js';
import {
  parsePrice,
  parseQuantity,
} from '../../../server/src/imports/values/numbers.js';
import {
  parseCategoryPath,
  parseCode,
} from '../../../server/src/imports/values/text.js';
import { assertProperty } from '../../support/assertProperty.js';

function testValidValues(kind, parse, cases) {
  for (const [text, expected] of cases) {
    test(`reads the ${kind} ${JSON.stringify(text)}`, () => {
      assert.deepEqual(parse(text), expected);
    });
  }
}

function testInvalidValues(kind, parse, cases) {
  for (const [text, expectedMessage] of cases) {
    test(`rejects the ${kind} ${JSON.stringify(text)}`, () => {
      assert.throws(() => parse(text), expectedMessage);
    });
  }
}

testValidValues('price', parsePrice, [
  ['1 234,50', 123_450],
  ['1234.5', 123_450],
  ['1,234.50', 123_450],
  ['1.234,50', 123_450],
  ['1234,500', 123_450],
  ['1,234,567', 123_456_700],
  ['19.99', 1999],
  ['0,500', 50],
  ['120 ₽', 12_000],
  ['120,50 руб.', 12_050],
  ['120р.', 12_000],
]);

testInvalidValues('price', parsePrice, [
  ['1.234', /ambiguous/],
  ['1,234', /ambiguous/],
  ['1,234 ₽', /ambiguous/],
  ['12,3456', /fraction of a kopeck/],
  ['-5', /negative/],
  ['12 50', /not a number/],
  ['12.05.2027', /not a number/],
  ['12.май', /not a number/],
  ['$12', /not a number/],
  ['₽', /not a number/],
  ['5,14E+06', /scientific notation/],
  ['4601907002829', /at most 50000000 rubles/],
]);

test('reads back any price as the app formats it', () => {
  assertProperty(
    fc.integer({ min: 0, max: 5_000_000_000 }),
    priceKopecks => parsePrice(formatKopecks(priceKopecks)) === priceKopecks,
  );
});

testValidValues('quantity', parseQuantity, [
  ['0,300', 0],
  ['2,000', 2],
  ['2.999', 2],
  ['1 200,000', 1200],
  ['5 шт.', 5],
  ['-3', 0],
  ['(3)', 0],
  ['3-', 0],
]);

testInvalidValues('quantity', parseQuantity, [
  ['много', /not a number/],
  ['>10', /not a number/],
  ['1/2', /not a number/],
  ['4601907002829', /at most 10000000/],
]);

testValidValues('barcodes', text => parseBarcodes(text).gtins, [
  ['4601907002829', ['04601907002829']],
  ['36000291452', ['00036000291452']],
  ['4 601907 002829', ['04601907002829']],
  ['4601907002829,00', ['04601907002829']],
  ['="04601907002829"', ['04601907002829']],
  ['4601907002829, 96385074', ['04601907002829', '00000096385074']],
  ['4601907002829 96385074', ['04601907002829', '00000096385074']],
  ['нет', []],
]);

testInvalidValues('barcodes', parseBarcodes, [
  ['4,60702E+12', /Excel turned it into scientific notation/],
  ['46019O7002829', /must consist of digits/],
]);

testValidValues('code', parseCode, [
  ['007', '007'],
  ['="007"', '007'],
  ['100\u00A0001', '100001'],
  ['1E5', '1E5'],
]);

testInvalidValues('code', parseCode, [['1,23457E+11', /scientific notation/]]);

testValidValues('category', parseCategoryPath, [
  ['Лекарства / Таблетки', ['Лекарства', 'Таблетки']],
  ['Лекарства/Таблетки', ['Лекарства', 'Таблетки']],
  ['Средства д/ухода', ['Средства д/ухода']],
  ['Лекарства / ВИЧ/СПИД', ['Лекарства', 'ВИЧ/СПИД']],
]);
