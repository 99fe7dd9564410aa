import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  calculateCouponDiscount,
  findCouponError,
  normalizeCouponCode,
} from '@calendula/domain/coupons.js';

function checkCoupon({
  subtotalKopecks = 100_000,
  time = '2027-01-14T14:20+03:00',
  ...fields
}) {
  const coupon = {
    minTotalKopecks: 100_000,
    validUntil: '2027-01-31',
    used: false,
    ...fields,
  };

  return findCouponError({ coupon, subtotalKopecks, now: new Date(time) });
}

test('ignores the case and surrounding spaces of a code', () => {
  assert.equal(normalizeCouponCode(' зима10\n'), 'ЗИМА10');
});

test('computes a percent discount once on the subtotal and rounds it down', () => {
  assert.equal(
    calculateCouponDiscount({ discountType: 'percent', value: 10 }, 99 * 1999),
    19_790,
  );
});

test('subtracts the value of a fixed coupon', () => {
  assert.equal(
    calculateCouponDiscount({ discountType: 'fixed', value: 30_000 }, 50_000),
    30_000,
  );
});

test('limits a fixed discount to the subtotal', () => {
  assert.equal(
    calculateCouponDiscount({ discountType: 'fixed', value: 30_000 }, 12_345),
    12_345,
  );
});

test('accepts a subtotal equal to the minimum', () => {
  assert.equal(checkCoupon({ subtotalKopecks: 100_000 }), null);
});

test('reports how much is missing to the minimum', () => {
  assert.deepEqual(checkCoupon({ subtotalKopecks: 99_999 }), {
    code: 'COUPON_MINIMUM_NOT_MET',
    minTotalKopecks: 100_000,
    missingKopecks: 1,
  });
});

test('rejects an unknown coupon', () => {
  assert.deepEqual(findCouponError({ coupon: null }), {
    code: 'COUPON_NOT_FOUND',
  });
});

test('reports a used coupon before its minimum, since more products would not help', () => {
  assert.deepEqual(checkCoupon({ used: true, subtotalKopecks: 1 }), {
    code: 'COUPON_USED',
  });
});

test('accepts a coupon at 23:59 Moscow time on its last day', () => {
  assert.equal(checkCoupon({ time: '2027-01-31T23:59:59+03:00' }), null);
});

test('rejects a coupon at 00:00 Moscow time after its last day', () => {
  assert.deepEqual(checkCoupon({ time: '2027-02-01T00:00+03:00' }), {
    code: 'COUPON_EXPIRED',
  });
});
