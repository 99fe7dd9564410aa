import { screen } from '@testing-library/react-native';
import {
  queueMessage,
  selectDeliveries,
  selectTexts,
  startChatStore,
} from '../support/chatActions';
import { createFakeSocket } from '../support/createFakeSocket';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { pressButton } from '../support/userActions';

const server = setUpTestServer();

const ERROR_ACK = {
  error: {
    code: 'SERVICE_UNAVAILABLE',
    message: 'Сервис недоступен',
    details: null,
  },
};

async function startWithFakeSocket() {
  const socket = createFakeSocket();

  return {
    socket,
    ...(await startChatStore(server, { services: { socket } })),
  };
}

test('shows a message once after both its ack and message:new', async () => {
  const { app, socket } = await startWithFakeSocket();

  queueMessage(app, { text: 'Вопрос' });

  await app.waitForState(selectDeliveries, ['sent']);
  expect(socket.sentPayloads).toEqual([
    { clientId: expect.any(String), text: 'Вопрос', attachment: null },
  ]);
});

test('orders pushed messages that share a timestamp by sequence', async () => {
  const { app, socket } = await startWithFakeSocket();

  const second = socket.pushMessage({ sequence: 2, text: 'Второй' });
  socket.pushMessage({ sequence: 1, text: 'Первый' });
  socket.pushMessage(second);

  expect(app.select(selectTexts)).toEqual(['Первый', 'Второй']);
});

test('an ack timeout reconnects the socket and repeats the same payload', async () => {
  const { app, socket } = await startWithFakeSocket();
  socket.queueOutcomes(new Error('operation has timed out'));

  queueMessage(app, { text: 'Вопрос' });

  await app.waitForState(selectDeliveries, ['sent']);
  expect(socket.connectionCount).toBe(2);
  expect(socket.sentPayloads[1]).toEqual(socket.sentPayloads[0]);
});

test('retries after a malformed ack', async () => {
  const { app, socket } = await startWithFakeSocket();
  socket.queueOutcomes({ message: 'ok' });

  queueMessage(app, { text: 'Вопрос' });

  await app.waitForState(selectDeliveries, ['sent']);
  expect(socket.sentPayloads).toHaveLength(2);
});

test('reads the history instead of a malformed message:new', async () => {
  const { app, customer, socket } = await startWithFakeSocket();
  await server.createTestReply({ customer, text: 'Ответ' });

  socket.emitServerEvent('message:new', { text: 42 });

  await app.waitForState(selectTexts, ['Ответ']);
});

test('a message fails after 3 retries, and can be resent', async () => {
  const socket = createFakeSocket();
  const customer = await server.createTestCustomer();
  const app = await renderApp({
    server,
    customer,
    services: { socket },
    route: { name: 'Chat' },
  });
  socket.queueOutcomes(ERROR_ACK, ERROR_ACK, ERROR_ACK, ERROR_ACK);
  queueMessage(app, { text: 'Вопрос' });
  await app.waitForState(selectDeliveries, ['failed']);
  expect(await screen.findByText('Сервис недоступен')).toBeOnTheScreen();
  expect(socket.sentPayloads).toHaveLength(4);

  await pressButton('Повторить');

  expect(
    await screen.findByLabelText('Вы, 14:20, Отправлено'),
  ).toBeOnTheScreen();
});
