import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, getMoscowDate } from '@calendula/domain/moscowTime.js';

test('keeps the Moscow date until 21:00 UTC', () => {
  assert.equal(getMoscowDate('2027-07-14T20:59:59.999Z'), '2027-07-14');
});

test('starts the next Moscow date at 21:00 UTC', () => {
  assert.equal(getMoscowDate('2027-12-31T21:00:00Z'), '2028-01-01');
});

test('adds days across a leap day', () => {
  assert.equal(addDays('2028-02-28', 2), '2028-03-01');
});
