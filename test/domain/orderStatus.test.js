import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  isTransitionAllowed,
  ORDER_STATUSES,
} from '@calendula/domain/orderStatus.js';

for (const [actor, type, targetStatus, expectedStatuses] of [
  ['customer', 'pickup', 'cancelled', ['placed', 'assembling']],
  ['customer', 'pickup', 'completed', []],
  [
    'staff',
    'pickup',
    'cancelled',
    ['placed', 'assembling', 'ready', 'courier'],
  ],
  ['staff', 'pickup', 'courier', []],
  ['staff', 'delivery', 'ready', []],
  ['staff', 'pickup', 'expired', []],
  ['system', 'pickup', 'expired', ['ready']],
]) {
  test(`${actor} can change a ${type} order to ${targetStatus} from: ${expectedStatuses.join(', ') || 'no status'}`, () => {
    const statuses = ORDER_STATUSES.filter(status =>
      isTransitionAllowed({ type, status }, targetStatus, actor),
    );

    assert.deepEqual(statuses, expectedStatuses);
  });
}
