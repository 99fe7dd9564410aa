import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCatalogClient } from '../../support/createCatalogClient.js';
import { replaceTestCatalog } from '../../support/factories/products.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();
const cLocaleServer = await setUpTestServer({ locale: 'C' });
const { getPage, listNames } = createCatalogClient(server.api);

const IBUPROFEN = { activeIngredient: 'ИБУПРОФЕН', form: 'ТАБЛЕТКИ' };
const PRODUCTS = [
  { sku: 'nurofen', name: 'Нурофен®', ...IBUPROFEN, dosage: '400 мг' },
  {
    sku: 'nurofen-kids',
    name: 'Нурофен для детей',
    ...IBUPROFEN,
    form: 'СУСПЕНЗИЯ ДЛЯ ПРИЕМА ВНУТРЬ',
  },
  { sku: 'ibuprofen', name: 'Ибупрофен', ...IBUPROFEN, dosage: '200 мг' },
  {
    sku: 'ibuprofen-capsules',
    name: 'Ибупрофен',
    ...IBUPROFEN,
    form: 'КАПСУЛЫ',
    dosage: '200 мг',
  },
  {
    sku: 'no-spa',
    name: 'Но-шпа',
    manufacturer: 'ЗАО ХИНОИН',
    barcodes: ['04006381333931'],
  },
  { sku: 'aspirin', name: 'Аспирин', dosage: '500 мг' },
  { sku: 'amoxicillin', name: 'Амоксициллин', dosage: '0.25 г' },
  { sku: 'amlodipine-5', name: 'Амлодипин', dosage: '5 мг', packSize: '10 шт' },
  {
    sku: 'amlodipine-10',
    name: 'Амлодипин',
    dosage: '10 мг',
    packSize: '3 x БЛИСТЕР по 10 шт',
  },
  { sku: 'permanganate', name: 'Калия перманганат' },
  { sku: 'green', name: 'Бриллиантовый зелёный' },
  { sku: 'magne', name: 'Магне B6', categoryPath: ['Здоровье', 'Минералы'] },
  {
    sku: 'aquadetrim',
    name: 'Аквадетрим',
    activeIngredient: 'КОЛЕКАЛЬЦИФЕРОЛ',
  },
  { sku: 'memantine', name: 'Мемантин-Риxтер' },
  { sku: 'calendula', name: 'Календулы настойка' },
  { sku: 'creon', name: 'Креон 10000' },
  { sku: 'relief', name: 'Релиф', form: 'СУППОЗИТОРИИ РЕКТАЛЬНЫЕ' },
  { sku: 'mint', name: 'Ринделит минт' },
];
const NUROFEN_SKUS = ['nurofen', 'nurofen-kids'];

