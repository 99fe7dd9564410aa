import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { setUpImportTests } from '../../support/importFiles.js';

const { server, importFile, selectValues } = await setUpImportTests();

const HEADER = 'Аптека;Артикул;Остаток;Цена';
const BARCODE_HEADER = 'Аптека;Артикул;Штрихкод;Остаток;Цена';

beforeEach(async () => {
  await importFile('pharmacies', [
    'code;name;address;lat;lng',
    'A;Первая;Арбат, 1;55.7;37.6',
    'B;Вторая;Арбат, 2;55.7;37.6',
  ]);
  await importFile('products', [
    'sku;name;price;rx;barcodes',
    '1;Йод;10;нет;4601907002829',
    '2;Бинт;10;нет;96385074',
    '3;Вата;10;нет;96385074',
  ]);
});

function importStock(lines, options) {
  return importFile('stock', [HEADER, ...lines], options);
}

/** Returns rows as `pharmacyCode;sku;qty;priceKopecks`. */
async function listStock() {
  const rows = await selectValues(
    `SELECT code, sku, qty, stock.price_kopecks
     FROM stock
     JOIN pharmacies ON pharmacies.id = pharmacy_id
     JOIN products ON products.id = product_id
     ORDER BY code, sku`,
  );

  return rows.map(values => values.join(';'));
}

test('adds up whole packs and takes the highest price of a batch that has one', async () => {
  await importStock([
    'A;1;2,000;100',
    'A;1;1,700;120',
    'A;1;0,300;150',
    'A;1;-4;200',
  ]);

  assert.deepEqual(await listStock(), ['A;1;3;12000']);
});

test('zeroes what the file omits, only in the pharmacies that it names', async () => {
  await importStock(['A;1;5;10', 'A;2;5;10', 'B;2;5;10']);

  const { counts } = await importStock(['A;1;7;10']);

  assert.deepEqual(await listStock(), [
    'A;1;7;1000',
    'A;2;0;1000',
    'B;2;5;1000',
  ]);
  assert.deepEqual(counts, {
    rowCount: 1,
    skippedCount: 0,
    pharmacyCount: 1,
    changedCount: 2,
    zeroedCount: 1,
  });
});

test('a repeated import rewrites no row and advances the time of its pharmacy alone', async () => {
  await importStock(['A;1;5;10', 'B;1;5;10']);
  server.clock.setNow('2027-01-15T09:00:00Z');

  const { counts } = await importStock(['A;1;5;10']);

  assert.equal(counts.changedCount, 0);
  assert.deepEqual(
    await selectValues(
      'SELECT updated_at FROM available_stock ORDER BY pharmacy_id',
    ),
    [[new Date('2027-01-15T09:00:00Z')], [new Date('2027-01-14T11:20:00Z')]],
  );
});

test('skips and reports rows for an unknown product or pharmacy', async () => {
  const { warnings } = await importStock([
    'A;1;5;10',
    'A;2;5;10',
    'A;9;5;10',
    'Z;1;5;10',
  ]);

  assert.deepEqual(await listStock(), ['A;1;5;1000', 'A;2;5;1000']);
  assert.deepEqual(warnings, [
    {
      rowNumber: 4,
      column: 'Артикул',
      value: '9',
      message: 'unknown product; the row is skipped',
    },
    {
      rowNumber: 5,
      column: 'Аптека',
      value: 'Z',
      message: 'unknown pharmacy; the row is skipped',
    },
  ]);
});

test('rejects a file whose rows are mostly unknown', async () => {
  await assert.rejects(
    importStock(['A;1;5;10', 'A;8;5;10', 'A;9;5;10']),
    /2 of 3 rows name an unknown.*--force/s,
  );
});

