import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpImportTests } from '../../support/importFiles.js';

const { importFile, selectValues } = await setUpImportTests();

const HEADER = 'Артикул;Наименование;Цена;Рецепт';
const ROW = '1;Йод;10;нет';

function listProducts() {
  return selectValues(
    'SELECT sku, name, price_kopecks FROM products ORDER BY sku',
  );
}

test('matches Russian headers in any case and with a unit', async () => {
  await importFile('products', [
    'КОД ТОВАРА; название ;Цена, руб.;По рецепту',
    ROW,
  ]);

  assert.deepEqual(await listProducts(), [['1', 'Йод', 1000]]);
});

test('finds the header below title rows that hold another delimiter', async () => {
  await importFile('products', [
    'Прайс-лист, Москва, январь, 2027, розница',
    '',
    HEADER,
    ROW,
  ]);

  assert.deepEqual(await listProducts(), [['1', 'Йод', 1000]]);
});

for (const line of [
  '',
  ';;;',
  'Антисептики',
  '1. Витамины группы B;;;',
  ';Омега-3;;',
  'Итого;;10;',
  ';Итого по группе:;10;',
  HEADER,
]) {
  test(`skips the layout row "${line}"`, async () => {
    await importFile('products', [HEADER, line, ROW]);

    assert.deepEqual(await listProducts(), [['1', 'Йод', 1000]]);
  });
}

for (const line of [
  '100002;;;',
  'SKU-2;;;',
  'АРТ 2;;;',
  '2;Бинт;;',
  ';Бинт;10;',
  ';Бинт;10;нет',
  '2;Бинт;10;-',
]) {
  test(`rejects the incomplete record "${line}"`, async () => {
    await assert.rejects(
      importFile('products', [HEADER, ROW, line]),
      /row 3, .* is required/,
    );
  });
}

test('imports a product whose name starts like a total', async () => {
  await importFile('products', [
    'name;sku;price;rx',
    'Всего одна капля;1;10;нет',
  ]);

  assert.deepEqual(await listProducts(), [['1', 'Всего одна капля', 1000]]);
});

test('notes the columns and rows that it does not import', async () => {
  const { notes } = await importFile('products', [
    `${HEADER};Страна`,
    'Антисептики',
    `${ROW};Россия`,
  ]);

  assert.deepEqual(notes, [
    'Ignored columns: "Страна".',
    'Row 2 is skipped as a heading or a total: "Антисептики".',
  ]);
});

test('names the missing columns and the headers that it found', async () => {
  await assert.rejects(
    importFile('products', ['Прайс', 'Код;Товар;CENA;Рецепт', ROW]),
    /Missing columns: price\.\n.*row 2: "Код", "Товар", "CENA", "Рецепт"\.\n.*--column/,
  );
});

test('rejects two columns for one field', async () => {
  await assert.rejects(
    importFile('products', [`${HEADER};Розничная цена`, `${ROW};12`]),
    /several columns for price: "Цена" \(#3\), "Розничная цена" \(#5\)/,
  );
});

for (const header of ['cena', '#5']) {
  test(`prefers the explicit column ${header} to the usual header`, async () => {
    await importFile('products', [`${HEADER};CENA`, `${ROW};12`], {
      columns: { price: header },
    });

    assert.deepEqual(await listProducts(), [['1', 'Йод', 1200]]);
  });
}

test('tells explicit headers apart by their unit', async () => {
  await importFile('products', [`${HEADER};Цена, руб.`, `${ROW};12`], {
    columns: { price: 'Цена, руб.' },
  });

  assert.deepEqual(await listProducts(), [['1', 'Йод', 1200]]);
});

test('ignores a field whose explicit header is empty', async () => {
  await importFile('products', [`${HEADER};Штрихкод`, `${ROW};4,6E+12`], {
    columns: { barcodes: '' },
  });

  assert.deepEqual(await listProducts(), [['1', 'Йод', 1000]]);
});

test('rejects an explicit header that the file lacks', async () => {
  await assert.rejects(
    importFile('products', [HEADER, ROW], { columns: { form: 'LF' } }),
    /Missing columns: form \("LF"\)/,
  );
});

test('rejects an explicit column for an unknown field', async () => {
  await assert.rejects(
    importFile('products', [HEADER, ROW], { columns: { cost: 'Цена' } }),
    /unknown field "cost"/,
  );
});

test('rejects a row that an unquoted decimal comma has shifted', async () => {
  await assert.rejects(
    importFile('products', ['sku,name,rx,price,form', '1,Йод,нет,12,50,']),
    /row 2: has 6 cells and the header has 5/,
  );
});

test('rejects a value that has shifted past the last named column', async () => {
  await assert.rejects(
    importFile('products', ['sku,name,rx,price,', '1,Йод,нет,12,50']),
    /row 2: has 5 cells and the header has 4/,
  );
});

test('accepts a trailing delimiter after a required column', async () => {
  await importFile('products', [HEADER, `${ROW};`]);

  assert.deepEqual(await listProducts(), [['1', 'Йод', 1000]]);
});

test('warns of a row that omits its last cells', async () => {
  const { warnings } = await importFile('products', [`${HEADER};Форма`, ROW]);

  assert.deepEqual(warnings, [
    {
      rowNumber: 2,
      message:
        'has 4 cells and the header has 5; the last ones are read as empty',
    },
  ]);
});
