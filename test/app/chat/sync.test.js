import { waitFor } from '@testing-library/react-native';
import {
  selectSentMessages,
  selectSyncError,
  selectUnreadCount,
} from '../../../src/redux/slices/chatSelectors';
import { markThreadRead } from '../../../src/redux/thunks/chatThunks';
import { selectTexts, startChatStore } from '../support/chatActions';
import { createFakeSocket } from '../support/createFakeSocket';
import { createErrorResponse, matchRequests } from '../support/requestHandlers';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

async function startWithReply() {
  const { app, customer } = await startChatStore(server);
  await server.createTestReply({ customer, text: 'Добрый день' });
  await app.waitForState(selectUnreadCount, 1);

  return { app, customer };
}

test('replies sent at one instant during a disconnection all appear, once and in order', async () => {
  const { app, customer } = await startWithReply();
  app.goOffline();
  const replies = await server.createTestReplies({ customer, count: 60 });

  app.goOnline();

  await app.waitForState(selectUnreadCount, 61);
  expect(app.select(selectTexts)).toEqual([
    'Добрый день',
    ...replies.map(reply => reply.text),
  ]);
});

test('fetches the messages missing before a pushed one', async () => {
  const socket = createFakeSocket();
  const { app, customer } = await startChatStore(server, {
    services: { socket },
  });
  const [first, , third] = await server.createTestReplies({
    customer,
    count: 3,
  });

  socket.pushMessage(first);
  socket.pushMessage(third);

  await app.waitForState(selectTexts, ['Ответ 1', 'Ответ 2', 'Ответ 3']);
});

test('syncs on return to the foreground', async () => {
  const { app, customer } = await startChatStore(server, {
    services: { socket: createFakeSocket() },
  });
  app.services.appState.setActive(false);
  await server.createTestReply({ customer, text: 'Ответ' });

  app.services.appState.setActive(true);

  await app.waitForState(selectTexts, ['Ответ']);
});

test('retries a sync that fails with a server error', async () => {
  const { app, customer } = await startChatStore(server);
  app.goOffline();
  await server.createTestReply({ customer, text: 'Ответ' });
  app.interceptRequests(
    matchRequests('GET /chat/messages', () => createErrorResponse(503)),
  );
  app.goOnline();
  await app.waitForState(state => selectSyncError(state)?.status, 503);

  app.interceptRequests();

  await app.waitForState(selectTexts, ['Ответ']);
});

test('stores only the latest 100 messages', async () => {
  const { app, customer } = await startChatStore(server);
  await server.createTestReplies({ customer, count: 103 });
  await app.waitForState(selectUnreadCount, 103);
  app.goOffline();

  const restartedApp = await app.restart();

  const messages = restartedApp.select(selectSentMessages);
  expect([messages.length, messages[0].text]).toEqual([100, 'Ответ 4']);
});

test('reading on another device clears the unread count', async () => {
  const { app, customer } = await startWithReply();

  await customer.api.post('/chat/read', { readSequence: 1 });

  await app.waitForState(selectUnreadCount, 0);
});

test('reports a thread read offline after reconnecting', async () => {
  const { app, customer } = await startWithReply();
  app.goOffline();
  await app.dispatch(markThreadRead());

  app.goOnline();

  await waitFor(async () =>
    expect((await customer.api.get('/chat/messages')).body.readSequence).toBe(
      1,
    ),
  );
});
