import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  pharmacySchema,
  serviceAreaSchema,
} from '@calendula/domain/schemas/pharmacies.js';
import { assertApiError } from '../../support/assertions.js';
import { createTestStaff } from '../../support/factories/accounts.js';
import {
  createTestPharmacy,
  createTestServiceArea,
} from '../../support/factories/pharmacies.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();

async function findListedPharmacy(
  { id },
  api = server.api,
  path = '/pharmacies',
) {
  const { body } = await api.get(path);

  return body.items.find(item => item.id === id);
}

function revalidatePharmacies({ headers }) {
  // Without its own Cache-Control, fetch adds `no-cache`, which forbids a 304.
  return server.api.get('/pharmacies', {
    'If-None-Match': headers.etag,
    'Cache-Control': 'max-age=0',
  });
}

test('lists a pharmacy for a guest', async () => {
  const fields = {
    code: 'A-17',
    name: 'Календула на Петровке',
    address: 'ул. Петровка, 19',
    lat: 55.7655,
    lng: 37.6151,
    metro: 'Чеховская',
    phone: '+74951234567',
    phoneVisible: true,
    deliveryHub: true,
    hours: [{ weekday: 1, open: '08:00', close: '22:00' }],
  };
  const pharmacy = await createTestPharmacy(server, fields);

  assert.deepEqual(pharmacySchema.parse(await findListedPharmacy(pharmacy)), {
    ...fields,
    id: pharmacy.id,
    is24h: false,
    specialHours: [],
  });
});

test('withholds a phone that is not visible', async () => {
  const pharmacy = await createTestPharmacy(server, {
    phone: '+74951234567',
    phoneVisible: false,
  });

  assert.equal((await findListedPharmacy(pharmacy)).phone, null);
});

test('gives unknown hours as null', async () => {
  const pharmacy = await createTestPharmacy(server, { hours: null });

  assert.equal((await findListedPharmacy(pharmacy)).hours, null);
});

test('hides an inactive pharmacy from customers', async () => {
  const pharmacy = await createTestPharmacy(server, { active: false });

  assert.equal(await findListedPharmacy(pharmacy), undefined);
});

test('returns 304 until the list changes', async () => {
  const response = await server.api.get('/pharmacies');
  assert.equal((await revalidatePharmacies(response)).status, 304);

  await createTestPharmacy(server);

  assert.equal((await revalidatePharmacies(response)).status, 200);
});

test('serves an empty service area until one is imported', async () => {
  assert.deepEqual((await server.api.get('/delivery/area')).body, {
    type: 'FeatureCollection',
    features: [],
  });

  await createTestServiceArea(server);

  const { body } = await server.api.get('/delivery/area');
  assert.equal(
    serviceAreaSchema.parse(body).features[0].geometry.type,
    'Polygon',
  );
});

test('shows an inactive pharmacy to an admin', async () => {
  const pharmacy = await createTestPharmacy(server, { active: false });
  const { api } = await createTestStaff(server);

  assert.equal(
    (await findListedPharmacy(pharmacy, api, '/staff/pharmacies')).active,
    false,
  );
});

test('shows a pharmacist only their own pharmacy', async () => {
  const pharmacy = await createTestPharmacy(server, { code: 'OWN' });
  await createTestPharmacy(server);
  const { api } = await createTestStaff(server, {
    role: 'pharmacist',
    pharmacy,
  });

  const { body } = await api.get('/staff/pharmacies');

  assert.deepEqual(
    body.items.map(({ code }) => code),
    ['OWN'],
  );
});

test('denies the staff list to a POS terminal', async () => {
  const { api } = await createTestStaff(server, { role: 'pos' });

  assertApiError(await api.get('/staff/pharmacies'), 403, 'FORBIDDEN');
});
