import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  formatIngredient,
  formatManufacturer,
  formatProductDetails,
} from '@calendula/domain/productLabels.js';

for (const [form, dosage, packSize, expectedLine] of [
  [
    'ТАБЛЕТКИ ПОКРЫТЫЕ ПЛЕНОЧНОЙ ОБОЛОЧКОЙ',
    '400 мг',
    '2 x БЛИСТЕР по 6.000 шт',
    'Таблетки 400 мг, 12 шт.',
  ],
  [
    'ТАБЛЕТКИ, ПОКРЫТЫЕ КИШЕЧНОРАСТВОРИМОЙ ОБОЛОЧКОЙ',
    null,
    '№30',
    'Таблетки кишечнорастворимые, 30 шт.',
  ],
  [
    'РАСТВОР ДЛЯ ВНУТРИВЕННОГО ВВЕДЕНИЯ',
    '2.5 мг/мл',
    '10 x АМПУЛЫ по 1.500 мл',
    'Раствор для в/в введения 2,5 мг/мл, 10 × 1,5 мл',
  ],
  [
    'ПОРОШОК ДЛЯ ПРИГОТОВЛЕНИЯ РАСТВОРА',
    '500 мг',
    'ФЛАКОН по 500.000 миллиграмм',
    'Порошок для раствора 500 мг',
  ],
  ['ГЕЛЬ', '5 %+3 %', 'ТУБА по 50.000 г', 'Гель 5% + 3%, 50 г'],
  ['СИРОП', 'НЕ УКАЗАНО', 'ФЛАКОН по 100.000 см[3*];^мл', 'Сироп, 100 мл'],
  ['Крем SPF 50', null, '2 тубы', 'Крем SPF 50, 2 тубы'],
  [null, '~', undefined, ''],
]) {
  test(`formats the line "${expectedLine}"`, () => {
    assert.equal(
      formatProductDetails({ form, dosage, packSize }).replaceAll(
        '\u00A0',
        ' ',
      ),
      expectedLine,
    );
  });
}

test('joins each amount to its unit with a no-break space', () => {
  assert.equal(
    formatProductDetails({
      form: 'Таблетки',
      dosage: '400 мг',
      packSize: '12 шт.',
    }),
    'Таблетки 400\u00A0мг, 12\u00A0шт.',
  );
});

test('an ingredient keeps its Latin designations in upper case', () => {
  assert.equal(
    formatIngredient('ФАКТОР VIII+ВИТАМИН Е'),
    'Фактор VIII + витамин Е',
  );
});

test('a manufacturer loses its legal form and keeps its abbreviations', () => {
  assert.equal(formatManufacturer('АО ПФК РОМАШКА'), 'ПФК Ромашка');
});
