import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getLastOpenTime,
  getOpeningState,
} from '@calendula/domain/openingHours.js';
import fc from 'fast-check';
import { assertProperty } from '../support/assertProperty.js';

const DAY_MINUTES = 1440;
const DAY_COUNT = 56;
// A Monday.
const START_DATE = '2027-01-04';

function toDate(dayIndex) {
  return new Date(Date.parse(START_DATE) + dayIndex * DAY_MINUTES * 60_000)
    .toISOString()
    .slice(0, 10);
}

function toInstant(minuteIndex) {
  return new Date(
    Date.parse(`${START_DATE}T00:00+03:00`) + minuteIndex * 60_000,
  );
}

const TIMES_OF_DAY = Array.from({ length: DAY_MINUTES }, (_, minute) =>
  new Date(minute * 60_000).toISOString().slice(11, 16),
);

/** The reference: walks the clock from each opening time until it shows the closing time. */
function markOpenMinutes({ is24h, hours, specialHours }) {
  const openMinutes = new Uint8Array(DAY_COUNT * DAY_MINUTES);

  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex += 1) {
    const usualIntervals = is24h
      ? [{ open: '00:00', close: '00:00' }]
      : hours.filter(({ weekday }) => weekday === (dayIndex % 7) + 1);
    const holiday = specialHours.find(({ date }) => date === toDate(dayIndex));

    for (const { open, close } of holiday?.intervals ?? usualIntervals) {
      let minuteIndex = dayIndex * DAY_MINUTES + TIMES_OF_DAY.indexOf(open);
      do {
        openMinutes[minuteIndex] = 1;
        minuteIndex += 1;
      } while (TIMES_OF_DAY[minuteIndex % DAY_MINUTES] !== close);
    }
  }

  return openMinutes;
}

// A coarse grid makes intervals touch and overlap, and puts the time on their edges.
const timeArbitrary = fc.nat(11).map(step => TIMES_OF_DAY[step * 120]);
const intervalShape = { open: timeArbitrary, close: timeArbitrary };
const minuteIndexArbitrary = fc
  .tuple(fc.nat(7 * 12), fc.constantFrom(-1, 0, 1, 47))
  .map(([step, offset]) => 24 * DAY_MINUTES + step * 120 + offset);

const pharmacyArbitrary = fc.record({
  is24h: fc.constantFrom(false, false, false, true),
  hours: fc.array(
    fc.record({ weekday: fc.integer({ min: 1, max: 7 }), ...intervalShape }),
  ),
  specialHours: fc.uniqueArray(
    fc.record({
      date: fc.integer({ min: 23, max: 32 }).map(toDate),
      intervals: fc.array(fc.record(intervalShape), { maxLength: 2 }),
    }),
    { selector: ({ date }) => date, maxLength: 4 },
  ),
});

test('the state and its next change agree with a minute-by-minute reference', () => {
  assertProperty(pharmacyArbitrary, minuteIndexArbitrary, (pharmacy, index) => {
    const openMinutes = markOpenMinutes(pharmacy);
    const isOpen = openMinutes[index] === 1;
    const changeIndex = openMinutes.indexOf(isOpen ? 0 : 1, index);
    const hasChange =
      changeIndex !== -1 && (!isOpen || changeIndex - index <= DAY_MINUTES);

    const state = getOpeningState(pharmacy, toInstant(index));

    assert.equal(state.isOpen, isOpen);
    assert.deepEqual(
      state.changesAt,
      hasChange ? toInstant(changeIndex) : null,
    );
  });
});

test('the last open time agrees with a minute-by-minute reference', () => {
  assertProperty(pharmacyArbitrary, minuteIndexArbitrary, (pharmacy, index) => {
    const lastOpenIndex = markOpenMinutes(pharmacy).lastIndexOf(1, index);

    assert.deepEqual(
      getLastOpenTime(pharmacy, toInstant(index)),
      lastOpenIndex === -1
        ? null
        : toInstant(Math.min(lastOpenIndex + 1, index)),
    );
  });
});
