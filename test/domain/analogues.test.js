import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAnalogueKey } from '@calendula/domain/analogues.js';
import fc from 'fast-check';
import { assertProperty } from '../support/assertProperty.js';

function createKey(fields) {
  return createAnalogueKey({
    name: 'Панадол',
    activeIngredient: 'Парацетамол',
    form: 'Таблетки',
    dosage: '500 мг',
    ...fields,
  });
}

const COMBINATION = {
  activeIngredient: 'АМЛОДИПИН+ПЕРИНДОПРИЛ',
  dosage: '5 мг + 10 мг',
};
const ALLERGEN = { activeIngredient: 'АЛЛЕРГЕНЫ ПИЩЕВЫЕ' };
const INSULIN = { activeIngredient: 'ИНСУЛИН ЛИЗПРО ДВУХФАЗНЫЙ' };

for (const [difference, first, second] of [
  ['case', {}, { activeIngredient: 'ПАРАЦЕТАМОЛ', dosage: '500 МГ' }],
  ['spaces', {}, { dosage: ' 500мг' }],
  [
    'punctuation and ё',
    { form: 'таблетки, покрытые плёнкой' },
    { form: 'таблетки покрытые пленкой' },
  ],
  ['the decimal separator', { dosage: '2,5 %' }, { dosage: '2.50%' }],
  ['grams and milligrams', {}, { dosage: '0,5 г' }],
  ['micrograms and milligrams', { dosage: '75 мкг' }, { dosage: '0.075 мг' }],
  [
    'the notation of thousands',
    { dosage: '25 тыс.ЕД' },
    { dosage: '25 000 Ед' },
  ],
  [
    'the order of ingredients',
    COMBINATION,
    { activeIngredient: 'Периндоприл + Амлодипин', dosage: '10 мг+5 мг' },
  ],
  [
    'a shared denominator',
    { ...COMBINATION, dosage: '(5 мг + 10 мг)/мл' },
    { ...COMBINATION, dosage: '5 мг/мл + 10 мг/1 мл' },
  ],
  [
    "an insulin's brand",
    { ...INSULIN, name: 'Альфа Микс 25' },
    { ...INSULIN, name: 'Бета Микс 25' },
  ],
]) {
  test(`analogues may differ in ${difference}`, () => {
    assert.notEqual(createKey(first), null);
    assert.equal(createKey(first), createKey(second));
  });
}

for (const [difference, first, second] of [
  ['the decimal point', { dosage: '2.5 мг' }, { dosage: '25 мг' }],
  ['the unit', {}, { dosage: '500 мкг' }],
  ['the denominator', { dosage: '100 мг/мл' }, { dosage: '100 мг/5 мл' }],
  ['the form', {}, { form: 'Таблетки шипучие' }],
  [
    'which ingredient has which dose',
    COMBINATION,
    { ...COMBINATION, activeIngredient: 'ПЕРИНДОПРИЛ+АМЛОДИПИН' },
  ],
  [
    'the source of an allergen',
    { ...ALLERGEN, name: 'Аллерген из трески' },
    { ...ALLERGEN, name: 'Аллерген из молока' },
  ],
  [
    "an insulin's ratio",
    { ...INSULIN, name: 'Альфа Микс 25' },
    { ...INSULIN, name: 'Альфа Микс 50' },
  ],
]) {
  test(`products that differ in ${difference} are not analogues`, () => {
    assert.notEqual(createKey(first), createKey(second));
  });
}

for (const field of ['activeIngredient', 'form', 'dosage']) {
  test(`a product with a missing ${field} has no key`, () => {
    for (const value of [null, '', '~', '-', 'НЕ УКАЗАНО']) {
      assert.equal(createKey({ [field]: value }), null);
    }
  });
}

test('any dose in milligrams equals the same dose in grams', () => {
  assertProperty(fc.integer({ min: 1, max: 99_999 }), milligrams => {
    assert.equal(
      createKey({ dosage: `${milligrams / 1000} г` }),
      createKey({ dosage: `${milligrams} мг` }),
    );
  });
});
