import assert from 'node:assert/strict';
import { truncate } from 'node:fs/promises';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { runImport } from '../../../server/src/imports/runImport.js';
import {
  createWorkbook,
  joinLines,
  setUpImportTests,
} from '../../support/importFiles.js';

const { server, importFile, writeImportFile, selectValues } =
  await setUpImportTests();

const HEADER = 'sku;name;price;rx';
const LINES = [HEADER, '1;Йод;"1 234,50";да'];
const SHEET = [HEADER.split(';'), [1, 'Йод', 1234.5000000000002, true]];
const SHEET_PART_NAME = 'xl/worksheets/sheet1.xml';
const OVERSIZED_BYTE_COUNT = 21 * 2 ** 20;

function encodeLines(encoding, options) {
  return iconv.encode(joinLines(LINES), encoding, options);
}

function createAsciiLines(count) {
  return Array.from(
    { length: count },
    (_, index) => `A${index};"Vitamin ${'C'.repeat(500)}";10;no`,
  );
}

async function editWorkbook(editParts) {
  const parts = unzipSync(await createWorkbook({ Лист1: SHEET }));

  return zipSync(editParts(parts), { level: 1 });
}

/** Returns a workbook whose optional `form` cell, E2, is `cellXml`. */
function createWorkbookWithCell(cellXml) {
  return editWorkbook(parts => ({
    ...parts,
    [SHEET_PART_NAME]: strToU8(
      strFromU8(parts[SHEET_PART_NAME])
        .replace('</row>', '<c r="E1" t="str"><v>form</v></c></row>')
        .replace('</row></sheetData>', `${cellXml}</row></sheetData>`),
    ),
  }));
}

const READABLE_FILES = {
  'an XLSX formula whose result is an empty string': () =>
    createWorkbookWithCell('<c r="E2" t="str"><f>""</f><v></v></c>'),
  'UTF-8': () => encodeLines('utf8'),
  'UTF-8 with a byte order mark': () => encodeLines('utf8', { addBOM: true }),
  'Windows-1251': () => encodeLines('win1251'),
  'UTF-16LE': () => encodeLines('utf16le', { addBOM: true }),
  'UTF-16LE without a byte order mark': () => encodeLines('utf16le'),
  'UTF-16BE': () => encodeLines('utf16be', { addBOM: true }),
  'comma-separated values': () => joinLines(LINES).replaceAll(';', ','),
  'tab-separated values': () => joinLines(LINES).replaceAll(';', '\t'),
  'the delimiter of a sep= line': () =>
    joinLines(['sep=;', ...LINES]).replaceAll(';', '^'),
  'CR line breaks': () => joinLines(LINES, '\r'),
  'mixed line breaks': () => `${LINES[0]}\n${LINES[1]}\r\n`,
  'XLSX with numeric and boolean cells': () => createWorkbook({ Лист1: SHEET }),
  'the sheet that holds the table': () =>
    createWorkbook({ Обложка: [['Прайс-лист']], Товары: SHEET }),
  'XLSX with the part names of 1C': () =>
    editWorkbook(({ 'xl/sharedStrings.xml': strings, ...parts }) => ({
      ...parts,
      'xl/SharedStrings.xml': strings,
    })),
};

for (const [title, createContent] of Object.entries(READABLE_FILES)) {
  test(`reads ${title}`, async () => {
    await importFile('products', await createContent());

    assert.deepEqual(
      await selectValues('SELECT sku, name, price_kopecks, rx FROM products'),
      [['1', 'Йод', 123_450, true]],
    );
  });
}

