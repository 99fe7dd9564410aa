import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  switchKeyboardLayout,
  transliterateText,
} from '@calendula/domain/search/alphabets.js';
import { encodePhoneticKey } from '@calendula/domain/search/phoneticKeys.js';
import { calculateCorrectionCost } from '@calendula/domain/search/spelling.js';
import { splitWords } from '@calendula/domain/search/words.js';
import fc from 'fast-check';
import { assertProperty } from '../support/assertProperty.js';

const russianLetter = fc.constantFrom(...'абвгдежзийклмнопрстуфхцчшщъыьэюя');
const russianWord = fc.string({
  unit: russianLetter,
  minLength: 4,
  maxLength: 15,
});

test('splits letters from numbers and keeps a decimal whole', () => {
  assert.deepEqual(splitWords('Йод-Д3™ 0,050% №10'), [
    'йод',
    'д',
    '3',
    '0.05',
    '%',
    '10',
  ]);
});

test('removes a stress mark', () => {
  assert.deepEqual(splitWords('аспири\u0301н'), ['аспирин']);
});

test('words of any text hold only letters, digits, periods and percent signs', () => {
  assertProperty(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), text => {
    assert.match(splitWords(text).join(''), /^[\p{L}\d.%]*$/u);
  });
});

test('switching the keyboard layout twice restores a word', () => {
  assertProperty(russianWord, suffix => {
    assert.equal(
      switchKeyboardLayout(switchKeyboardLayout(`а${suffix}`)),
      `а${suffix}`,
    );
  });
});

test('switching the keyboard layout keeps a decimal comma', () => {
  assert.equal(switchKeyboardLayout(',hjv 0,5'), 'бром 0,5');
});

for (const [latinName, expectedName] of [
  ['amoxicillin', 'амоксициллин'],
  ['chlorhexidine', 'хлоргексидин'],
  ['omeprazole', 'омепразол'],
  ['smecta', 'смекта'],
  ['shalfey', 'шалфей'],
]) {
  test(`transliterates ${latinName}`, () => {
    assert.equal(transliterateText(latinName), expectedName);
  });
}

test('a name with any one letter replaced is correctable', () => {
  assertProperty(
    russianWord,
    russianLetter,
    fc.nat(),
    (phrase, letter, index) => {
      const typedPhrase = [...phrase]
        .with(index % phrase.length, letter)
        .join('');

      assert.notEqual(
        calculateCorrectionCost({ typedPhrase, phrase, isName: true }),
        null,
      );
    },
  );
});

test('a vowel that sounds alike costs less than another letter', () => {
  const costs = ['нурофен', 'нурамен'].map(phrase =>
    calculateCorrectionCost({ typedPhrase: 'нурафен', phrase }),
  );

  assert.deepEqual(costs, [1, 1.5]);
});

test('encodes a phonetic key in one byte per character', () => {
  assertProperty(
    fc.string({ unit: fc.oneof(russianLetter, fc.constantFrom('7', 'β')) }),
    key => {
      assert.equal(Buffer.byteLength(encodePhoneticKey(key)), key.length);
    },
  );
});
