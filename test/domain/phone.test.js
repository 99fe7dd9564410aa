import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatPhone, normalizePhone } from '@calendula/domain/phone.js';
import fc from 'fast-check';
import { assertProperty } from '../support/assertProperty.js';

for (const text of [
  '8 (916) 123-45-67',
  '+7 916 1234567',
  '9161234567',
  '\u202A+7 916 123\u201145\u201167\u202C',
]) {
  test(`normalizes ${text}`, () => {
    assert.equal(normalizePhone(text), '+79161234567');
  });
}

for (const text of [
  '8 916 123-45-6',
  '+7 916 123-45-6',
  '+1 916 123 4567',
  '916123456789',
  'телефон',
]) {
  test(`rejects ${text}`, () => {
    assert.equal(normalizePhone(text), null);
  });
}

test('normalizes any formatted mobile number back to itself', () => {
  assertProperty(fc.stringMatching(/^\+79\d{9}$/), phone => {
    assert.equal(normalizePhone(formatPhone(phone)), phone);
  });
});
