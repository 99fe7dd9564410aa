import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  findDeliveryErrors,
  listDeliverySlots,
} from '@calendula/domain/delivery.js';
import { WEEKDAYS } from '@calendula/domain/openingHours.js';
import fc from 'fast-check';
import { assertProperty } from '../support/assertProperty.js';

const DAYTIME_HUB = {
  is24h: false,
  hours: WEEKDAYS.map(weekday => ({ weekday, open: '09:00', close: '21:00' })),
  specialHours: [],
};

function parseMoscowTime(dayAndTime) {
  return new Date(`2027-01-${dayAndTime}:00+03:00`);
}

function isSlotAccepted(slotStart, now) {
  return !findDeliveryErrors({ slotStart, hub: DAYTIME_HUB, now }).some(
    ({ code }) => code === 'SLOT_UNAVAILABLE',
  );
}

for (const time of ['14:00', '14:20']) {
  test(`offers 17:00–19:00 first at ${time}`, () => {
    const [slot] = listDeliverySlots(
      DAYTIME_HUB,
      parseMoscowTime(`14T${time}`),
    );

    assert.deepEqual(slot, {
      start: '2027-01-14T14:00:00.000Z',
      end: '2027-01-14T16:00:00.000Z',
    });
  });
}

test('offers 24 slots when the hours of the hub are unknown', () => {
  assert.equal(
    listDeliverySlots(
      { ...DAYTIME_HUB, hours: null },
      parseMoscowTime('14T14:20'),
    ).length,
    24,
  );
});

test('omits the slots that start while the hub is closed', () => {
  const slots = listDeliverySlots(DAYTIME_HUB, parseMoscowTime('14T14:20'));

  assert.deepEqual(
    slots.slice(1, 3).map(slot => slot.start),
    ['2027-01-14T16:00:00.000Z', '2027-01-15T06:00:00.000Z'],
  );
});

for (const [title, slotStart, expected] of [
  ['accepts a slot from the list of the previous hour', '14T19:00', true],
  ['rejects a slot that has become too early', '14T17:00', false],
  ['rejects a start that is not a whole hour', '14T19:30', false],
  ['rejects a start while the hub is closed', '14T21:00', false],
  ['rejects a start after the 48-hour window', '16T18:00', false],
]) {
  test(title, () => {
    assert.equal(
      isSlotAccepted(parseMoscowTime(slotStart), parseMoscowTime('14T15:02')),
      expected,
    );
  });
}

test('accepts every slot that it offers, at any time', () => {
  assertProperty(
    fc.date({
      min: new Date('2027-01-01'),
      max: new Date('2029-01-01'),
      noInvalidDate: true,
    }),
    now => {
      assert.ok(
        listDeliverySlots(DAYTIME_HUB, now).every(slot =>
          isSlotAccepted(slot.start, now),
        ),
      );
    },
  );
});