const REJECTED_FILES = {
  'an empty file': [() => '', /file is empty/],
  'a file of blank lines': [() => ['', ' '], /file is empty/],
  'a header with no rows': [() => [HEADER], /no data rows/],
  'an old .xls workbook': [
    () => Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    /Excel 97-2003/,
  ],
  'a truncated workbook': [
    async () => (await createWorkbook({ Лист1: SHEET })).subarray(0, 900),
    /truncated, damaged or not an XLSX/,
  ],
  'a workbook with two tables': [
    () => createWorkbook({ Январь: SHEET, Февраль: SHEET }),
    /"Январь", "Февраль".*--sheet/,
  ],
  'a cell that Excel turned into a date': [
    () =>
      createWorkbook({
        Лист1: [SHEET[0], [1, 'Йод', new Date('2027-05-12'), true]],
      }),
    /row 2, column "price".*into a date/,
  ],
  'an XLSX formula that failed': [
    () => createWorkbookWithCell('<c r="E2" t="e"><f>NA()</f><v>#N/A</v></c>'),
    /row 2, column "form", value "#N\/A": is an Excel error/,
  ],
  'an XLSX formula that was never calculated': [
    () => createWorkbookWithCell('<c r="E2"><f>B2</f><v/></c>'),
    /row 2, column "form", value "#UNCALCULATED!"/,
  ],
  'text in CP866': [
    () => iconv.encode(joinLines([HEADER, '1;Анальгин;10;0']), 'cp866'),
    /encoding/,
  ],
  'text that was decoded twice': [
    () => [HEADER, '1;Р™РѕРґ;10;0'],
    /row 2, column "name".*encoding/,
  ],
  'an unclosed quote': [
    () => [...LINES, '2;"Бинт;10;нет', '3;Вата;10;нет'],
    /row 3: a value starts with a quote/,
  ],
  'an unclosed quote in a large file': [
    () => [HEADER, `1;"${'a\n'.repeat(600_000)}`],
    /row 2: is longer than 1000000/,
  ],
  'a file that ends in the middle of a row': [
    () => `${HEADER};form\n1;Йод;10;да`,
    /row 2: .*probably truncated/,
  ],
};

for (const [title, [createContent, expectedMessage]] of Object.entries(
  REJECTED_FILES,
)) {
  test(`rejects ${title}`, async () => {
    await assert.rejects(
      importFile('products', await createContent()),
      expectedMessage,
    );
  });
}

test('reads the sheet named by sheetName', async () => {
  const workbook = await createWorkbook({
    Январь: SHEET,
    Февраль: [SHEET[0], [2, 'Бинт', 10, false]],
  });

  await importFile('products', workbook, { sheetName: 'Февраль' });

  assert.deepEqual(await selectValues('SELECT name FROM products'), [['Бинт']]);
});

test('detects Windows-1251 that starts after a long run of ASCII', async () => {
  const text = joinLines([HEADER, ...createAsciiLines(600), LINES[1]]);

  await importFile('products', iconv.encode(text, 'win1251'));

  assert.deepEqual(
    await selectValues("SELECT name FROM products WHERE sku = '1'"),
    [['Йод']],
  );
});

test('numbers rows correctly across read chunks', async () => {
  await assert.rejects(
    importFile('products', [HEADER, ...createAsciiLines(600), '1;Йод;x;да']),
    /Errors: 1\n {2}row 602,/,
  );
});

test('notes a last row that has no line break', async () => {
  const { notes } = await importFile(
    'products',
    'sku;name;rx;price\n1;Йод;да;12',
  );

  assert.deepEqual(notes, [
    'Row 2 ends the file with no line break; check that "12" is not truncated.',
  ]);
});

test('reads a gzipped file', async () => {
  const { counts } = await importFile('products', gzipSync(joinLines(LINES)), {
    fileName: 'products.csv.gz',
  });

  assert.equal(counts.createdCount, 1);
});

test('rejects a truncated gzip file', async () => {
  const content = gzipSync(joinLines(LINES)).subarray(0, -10);

  await assert.rejects(
    importFile('products', content, { fileName: 'products.csv.gz' }),
    /gzip file is truncated/,
  );
});

test('rejects a file past the size limit', async () => {
  const filePath = await writeImportFile('large.csv', '');
  await truncate(filePath, OVERSIZED_BYTE_COUNT);

  await assert.rejects(
    runImport(server.context, { type: 'pharmacies', filePath }),
    /size limit is 20 MB/,
  );
});

test('rejects a gzip file that expands past the size limit', async () => {
  const content = gzipSync(Buffer.alloc(OVERSIZED_BYTE_COUNT));

  await assert.rejects(
    importFile('pharmacies', content, { fileName: 'large.csv.gz' }),
    /size limit is 20 MB/,
  );
});

test('rejects a workbook that expands past the size limit', async () => {
  const content = await editWorkbook(parts => ({
    ...parts,
    [SHEET_PART_NAME]: new Uint8Array(OVERSIZED_BYTE_COUNT),
  }));

  await assert.rejects(
    importFile('pharmacies', content),
    /size limit is 20 MB/,
  );
});
