import assert from 'node:assert/strict';
import { symlink } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { setUpImportTests } from '../../support/importFiles.js';

const { server, directory, importFile, writeImportFile, selectValues } =
  await setUpImportTests();

const HEADER = 'sku;name;price;rx';
const ROW = '1;Йод;10;нет';

function importProductWith(fieldName, text, options) {
  return importFile(
    'products',
    [`${HEADER};${fieldName}`, `${ROW};${text}`],
    options,
  );
}

async function writeImage(fileName, background = 'orange') {
  const image = sharp({
    create: { width: 8, height: 8, channels: 3, background },
  });

  return writeImportFile(fileName, await image.png().toBuffer());
}

test('an imported product is found by its barcode with its fields', async () => {
  await importFile('products', [
    'Артикул;Наименование;Цена;Рецепт;Производитель;МНН;Форма выпуска;Дозировка;Фасовка;Штрихкод;Описание',
    '007;Амоксициллин;1 234,50;да;"ООО ""Озон""";амоксициллин;капсулы;500 мг;16 шт.;4601907002829;"Антибиотик.\r\nПо рецепту."',
  ]);

  const { body } = await server.api.get(
    '/products/by-barcode?code=4601907002829',
  );

  assert.deepEqual(body, {
    ...body,
    sku: '007',
    name: 'Амоксициллин',
    priceKopecks: 123_450,
    rx: true,
    manufacturer: 'ООО "Озон"',
    activeIngredient: 'амоксициллин',
    form: 'капсулы',
    dosage: '500 мг',
    packSize: '16 шт.',
    description: 'Антибиотик.\nПо рецепту.',
  });
});

test('counts created, updated and unchanged products', async () => {
  await importFile('products', [HEADER, ROW, '2;Бинт;20;нет']);

  const { counts } = await importFile('products', [
    HEADER,
    ROW,
    '2;Бинт;25;нет',
    '3;Вата;30;нет',
  ]);

  assert.deepEqual(counts, {
    createdCount: 1,
    updatedCount: 1,
    unchangedCount: 1,
  });
});

test('keeps a stored value whose column the file lacks', async () => {
  await importProductWith('form', 'Раствор');

  await importFile('products', [HEADER, '1;Йод;20;нет']);

  assert.deepEqual(await selectValues('SELECT form FROM products'), [
    ['Раствор'],
  ]);
});

for (const text of ['', '~', '-', 'НЕ УКАЗАНО']) {
  test(`clears a stored value with the cell "${text}"`, async () => {
    await importProductWith('form', 'Раствор');

    await importProductWith('form', text);

    assert.deepEqual(await selectValues('SELECT form FROM products'), [[null]]);
  });
}

test('hides a product that is not active', async () => {
  await importProductWith('active', 'нет');

  assert.deepEqual((await server.api.get('/products')).body.items, []);
});

test('lists every invalid value and changes nothing', async () => {
  await assert.rejects(
    importFile('products', [
      HEADER,
      ROW,
      '2;Бинт;0;нет',
      '3;Вата;дорого;иногда',
    ]),
    {
      message: [
        'Errors: 3',
        '  row 3, column "price", value "0": must be greater than 0',
        '  row 4, column "price", value "дорого": is not a number',
        '  row 4, column "rx", value "иногда": must be "да" or "нет"',
      ].join('\n'),
    },
  );

  assert.deepEqual(await selectValues('SELECT sku FROM products'), []);
});

test('drops a barcode with a wrong check digit and warns', async () => {
  const { warnings } = await importProductWith(
    'barcodes',
    '4601907002820|96385074',
  );

  assert.match(warnings[0].message, /4601907002820 has a wrong check digit/);
  assert.deepEqual(
    await selectValues('SELECT unnest(barcodes) FROM products'),
    [['00000096385074']],
  );
});

test('merges rows of one sku that differ only in the barcode', async () => {
  await importFile('products', [
    `${HEADER};barcodes`,
    `${ROW};4601907002829`,
    `${ROW};96385074`,
  ]);

  assert.deepEqual(await selectValues('SELECT barcodes FROM products'), [
    [['04601907002829', '00000096385074']],
  ]);
});

test('rejects rows of one sku that disagree', async () => {
  await assert.rejects(
    importFile('products', [HEADER, ROW, '1;Йод;12;нет']),
    /row 3, .*duplicate of row 2 with a different price/,
  );
});

test('rejects a stored sku that has lost its leading zeros', async () => {
  await importFile('products', [HEADER, `00${ROW}`]);

  await assert.rejects(
    importFile('products', [HEADER, ROW]),
    /stored 001 without its leading zeros/,
  );
});

test('creates a sku that differs only in leading zeros when forced', async () => {
  await importFile('products', [HEADER, `00${ROW}`]);

  const { counts } = await importFile('products', [HEADER, ROW], {
    isForced: true,
  });

  assert.equal(counts.createdCount, 1);
});

test('stores and serves images named relative to the file', async () => {
  await writeImage('фото/йод 0,5.png', 'brown');
  await writeImage('back.png');

  await importProductWith('images', 'фото\\йод 0,5.png, back.png');

  const [[images]] = await selectValues('SELECT images FROM products');
  assert.equal(images.length, 2);
  assert.equal(
    (await server.api.get(images[0])).headers['content-type'],
    'image/webp',
  );
});

test("rejects an image outside the file's directory", async () => {
  await writeImage('outside.png');

  await assert.rejects(
    importProductWith('images', '../outside.png', {
      fileName: 'export/products.csv',
    }),
    /outside the import file's directory/,
  );
});

test("rejects a symbolic link that leaves the file's directory", async () => {
  await writeImportFile('export/products.csv', '');
  await symlink(
    await writeImage('outside.png'),
    path.join(directory, 'export/link.png'),
  );

  await assert.rejects(
    importProductWith('images', 'link.png', {
      fileName: 'export/products.csv',
    }),
    /outside the import file's directory/,
  );
});

test('rejects a missing image', async () => {
  await assert.rejects(
    importProductWith('images', 'missing.png'),
    /row 2, .*"missing.png": ENOENT/,
  );
});

test('rejects an image file that holds no image', async () => {
  await writeImportFile('text.png', 'text');

  await assert.rejects(
    importProductWith('images', 'text.png'),
    /row 2, .*unsupported image format/,
  );
});

test('asks for MEDIA_DIRECTORY when the file names an image', async () => {
  const context = { ...server.context, config: {} };

  await assert.rejects(
    importProductWith('images', 'back.png', { context }),
    /set MEDIA_DIRECTORY/,
  );
});
