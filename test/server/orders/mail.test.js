import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestStaff } from '../../support/factories/accounts.js';
import {
  createDeliveryFixture,
  createPickupFixture,
  createTestOrder,
} from '../../support/factories/orders.js';
import { createTestPharmacy } from '../../support/factories/pharmacies.js';
import { setTestStock } from '../../support/factories/products.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();

async function deliverMailTo(customer) {
  await server.runJobs();

  return server.mailbox.listMessages(customer.email);
}

test('sends one mail for a pickup order, when it is ready', async () => {
  const fixture = await createPickupFixture(server);
  const { number } = await createTestOrder(server, {
    ...fixture,
    status: 'completed',
  });

  const messages = await deliverMailTo(fixture.customer);

  assert.deepEqual(
    messages.map(message => message.subject),
    [`Заказ № ${number} готов к выдаче`],
  );
});

test('names the last time at which the pharmacy is open before the order expires', async () => {
  const { customer, product, cart } = await createPickupFixture(server);
  const pharmacy = await createTestPharmacy(server, {
    dailyHours: { open: '08:00', close: '13:00' },
  });
  await setTestStock(server, { pharmacy, product, qty: 1 });
  await createTestOrder(server, {
    customer,
    cart: { ...cart, pharmacyId: pharmacy.id },
    status: 'ready',
  });

  const [message] = await deliverMailTo(customer);

  assert.match(message.text, /16 января.* 13:00/);
});

test("mails in the account's language that the courier has the order", async () => {
  const fixture = await createDeliveryFixture(server);
  await fixture.customer.api.patch('/me', { language: 'en' });
  const { number } = await createTestOrder(server, {
    ...fixture,
    status: 'courier',
  });

  const [message] = await deliverMailTo(fixture.customer);

  assert.equal(message.subject, `Order ${number} is with the courier`);
});

test('names no medicine when the cancellation reason does', async () => {
  const fixture = await createPickupFixture(server, { name: 'Нурофен' });
  const { id } = await createTestOrder(server, fixture);
  const staff = await createTestStaff(server);
  await staff.api.post(`/staff/orders/${id}/status`, {
    status: 'cancelled',
    reason: 'Нурофен закончился',
  });

  const [message] = await deliverMailTo(fixture.customer);

  assert.match(message.subject, /отменён/);
  assert.doesNotMatch(message.text, /Нурофен/);
});

test("sends no mail for the customer's own cancellation", async () => {
  const fixture = await createPickupFixture(server);
  const { id } = await createTestOrder(server, fixture);
  await fixture.customer.api.post(`/orders/${id}/cancel`);

  assert.deepEqual(await deliverMailTo(fixture.customer), []);
});

test('sends no mail when order mail is turned off', async () => {
  const fixture = await createPickupFixture(server);
  await fixture.customer.api.patch('/me', { orderMailEnabled: false });
  await createTestOrder(server, { ...fixture, status: 'ready' });

  assert.deepEqual(await deliverMailTo(fixture.customer), []);
});

test('sends markup and template syntax in a value as plain text', async () => {
  const address = '<b>Тверская</b> {{pickupCode}} $t(mail.signature)';
  const fixture = await createPickupFixture(server);
  await server.queryRows('UPDATE pharmacies SET address = $2 WHERE id = $1', [
    fixture.pharmacy.id,
    address,
  ]);
  await createTestOrder(server, { ...fixture, status: 'ready' });

  const [message] = await deliverMailTo(fixture.customer);

  assert.ok(message.text.includes(address), message.text);
  assert.equal(message.html, false);
});
