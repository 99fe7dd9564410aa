import { expect } from '@playwright/test';
import { deleteTestAccount } from '../support/factories/accountDeletion.js';
import { createTestCustomer } from '../support/factories/accounts.js';
import {
  createTestAttachment,
  createTestMessage,
  createTestReplies,
  createTestReply,
} from '../support/factories/chat.js';
import { createTestProduct } from '../support/factories/products.js';
import { test as consoleTest } from './support/consoleFixtures.js';
import {
  clickButton,
  createImageBytes,
  MARKUP_TEXT,
  selectProduct,
  uploadImage,
} from './support/consolePage.js';

const test = consoleTest.extend({
  async customer({ server }, use) {
    await use(await createTestCustomer(server));
  },

  /** Sends a message as `customer`, and returns a pharmacist's page with that conversation. */
  async openConversation({ server, customer, openPharmacistConsole }, use) {
    await use(async input => {
      const { conversationId } = await createTestMessage(server, {
        customer,
        ...input,
      });
      const page = await openPharmacistConsole({
        path: `/chat/${conversationId}`,
      });
      await page.getByRole('log').waitFor();

      return page;
    });
  },
});

// Every pharmacist sees every conversation, including those of earlier tests.
test.beforeEach(({ server }) =>
  server.queryRows('DELETE FROM chat_conversations'),
);

async function listReplies(customer) {
  const { body } = await customer.api.get('/chat/messages');

  return body.items.filter(message => message.sender === 'agent');
}

test('lists an unanswered conversation above a newer answered one', async ({
  server,
  customer,
  setNow,
  openPharmacistConsole,
}) => {
  const answeredCustomer = await createTestCustomer(server, {
    name: 'Пётр Ильин',
  });
  await createTestMessage(server, { customer });
  await setNow('2027-01-14T14:30:00+03:00');
  await createTestMessage(server, { customer: answeredCustomer });
  await createTestReply(server, { customer: answeredCustomer });

  const page = await openPharmacistConsole({ path: '/chat' });

  await expect(
    page.getByRole('region', { name: 'Чат' }).getByRole('link'),
  ).toHaveText([/Анна Соколова/, /Пётр Ильин/]);
  await expect(page.getByRole('link', { name: 'Чат 1' })).toBeVisible();
});

test('shows a new message in the open conversation', async ({
  server,
  customer,
  openConversation,
}) => {
  const page = await openConversation();

  await createTestMessage(server, { customer, text: 'Вы здесь?' });

  await expect(page.getByRole('log')).toContainText('Вы здесь?');
});

test('sends a reply on Enter, with a line break from Shift+Enter', async ({
  customer,
  openConversation,
}) => {
  const page = await openConversation();

  await page.getByLabel('Ответ покупателю').fill('Добрый день!');
  await page.keyboard.press('Shift+Enter');
  await page.keyboard.insertText('Слушаю');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('region', { name: 'Отвеченные' })).toContainText(
    'Анна Соколова',
  );
  await expect(page.getByLabel('Ответ покупателю')).toHaveValue('');
  expect(await listReplies(customer)).toMatchObject([
    { text: 'Добрый день!\nСлушаю' },
  ]);
});

test('replies with a product found by search', async ({
  server,
  customer,
  openConversation,
}) => {
  const product = await createTestProduct(server, { name: 'Энтерофурил' });
  const page = await openConversation();

  await clickButton(page, 'Товар');
  await selectProduct(page, 'Энтерофурил');
  await clickButton(page, 'Отправить');

  await expect(page.getByRole('log')).toContainText('Энтерофурил');
  expect(await listReplies(customer)).toMatchObject([
    { productId: product.id },
  ]);
});

test('replies with an image', async ({ customer, openConversation }) => {
  const page = await openConversation();

  await uploadImage(page, 'Фото', await createImageBytes());
  await clickButton(page, 'Отправить');

  await expect(page.getByRole('log').getByAltText('Фото')).toHaveJSProperty(
    'naturalWidth',
    120,
  );
  expect(await listReplies(customer)).toMatchObject([
    { attachmentSize: { width: 120, height: 48 } },
  ]);
});

test('reports a file that is not an image', async ({ openConversation }) => {
  const page = await openConversation();

  await uploadImage(page, 'Фото', Buffer.from('plain text'));

  await expect(page.getByRole('alert')).toContainText('JPEG');
});

