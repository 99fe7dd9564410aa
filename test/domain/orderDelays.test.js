import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isOrderOverdue } from '@calendula/domain/orderDelays.js';

function toIsoTime(moscowTime) {
  return `2027-01-14T${moscowTime}:00+03:00`;
}

function createOrder(type, status) {
  return {
    type,
    status,
    slotStart: type === 'delivery' ? toIsoTime('17:00') : null,
    history: [{ status, createdAt: toIsoTime('10:00') }],
  };
}

for (const [type, status, lastOnTime, firstOverdue] of [
  ['pickup', 'placed', '10:14', '10:15'],
  ['pickup', 'assembling', '10:29', '10:30'],
  ['delivery', 'placed', '15:59', '16:00'],
  ['delivery', 'assembling', '16:29', '16:30'],
  ['delivery', 'courier', '18:59', '19:00'],
]) {
  test(`a ${type} order with status ${status} since 10:00 is overdue from ${firstOverdue}`, () => {
    const order = createOrder(type, status);

    assert.equal(isOrderOverdue(order, new Date(toIsoTime(lastOnTime))), false);
    assert.equal(
      isOrderOverdue(order, new Date(toIsoTime(firstOverdue))),
      true,
    );
  });
}

for (const [type, status] of [
  ['pickup', 'ready'],
  ['pickup', 'cancelled'],
  ['delivery', 'completed'],
]) {
  test(`a ${status} ${type} order is never overdue`, () => {
    assert.equal(
      isOrderOverdue(createOrder(type, status), new Date('2028-01-01')),
      false,
    );
  });
}
