import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatKopecks } from '@calendula/domain/money.js';
import fc from 'fast-check';
import { assertProperty } from '../support/assertProperty.js';

for (const [amountKopecks, expectedText] of [
  [0, '0,00 ₽'],
  [5, '0,05 ₽'],
  [126_000, '1 260,00 ₽'],
  [-14_105, '−141,05 ₽'],
  [513_869_078, '5 138 690,78 ₽'],
]) {
  test(`formats ${amountKopecks} kopecks as ${expectedText}`, () => {
    assert.equal(
      formatKopecks(amountKopecks),
      expectedText.replaceAll(' ', '\u00A0'),
    );
  });
}

test('keeps every digit of any amount', () => {
  assertProperty(fc.maxSafeNat(), amountKopecks => {
    assert.equal(
      Number(formatKopecks(amountKopecks).replace(/\D/g, '')),
      amountKopecks,
    );
  });
});
