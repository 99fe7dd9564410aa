import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpImportTests } from '../../support/importFiles.js';

const { server, importFile, selectValues } = await setUpImportTests();

const HEADER = 'Код;Название;Адрес;Широта;Долгота';
const ROW = 'A1;Календула;Тверская ул., 6;55,761;37.6111';

function importPharmacyWith(headers, cells) {
  return importFile('pharmacies', [`${HEADER};${headers}`, `${ROW};${cells}`]);
}

async function getPharmacy() {
  return (await server.api.get('/pharmacies')).body.items[0];
}

test('lists an imported pharmacy with its fields', async () => {
  await importPharmacyWith(
    'Режим работы;Метро;Телефон;Показывать телефон;Доставка',
    '"Сб 10:00-18:00; Вс выходной";Тверская;8 (495) 123-45-67;да;-',
  );

  const pharmacy = await getPharmacy();

  assert.deepEqual(pharmacy, {
    ...pharmacy,
    code: 'A1',
    name: 'Календула',
    address: 'Тверская ул., 6',
    lat: 55.761,
    lng: 37.6111,
    hours: [{ weekday: 6, open: '10:00', close: '18:00' }],
    is24h: false,
    metro: 'Тверская',
    phone: '+74951234567',
    phoneVisible: true,
    deliveryHub: false,
  });
});

test('a repeated import changes nothing', async () => {
  await importPharmacyWith('hours', 'ежедневно 9-21');

  const { counts } = await importPharmacyWith('hours', 'ежедневно 9-21');

  assert.deepEqual(counts, {
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 1,
  });
});

test('keeps stored values whose columns the file lacks', async () => {
  await importPharmacyWith(
    'hours;phone;active',
    'круглосуточно;4951234567;нет',
  );

  await importPharmacyWith('metro', 'Тверская');

  assert.deepEqual(
    await selectValues('SELECT is_24h, phone, active, metro FROM pharmacies'),
    [[true, '+74951234567', false, 'Тверская']],
  );
});

test('makes unreadable hours unknown and warns', async () => {
  await importPharmacyWith('hours', 'круглосуточно');

  const { warnings } = await importPharmacyWith('hours', 'по договорённости');

  assert.match(warnings[0].message, /saved as unknown/);
  assert.deepEqual(await selectValues('SELECT hours, is_24h FROM pharmacies'), [
    [null, false],
  ]);
});

test('keeps the first of several phone numbers and warns', async () => {
  const { warnings } = await importPharmacyWith(
    'phone',
    '(495) 123-45-67, (495) 765-43-21',
  );

  assert.equal(warnings[0].message, 'only +74951234567 is saved');
});

test('rejects a phone number with no area code', async () => {
  await assert.rejects(
    importPharmacyWith('phone', '123-45-67'),
    /value "123-45-67": must be a Russian phone number/,
  );
});

test('rejects swapped coordinates', async () => {
  await assert.rejects(
    importFile('pharmacies', [HEADER, 'A1;Календула;Арбат, 1;37,6;55,7']),
    /lat 37.6 and lng 55.7 are swapped/,
  );
});

test('rejects zero coordinates', async () => {
  await assert.rejects(
    importFile('pharmacies', [HEADER, 'A1;Календула;Арбат, 1;0;0']),
    /outside Russia/,
  );
});
