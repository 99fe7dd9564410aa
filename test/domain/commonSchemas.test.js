import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cartCoverageRequestSchema } from '@calendula/domain/schemas/cart.js';
import { dateTimeSchema } from '@calendula/domain/schemas/common.js';
import { purchaseInputSchema } from '@calendula/domain/schemas/loyalty.js';

for (const [description, text] of [
  ['the year 0000', '0000-01-14T10:00:00Z'],
  ['an offset of 16 hours', '2027-01-14T10:00:00+16:00'],
  ['a fraction of 200 digits', `2027-01-14T10:00:00.${'1'.repeat(200)}Z`],
]) {
  test(`rejects a time with ${description}, which PostgreSQL cannot parse`, () => {
    assert.equal(dateTimeSchema.safeParse(text).success, false);
  });
}

test('accepts a time with microseconds and an offset', () => {
  assert.equal(
    dateTimeSchema.safeParse('2027-01-14T10:00:00.123456+03:00').success,
    true,
  );
});

test('rejects an oversized array without parsing its items', () => {
  const { error } = cartCoverageRequestSchema.safeParse({
    lines: Array(101).fill(0),
  });

  assert.deepEqual(
    error.issues.map(issue => issue.message),
    ['tooManyLines'],
  );
});

test("reads a terminal's null bonusSpent as 0", () => {
  const purchase = purchaseInputSchema.parse({
    pharmacyCode: 'A1',
    receiptId: '1',
    subtotalKopecks: 100,
    bonusSpent: null,
  });

  assert.equal(purchase.bonusSpent, 0);
});