test("opens a customer's photo at full size", async ({
  server,
  customer,
  openConversation,
}) => {
  const { attachment } = await createTestAttachment(server, { customer });
  const page = await openConversation({ attachment });

  await clickButton(page, 'Открыть фото');

  await expect(page.getByRole('dialog').getByRole('img')).toHaveJSProperty(
    'naturalWidth',
    64,
  );
});

test('sends one message when a reply is retried after a lost response', async ({
  customer,
  openConversation,
}) => {
  const page = await openConversation();
  await page.route(
    /\/messages$/,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await page.getByLabel('Ответ покупателю').fill('Да, есть');
  await clickButton(page, 'Отправить');
  await expect(page.getByRole('alert')).toContainText('Нет связи');
  await clickButton(page, 'Отправить');

  await expect(page.getByLabel('Ответ покупателю')).toHaveValue('');
  expect(await listReplies(customer)).toMatchObject([{ text: 'Да, есть' }]);
});

test('rejects a reply of 4,001 characters and keeps its text', async ({
  openConversation,
}) => {
  const page = await openConversation();

  await page.getByLabel('Ответ покупателю').fill('а'.repeat(4001));
  await clickButton(page, 'Отправить');

  await expect(page.getByRole('alert')).toHaveText('Слишком длинный текст');
  await expect(page.getByLabel('Ответ покупателю')).toHaveValue(
    'а'.repeat(4001),
  );
});

test('keeps a draft during a visit to the orders', async ({
  openConversation,
}) => {
  const page = await openConversation();
  await page.getByLabel('Ответ покупателю').fill('Сейчас проверю');

  await page.getByRole('link', { name: 'Заказы' }).click();
  await page.getByText('Выберите заказ').waitFor();
  await page.goBack();

  await expect(page.getByLabel('Ответ покупателю')).toHaveValue(
    'Сейчас проверю',
  );
});

test('marks a conversation as answered without a reply', async ({
  openConversation,
}) => {
  const page = await openConversation({ text: 'Спасибо!' });

  await clickButton(page, 'Ответ не нужен');

  await expect(page.getByRole('region', { name: 'Отвеченные' })).toContainText(
    'Спасибо!',
  );
});

test('opens at the latest message and loads earlier ones on request', async ({
  server,
  customer,
  openConversation,
}) => {
  await createTestReplies(server, { customer, count: 55 });
  const page = await openConversation({ text: 'Последнее' });
  await expect(page.getByRole('log').getByText('Последнее')).toBeInViewport();

  await clickButton(page, 'Показать более ранние');

  await expect(page.getByText(/^Ответ \d+$/).first()).toHaveText('Ответ 1');
  await expect(page.getByText(/^Ответ \d+$/)).toHaveCount(55);
});

test('loads earlier messages that were requested during a refetch', async ({
  server,
  customer,
  openConversation,
}) => {
  await createTestReplies(server, { customer, count: 55 });
  const page = await openConversation();
  const heldRoutes = [];
  await page.route(/\/messages\?/, route => heldRoutes.push(route), {
    times: 1,
  });
  await createTestMessage(server, { customer });
  await expect.poll(() => heldRoutes.length).toBe(1);

  await clickButton(page, 'Показать более ранние');
  await heldRoutes[0].continue();

  await expect(page.getByText(/^Ответ \d+$/)).toHaveCount(55);
});

test('removes the open conversation when its account is deleted', async ({
  server,
  customer,
  openConversation,
}) => {
  const page = await openConversation();

  await deleteTestAccount(server, { customer });

  await expect(page.getByText('Анна Соколова')).toHaveCount(0);
  await expect(page.getByRole('log')).toBeHidden();
});

test('shows markup in a message and in a reply as text', async ({
  server,
  customer,
  openConversation,
}) => {
  const page = await openConversation({ text: MARKUP_TEXT });

  await createTestReply(server, {
    customer,
    text: `${MARKUP_TEXT} $t(chat.send)`,
  });

  await expect(page.getByRole('log').getByText(MARKUP_TEXT)).toHaveCount(2);
  await expect(page.getByRole('link', { name: 'Анна Соколова' })).toContainText(
    `Аптека: ${MARKUP_TEXT} $t(chat.send)`,
  );
});