// [title, query, expectedSkus, expectedCorrectedQuery]
const CASES = [
  ['ignores case', 'АСПИРИН', ['aspirin']],
  ['ignores ё', 'зеленый', ['green']],
  ['ignores word order', 'перманганат калия', ['permanganate']],
  ['ignores ®', 'аспирин®', ['aspirin']],
  ['reads Latin look-alike letters in a query', 'Hypoфeн', NUROFEN_SKUS],
  ['reads Latin look-alike letters in a name', 'рихтер', ['memantine']],
  ['finds a hyphenated name', 'Но-шпа', ['no-spa']],
  ['finds a hyphenated name typed with a space', 'но шпа', ['no-spa']],
  ['finds a hyphenated name typed as one word', 'ношпа', ['no-spa']],
  ['finds two long words typed as one', 'калияперманганат', ['permanganate']],
  ['finds one word typed as two', 'аква детрим', ['aquadetrim']],
  [
    'lists the names that start with a single letter',
    'м',
    ['magne', 'memantine'],
  ],
  ['finds a prefix', 'нур', NUROFEN_SKUS],
  ['finds an active ingredient', 'колекальциферол', ['aquadetrim']],
  ['finds a manufacturer', 'хиноин', ['no-spa']],
  ['finds a category', 'минералы', ['magne']],
  ['finds a parent category', 'здоровье', ['magne']],
  ['finds a barcode', '4006381333931', ['no-spa']],
  ['finds a sku', 'amlodipine-5', ['amlodipine-5']],
  ['narrows by dosage and form', 'ибупрофен 200 табл', ['ibuprofen']],
  ['narrows by an unfinished number', 'нурофен 40', ['nurofen']],
  ['ignores an unfinished unit', 'нурофен 400 м', ['nurofen']],
  [
    'narrows by a declined form',
    'ибупрофен в капсулах',
    ['ibuprofen-capsules'],
  ],
  ['narrows by a synonym of the form', 'релиф свечи', ['relief']],
  [
    'reads a bare number as the dosage, not the pack',
    'амлодипин 10',
    ['amlodipine-10'],
  ],
  [
    'narrows by the total count in a pack',
    'амлодипин 30 шт',
    ['amlodipine-10'],
  ],
  [
    'reads a number that is no dosage as the count',
    'амлодипин №30 10 мг',
    ['amlodipine-10'],
  ],
  ['finds milligrams by grams', 'аспирин 0,5 г', ['aspirin']],
  ['finds grams by milligrams', 'амоксициллин 250мг', ['amoxicillin']],
  ['reads a bare fraction as grams', 'аспирин 0,5', ['aspirin']],
  ['reads a thousands separator', 'креон 10 000', ['creon']],
  ['finds a Latin vitamin letter by a Russian one', 'магне б6', ['magne']],
  ['finds a substance by its vitamin name', 'витамин д3', ['aquadetrim']],
  ['finds a genitive name by the nominative', 'календула', ['calendula']],
  ['finds «для детей» by «детский»', 'нурофен детский', ['nurofen-kids']],
  ['corrects a wrong letter', 'нурафен', NUROFEN_SKUS, 'нурофен'],
  ['corrects a wrong first letter', 'мурофен', NUROFEN_SKUS, 'нурофен'],
  ['corrects transposed letters', 'нуорфен', NUROFEN_SKUS, 'нурофен'],
  ['corrects a missing letter', 'амоксицилин', ['amoxicillin'], 'амоксициллин'],
  [
    'corrects a name spelled by ear',
    'омаксецылин',
    ['amoxicillin'],
    'амоксициллин',
  ],
  ['corrects a misspelled prefix', 'нураф', NUROFEN_SKUS, 'нурофен'],
  [
    'keeps the dosage in a correction',
    'нурафен 400',
    ['nurofen'],
    'нурофен 400',
  ],
  ['corrects a case ending', 'аспирином', ['aspirin'], 'аспирин'],
  ['corrects the keyboard layout', 'yehjaty', NUROFEN_SKUS, 'нурофен'],
  [
    'reads punctuation keys as letters',
    ',hbkkbfynjdsq',
    ['green'],
    'бриллиантовый',
  ],
  [
    'corrects the layout and the spelling together',
    'yehfaty',
    NUROFEN_SKUS,
    'нурофен',
  ],
  ['corrects Latin spelling', 'nurofen', NUROFEN_SKUS, 'нурофен'],
  ['corrects an inexact Latin spelling', 'no-spa', ['no-spa'], 'но шпа'],
  [
    'knows a colloquial name',
    'марганцовка',
    ['permanganate'],
    'калия перманганат',
  ],
  [
    'corrects a misspelled colloquial name',
    'марганцофка',
    ['permanganate'],
    'калия перманганат',
  ],
  ['finds nothing for Russian nonsense', 'фывапролд', []],
  ['finds nothing for Latin nonsense', 'qwerty', []],
  ['does not drop a dosage', 'аспирин 999', []],
  ['does not correct a number', 'креон 20000', []],
  ['does not correct a short word to a part of a name', 'бинт', []],
];

for (const [
  title,
  query,
  expectedSkus,
  expectedCorrectedQuery = null,
] of CASES) {
  test(`${title}: ${query}`, async () => {
    await replaceTestCatalog(server, { products: PRODUCTS });

    const { items, correctedQuery } = await getPage({ query });

    assert.deepEqual(
      items.map(product => product.sku),
      expectedSkus,
    );
    assert.equal(correctedQuery, expectedCorrectedQuery);
  });
}

test('gives the same results on a database with the C locale', async () => {
  await replaceTestCatalog(cLocaleServer, { products: PRODUCTS });
  const catalog = createCatalogClient(cLocaleServer.api);

  for (const [title, query, expectedSkus] of CASES) {
    const { items } = await catalog.getPage({ query });
    assert.deepEqual(
      items.map(product => product.sku),
      expectedSkus,
      title,
    );
  }
});

test('drops and reports a form word that leaves no result', async () => {
  await replaceTestCatalog(server, {
    products: [
      { name: 'Нурофен', form: 'Суспензия' },
      { name: 'Бруфен', form: 'Сироп' },
    ],
  });

  const page = await getPage({ query: 'нурофен сироп' });

  assert.equal(page.items[0].name, 'Нурофен');
  assert.equal(page.correctedQuery, 'нурофен');
  assert.deepEqual(page.ignoredWords, ['сироп']);
});

test('does not add a similar name to a query that matches as typed', async () => {
  await replaceTestCatalog(server, {
    products: [{ name: 'Ламизил' }, { name: 'Ламизол' }],
  });

  assert.deepEqual(await listNames({ query: 'ламизил' }), ['Ламизил']);
});

test('does not correct a query that only a filter left empty', async () => {
  await replaceTestCatalog(server, {
    products: [{ name: 'Ламизил' }, { name: 'Ламизол', rx: true }],
  });

  const { items, correctedQuery } = await getPage({
    query: 'ламизил',
    rx: true,
  });

  assert.deepEqual(
    { items, correctedQuery },
    { items: [], correctedQuery: null },
  );
});

test('does not find an inactive product', async () => {
  await replaceTestCatalog(server, {
    products: [{ name: 'Нурофен', active: false }],
  });

  assert.deepEqual(await listNames({ query: 'нурофен' }), []);
});
