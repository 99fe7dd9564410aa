import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { getSuccessBody } from '../../../dev/createApiClient.js';
import { connectSocket } from '../../support/connectSocket.js';
import { deleteTestAccount } from '../../support/factories/accountDeletion.js';
import { createTestStaff } from '../../support/factories/accounts.js';
import { createTestAttachment } from '../../support/factories/chat.js';
import { createTestCourse } from '../../support/factories/courses.js';
import {
  createTestCoupon,
  createTestPromotion,
  createTestPurchase,
  getTestCard,
} from '../../support/factories/loyalty.js';
import {
  createDeliveryFixture,
  createTestOrder,
} from '../../support/factories/orders.js';
import { startServerForTest } from '../../support/setUpTestServer.js';

/** Uses every feature as one customer. Returns the customer and each personal or secret value involved. */
async function createCustomerHistory(testContext, server) {
  const { customer, address, product, cart } =
    await createDeliveryFixture(server);
  const staff = await createTestStaff(server);
  await server.api.post('/auth/request-code', { email: customer.email });
  await customer.api.get('/products?query=insulin');

  await createTestCoupon(server, { customer, code: 'SOKOLOVA' });
  await createTestPromotion(server, {
    customer,
    title: 'Личная акция',
    products: [{ productId: product.id, promoPriceKopecks: 140_000 }],
  });
  await createTestPurchase(server, { customer, subtotalKopecks: 500_000 });
  await createTestOrder(server, {
    customer,
    cart: { ...cart, couponCode: 'SOKOLOVA', bonusSpent: 50 },
    status: 'completed',
  });
  await createTestOrder(server, { customer, cart, status: 'courier' });
  await createTestCourse(server, { customer, title: 'Эутирокс' });

  const { attachment } = await createTestAttachment(server, { customer });
  const connection = await connectSocket(testContext, server, customer);
  const { message } = await connection.sendMessage({
    text: 'Болит голова',
    attachment,
  });
  getSuccessBody(
    await staff.api.post(
      `/staff/chat/conversations/${message.conversationId}/messages`,
      { clientId: 'reply', text: 'Измерьте давление' },
    ),
  );

  const sensitiveValues = [
    ...['id', 'cardId', 'email', 'name', 'accessToken', 'refreshToken'].map(
      field => customer[field],
    ),
    customer.phone.slice(2),
    (await getTestCard(server, { customer })).barcode,
    staff.accessToken,
    address.line,
    String(address.lat),
    ...[
      'insulin',
      'SOKOLOVA',
      'Личная акция',
      'Эутирокс',
      'Болит голова',
      'Измерьте давление',
    ],
  ];
  return { customer, sensitiveValues };
}

async function listStoredRows(server) {
  const tables = await server.queryRows(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'",
  );
  const rowsByTable = await Promise.all(
    tables.map(({ tablename }) =>
      server.queryRows(
        `SELECT stored::text AS text FROM "${tablename}" AS stored`,
      ),
    ),
  );

  return rowsByTable.flat().map(row => row.text);
}

function findValuesIn(lines, values) {
  return values.filter(value => lines.some(line => line.includes(value)));
}

test('a new database holds no row', async testContext => {
  const server = await startServerForTest(testContext);

  assert.deepEqual(await listStoredRows(server), []);
});

test('no table holds anything of a deleted customer', async testContext => {
  const server = await startServerForTest(testContext);
  const { customer, sensitiveValues } = await createCustomerHistory(
    testContext,
    server,
  );
  assert.equal(
    findValuesIn(await listStoredRows(server), sensitiveValues).length,
    13,
  );

  await deleteTestAccount(server, { customer });

  assert.deepEqual(
    findValuesIn(await listStoredRows(server), sensitiveValues),
    [],
  );
});

test('the media directory holds no file of a deleted customer', async testContext => {
  const server = await startServerForTest(testContext);
  const { customer } = await createCustomerHistory(testContext, server);

  await deleteTestAccount(server, { customer });

  assert.deepEqual(
    await readdir(server.environment.MEDIA_DIRECTORY, { recursive: true }),
    ['users'],
  );
});

test('the log of an order and a chat holds no secret or personal detail', async testContext => {
  const server = await startServerForTest(testContext);

  const { customer, sensitiveValues } = await createCustomerHistory(
    testContext,
    server,
  );

  assert.deepEqual(
    findValuesIn(server.logLines, [...sensitiveValues, '/orders']),
    ['/orders'],
  );
  assert.doesNotMatch(
    server.logLines.join(''),
    new RegExp(`\\b${server.mailbox.getLatestCode(customer.email)}\\b`),
  );
});
