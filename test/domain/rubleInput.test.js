import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  formatRubleInput,
  parseRubleInput,
} from '@calendula/domain/rubleInput.js';
import { MAX_PRICE_KOPECKS } from '@calendula/domain/schemas/common.js';
import fc from 'fast-check';
import { assertProperty } from '../support/assertProperty.js';

for (const [text, expectedKopecks] of [
  ['300', 30_000],
  ['19.99', 1999],
  ['1 234,5', 123_450],
  ['0,07', 7],
  ['', null],
  ['-5', null],
  ['1,234', null],
  ['1e3', null],
]) {
  test(`parses "${text}" as ${expectedKopecks}`, () => {
    assert.equal(parseRubleInput(text), expectedKopecks);
  });
}

test('formats whole rubles without kopecks', () => {
  assert.equal(formatRubleInput(30_000), '300');
});

test('parses every formatted amount back to the same kopecks', () => {
  assertProperty(
    fc.integer({ min: 0, max: MAX_PRICE_KOPECKS }),
    amountKopecks =>
      parseRubleInput(formatRubleInput(amountKopecks)) === amountKopecks,
  );
});
