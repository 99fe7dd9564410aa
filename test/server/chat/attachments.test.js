import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import { MS_PER_DAY } from '@calendula/domain/moscowTime.js';
import sharp from 'sharp';
import { getUserMediaDirectory } from '../../../server/src/platform/media.js';
import { assertApiError } from '../../support/assertions.js';
import { connectSocket } from '../../support/connectSocket.js';
import { deleteTestAccount } from '../../support/factories/accountDeletion.js';
import {
  createTestCustomer,
  createTestSession,
  createTestStaff,
} from '../../support/factories/accounts.js';
import {
  createTestAttachment,
  createTestMessage,
} from '../../support/factories/chat.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

function uploadFile({ api }, bytes, path = '/chat/attachments') {
  const body = new FormData();
  body.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');

  return api.post(path, body);
}

function getMediaDirectory(customer) {
  return getUserMediaDirectory(
    server.context.config.mediaDirectory,
    customer.id,
  );
}

test('stores a photo upright and without its location', async () => {
  const customer = await createTestCustomer(server);
  const bytes = await createImage(60, 40)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '55/1 45/1 0/1' },
    })
    .jpeg()
    .toBuffer();

  const { body } = await uploadFile(customer, bytes);

  const response = await customer.api.get(body.attachment);
  const { format, width, height, exif } = await sharp(response.body).metadata();
  assert.deepEqual(
    { format, width, height, exif },
    { format: 'jpeg', width: 40, height: 60, exif: undefined },
  );
  assert.equal(response.headers['cache-control'], 'no-store');
});

test('scales a photo down to a full and a preview size', async () => {
  const customer = await createTestCustomer(server);

  const { body } = await uploadFile(
    customer,
    await createImage(4000, 400).png().toBuffer(),
  );

  const preview = await customer.api.get(`${body.attachment}?size=preview`);
  assert.equal(body.width, 2048);
  assert.equal((await sharp(preview.body).metadata()).width, 720);
});

for (const [description, createBytes, status, code] of [
  ['a text file', () => 'not an image', 415, 'IMAGE_UNREADABLE'],
  ['an empty file', () => '', 415, 'IMAGE_UNREADABLE'],
  ['an SVG', () => '<svg width="9" height="9"/>', 415, 'IMAGE_UNREADABLE'],
  [
    'a file over 10 MB',
    () => Buffer.alloc(10 * 2 ** 20 + 1),
    413,
    'IMAGE_TOO_LARGE',
  ],
  [
    'an image over 50 megapixels',
    () => createImage(7100, 7100).jpeg({ optimiseCoding: false }).toBuffer(),
    413,
    'IMAGE_TOO_MANY_PIXELS',
  ],
]) {
  test(`rejects ${description}`, async () => {
    const customer = await createTestCustomer(server);

    assertApiError(
      await uploadFile(customer, await createBytes()),
      status,
      code,
    );
    assert.equal(existsSync(getMediaDirectory(customer)), false);
  });
}

test('rejects the 201st upload of a day', async () => {
  const customer = await createTestCustomer(server);
  const bytes = await createImage(8, 8).png().toBuffer();
  await uploadFile(customer, bytes);
  await server.queryRows(
    `UPDATE rate_limits SET points = 199 WHERE key LIKE 'chatUpload:%'`,
  );

  assert.equal((await uploadFile(customer, bytes)).status, 201);
  assertApiError(await uploadFile(customer, bytes), 429, 'RATE_LIMITED');
});

for (const [reader, expectedStatus, requestAttachment] of [
  ['its owner', 200, (attachment, owner) => owner.api.get(attachment)],
  [
    'a pharmacist',
    200,
    async attachment => {
      const staff = await createTestStaff(server, { role: 'pharmacist' });
      return staff.api.get(`/staff${attachment}`);
    },
  ],
  [
    'another customer',
    404,
    async attachment => (await createTestCustomer(server)).api.get(attachment),
  ],
  ['a guest', 401, attachment => server.api.get(attachment)],
]) {
  test(`returns ${expectedStatus} for an attachment to ${reader}`, async () => {
    const customer = await createTestCustomer(server);
    const { attachment } = await createTestAttachment(server, { customer });

    const response = await requestAttachment(attachment, customer);

    assert.equal(response.status, expectedStatus);
  });
}

test("a customer cannot send another's attachment", async t => {
  const { attachment } = await createTestAttachment(server, {
    customer: await createTestCustomer(server),
  });
  const client = await connectSocket(
    t,
    server,
    await createTestCustomer(server),
  );

  assert.equal(
    (await client.sendMessage({ attachment })).error.code,
    'ATTACHMENT_NOT_FOUND',
  );
});

test("a customer can read the image in a pharmacist's reply", async () => {
  const customer = await createTestCustomer(server);
  const staff = await createTestStaff(server, { role: 'pharmacist' });
  const { conversationId } = await createTestMessage(server, { customer });
  const path = `/staff/chat/conversations/${conversationId}`;
  const upload = await uploadFile(
    staff,
    await createImage(30, 20).png().toBuffer(),
    `${path}/attachments`,
  );

  const { body: reply } = await staff.api.post(`${path}/messages`, {
    clientId: 'image',
    attachment: upload.body.attachment,
  });

  assert.deepEqual(reply.attachmentSize, { width: 30, height: 20 });
  assert.equal((await customer.api.get(reply.attachment)).status, 200);
});

test('after a day, purges only the uploads that no message uses', async () => {
  const customer = await createTestCustomer(server);
  const used = await createTestAttachment(server, { customer });
  const unused = await createTestAttachment(server, { customer });
  await createTestMessage(server, { customer, attachment: used.attachment });
  server.clock.advanceBy(MS_PER_DAY);
  const recent = await createTestAttachment(server, { customer });

  await server.runJobs();

  const { api } = await createTestSession(server, customer);
  const responses = await Promise.all(
    [used, unused, recent].map(({ attachment }) => api.get(attachment)),
  );
  assert.deepEqual(
    responses.map(response => response.status),
    [200, 404, 200],
  );
  assert.equal(readdirSync(`${getMediaDirectory(customer)}/chat`).length, 2);
});

test('account deletion erases the messages and the files', async () => {
  const customer = await createTestCustomer(server);
  const { attachment } = await createTestAttachment(server, { customer });
  const { id } = await createTestMessage(server, { customer, attachment });

  await deleteTestAccount(server, { customer });

  assert.deepEqual(
    await server.queryRows('SELECT id FROM chat_messages WHERE id = $1', [id]),
    [],
  );
  assert.equal(existsSync(getMediaDirectory(customer)), false);
});