test("rejects a file that would zero over half of one pharmacy's products", async () => {
  await importStock(['A;1;5;10', 'A;2;5;10', 'A;3;5;10']);

  await assert.rejects(
    importStock(['A;1;9;10', 'A;2;0;10', 'B;1;5;10']),
    /pharmacy A: 2 of 3.*--force/s,
  );

  assert.deepEqual(await listStock(), [
    'A;1;5;1000',
    'A;2;5;1000',
    'A;3;5;1000',
  ]);
});

test('zeroes most of the stock when forced', async () => {
  await importStock(['A;1;5;10', 'A;2;5;10', 'A;3;5;10']);

  await importStock(['A;1;9;10'], { isForced: true });

  assert.deepEqual(await listStock(), [
    'A;1;9;1000',
    'A;2;0;1000',
    'A;3;0;1000',
  ]);
});

for (const line of [
  'A;2;много;10',
  'A;2;;10',
  'A;2;5;',
  'A;2;5;0',
  'A;;5;10',
  ';2;5;10',
]) {
  test(`rejects the row "${line}" even when forced`, async () => {
    await assert.rejects(
      importStock(['A;1;5;10', line], { isForced: true }),
      /Errors: 1\n {2}row 3,/,
    );

    assert.deepEqual(await listStock(), []);
  });
}

test('stops reading after 1000 errors', async () => {
  await assert.rejects(
    importStock(Array(20_000).fill('A;1;x;10')),
    /Stopped after 1000 errors/,
  );
});

test('keeps the stored price of a sold-out product whose price is 0', async () => {
  await importStock(['A;1;5;10', 'A;2;5;20']);

  await importStock(['A;1;5;10', 'A;2;0;0', 'A;3;0;0']);

  assert.deepEqual(await listStock(), ['A;1;5;1000', 'A;2;0;2000']);
});

test("warns of a quantity whose separator differs from the price's", async () => {
  const { warnings } = await importStock(['A;1;1,200;99.50']);

  assert.match(warnings[0].message, /is read as 1;/);
});

test('finds a product by its barcode', async () => {
  await importFile('stock', ['EAN;OST;Цена', '4601907002829;5;10'], {
    pharmacyCode: 'B',
    columns: { qty: 'OST' },
  });

  assert.deepEqual(await listStock(), ['B;1;5;1000']);
});

test('skips a row whose barcode belongs to several products', async () => {
  const { warnings } = await importFile('stock', [
    BARCODE_HEADER,
    'A;2;96385074;5;10',
    'A;;96385074;5;10',
  ]);

  assert.match(warnings[0].message, /several products have the barcode/);
  assert.deepEqual(await listStock(), ['A;2;5;1000']);
});

test('skips a row whose sku and barcode disagree', async () => {
  const { warnings } = await importFile('stock', [
    BARCODE_HEADER,
    'A;3;;5;10',
    'A;2;4601907002829;5;10',
  ]);

  assert.match(warnings[0].message, /belong to different products/);
  assert.deepEqual(await listStock(), ['A;3;5;1000']);
});

test('skips group headings with subtotals and the total row', async () => {
  const lines = [
    'Артикул;Остаток;Цена;Сумма',
    'Антисептики;5;;50,00',
    '1;5;10;50,00',
    'Итого;5;10;50,00',
  ];

  const { counts } = await importFile('stock', lines, { pharmacyCode: 'A' });

  assert.equal(counts.rowCount, 1);
});

test('asks for --pharmacy when no column names the pharmacy', async () => {
  await assert.rejects(
    importFile('stock', ['sku;qty;price', '1;5;10']),
    /Missing columns: pharmacyCode.*--pharmacy CODE/s,
  );
});

test('rejects an unknown --pharmacy', async () => {
  await assert.rejects(
    importStock(['A;1;5;10'], { pharmacyCode: 'Z' }),
    /unknown pharmacy "Z"/,
  );
});

test('rejects a row of another pharmacy than --pharmacy', async () => {
  await assert.rejects(
    importStock(['A;1;5;10', 'B;1;5;10'], { pharmacyCode: 'A' }),
    /row 3, .*contradicts --pharmacy A/,
  );
});
