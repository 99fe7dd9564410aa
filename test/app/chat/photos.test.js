import { screen, waitFor } from '@testing-library/react-native';
import { selectSentMessages } from '../../../src/redux/slices/chatSelectors';
import { queueMessage, selectDeliveries } from '../support/chatActions';
import { renderApp } from '../support/renderApp';
import { createErrorResponse, matchRequests } from '../support/requestHandlers';
import { setUpTestServer } from '../support/setUpTestServer';
import { pressButton } from '../support/userActions';

const server = setUpTestServer();

const route = { name: 'Chat' };

async function renderEmptyChat(options) {
  return renderApp({
    server,
    customer: await server.createTestCustomer(),
    route,
    ...options,
  });
}

async function renderChatWithPhoto(options) {
  const customer = await server.createTestCustomer();
  const { attachment } = await server.createTestAttachment({ customer });
  await server.createTestReply({ customer, attachment });

  return {
    attachment,
    app: await renderApp({ server, customer, route, ...options }),
  };
}

test.each([
  ['camera', 'Сделать снимок'],
  ['gallery', 'Выбрать из галереи'],
])('sends a photo from the %s', async (source, buttonName) => {
  const app = await renderEmptyChat();
  const pickImage = jest.spyOn(app.services.imagePicker, 'pickImage');
  await pressButton('Прикрепить фото');
  await pressButton(buttonName);
  await screen.findByRole('button', { name: 'Убрать фото' });

  await pressButton('Отправить');

  await app.waitForState(selectDeliveries, ['sent']);
  expect(pickImage.mock.calls).toEqual([[source]]);
  expect(app.select(selectSentMessages)[0].attachmentSize).toEqual({
    width: 64,
    height: 48,
  });
});

test('a denied camera permission links to the settings', async () => {
  const app = await renderEmptyChat();
  app.services.imagePicker.setNextError('PERMISSION_DENIED');
  await pressButton('Прикрепить фото');
  await pressButton('Сделать снимок');

  await pressButton('Настройки');

  expect(app.services.systemSettings.getSettingsOpenCount()).toBe(1);
});

test('opens a private photo at full size, with no token in a URL', async () => {
  const { app, attachment } = await renderChatWithPhoto();

  await pressButton('Открыть фото');

  expect((await screen.findByLabelText('Фото')).props.source.uri).toMatch(
    /^data:image\/jpeg;base64,\/9j\//,
  );
  expect(app.requests.filter(request => request.includes(attachment))).toEqual([
    `GET ${attachment}?size=preview`,
    `GET ${attachment}?size=full`,
  ]);
});

test('a photo that failed to download loads on a tap', async () => {
  const { app } = await renderChatWithPhoto({
    handleRequest: matchRequests('GET /chat/attachments', () =>
      createErrorResponse(500),
    ),
  });
  await screen.findByText('Фото не загрузилось. Повторить');
  app.interceptRequests();

  await pressButton('Фото не загрузилось. Повторить');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Открыть фото' })).not.toBeBusy(),
  );
});

test('deleting a failed message deletes its photo', async () => {
  const app = await renderEmptyChat({
    handleRequest: matchRequests('POST /chat/attachments', () =>
      createErrorResponse(413),
    ),
  });
  queueMessage(app, {
    image: await app.services.imagePicker.pickImage('gallery'),
  });

  await pressButton('Удалить');

  expect(app.select(selectDeliveries)).toEqual([]);
  expect(app.services.imagePicker.getStoredImageNames()).toEqual([]);
});
