import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestPharmacy } from '../../support/factories/pharmacies.js';
import {
  replaceTestCatalog,
  setTestStock,
} from '../../support/factories/products.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();

const PARACETAMOL = {
  activeIngredient: 'Парацетамол',
  form: 'Таблетки',
  dosage: '500 мг',
};

async function listFieldValues(path, field) {
  return (await server.api.get(path)).body.items.map(product => product[field]);
}

test('analogues are the other active products with the same ingredient, form and dosage', async () => {
  const [{ id }] = await replaceTestCatalog(server, {
    products: [
      { name: 'Панадол', ...PARACETAMOL },
      {
        name: 'Парацетамол',
        ...PARACETAMOL,
        form: 'ТАБЛЕТКИ',
        dosage: '0,5 г',
      },
      { name: 'Панадол детский', ...PARACETAMOL, dosage: '200 мг' },
      { name: 'Цефекон', ...PARACETAMOL, form: 'Суппозитории' },
      {
        name: 'Аспирин',
        ...PARACETAMOL,
        activeIngredient: 'Ацетилсалициловая кислота',
      },
      { name: 'Эффералган', ...PARACETAMOL, active: false },
    ],
  });

  assert.deepEqual(await listFieldValues(`/products/${id}/analogues`, 'name'), [
    'Парацетамол',
  ]);
});

test('analogues come cheapest first at the pharmacy', async () => {
  const [{ id }, , product] = await replaceTestCatalog(server, {
    products: ['Панадол', 'Парацетамол', 'Эффералган'].map(name => ({
      name,
      ...PARACETAMOL,
    })),
  });
  const pharmacy = await createTestPharmacy(server);
  await setTestStock(server, { pharmacy, product, qty: 1, priceKopecks: 100 });

  assert.deepEqual(
    await listFieldValues(
      `/products/${id}/analogues?pharmacyId=${pharmacy.id}`,
      'name',
    ),
    ['Эффералган', 'Парацетамол'],
  );
});

test('products with an unknown dosage are not analogues', async () => {
  const [{ id }] = await replaceTestCatalog(server, {
    products: ['Колдрекс', 'Колдрекс Юниор'].map(name => ({
      name,
      ...PARACETAMOL,
      dosage: 'НЕ УКАЗАНО',
    })),
  });

  assert.deepEqual(
    await listFieldValues(`/products/${id}/analogues`, 'name'),
    [],
  );
});

test('variants are the other dosages of the same name, in ascending order', async () => {
  const [{ id }] = await replaceTestCatalog(server, {
    products: [
      ...['5 мг', '10 мг', '0.5 мг', '0.25 мг', '5 мг'].map(dosage => ({
        name: 'Конкор',
        dosage,
      })),
      { name: 'Конкор Кор', dosage: '2.5 мг' },
    ],
  });

  assert.deepEqual(
    await listFieldValues(`/products/${id}/variants`, 'dosage'),
    ['0.25 мг', '0.5 мг', '10 мг'],
  );
});

test('of two equal variants, the one in stock is listed', async () => {
  const [{ id }, , product] = await replaceTestCatalog(server, {
    products: ['5 мг', '10 мг', '10 мг'].map(dosage => ({
      name: 'Конкор',
      dosage,
    })),
  });
  await setTestStock(server, {
    pharmacy: await createTestPharmacy(server),
    product,
    qty: 1,
  });

  assert.deepEqual(await listFieldValues(`/products/${id}/variants`, 'id'), [
    product.id,
  ]);
});
