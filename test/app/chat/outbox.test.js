import { MS_PER_DAY } from '@calendula/domain/moscowTime.js';
import { waitFor } from '@testing-library/react-native';
import {
  selectDraft,
  selectOutbox,
  selectSentMessages,
} from '../../../src/redux/slices/chatSelectors';
import { draftChanged } from '../../../src/redux/slices/chatSlice';
import { selectIsOffline } from '../../../src/redux/slices/networkSlice';
import { submitDraft } from '../../../src/redux/thunks/chatThunks';
import { signOut } from '../../../src/redux/thunks/sessionThunks';
import {
  listServerTexts,
  queueMessage,
  selectDeliveries,
  selectTexts,
  startChatStore,
} from '../support/chatActions';
import { matchRequests, hangRequest } from '../support/requestHandlers';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

const UPLOAD_REQUEST = 'POST /chat/attachments';

function pickImage(app) {
  return app.services.imagePicker.pickImage('gallery');
}

test('after a lost ack the message is sent again, stored once and shown once', async () => {
  const { app, customer } = await startChatStore(server);
  const { socket } = app.services;
  const handleOutgoingEvent = jest.fn();
  socket.onAnyOutgoing(handleOutgoingEvent);
  // Until the next connection nothing arrives, and history cannot confirm the message either.
  socket.io.engine.off('data');
  app.interceptRequests(matchRequests('GET /chat/messages', hangRequest));
  queueMessage(app, { text: 'Вопрос' });
  await waitFor(async () =>
    expect(await listServerTexts(customer)).toHaveLength(1),
  );

  app.goOffline();
  app.goOnline();

  await app.waitForState(selectDeliveries, ['sent']);
  expect(handleOutgoingEvent).toHaveBeenCalledTimes(2);
  expect(await listServerTexts(customer)).toEqual(['Вопрос']);
});

test('the queue survives a restart with its photo, and is flushed in order', async () => {
  const { app, customer } = await startChatStore(server);
  app.goOffline();
  queueMessage(app, { text: 'Рецепт', image: await pickImage(app) });
  queueMessage(app, { text: 'Есть в наличии?' });

  const restartedApp = await app.restart();
  restartedApp.goOnline();

  await restartedApp.waitForState(selectDeliveries, ['sent', 'sent']);
  expect(await listServerTexts(customer)).toEqual([
    'Рецепт',
    'Есть в наличии?',
  ]);
  expect(restartedApp.select(selectSentMessages)[0].attachmentSize).toEqual({
    width: 64,
    height: 48,
  });
  expect(app.services.imagePicker.getStoredImageNames()).toEqual([]);
});

test('flushes a queue of 100 messages in order', async () => {
  const { app, customer } = await startChatStore(server);
  const texts = Array.from({ length: 100 }, (_, index) => `Вопрос ${index}`);
  app.goOffline();
  texts.forEach(text => queueMessage(app, { text }));

  app.goOnline();

  await app.waitForState(state => selectOutbox(state).length, 0);
  expect(await listServerTexts(customer)).toEqual(texts);
});

test('a connection lost during an upload uses up no retry', async () => {
  const { app } = await startChatStore(server);
  const retryCounts = [];
  app.interceptRequests(
    matchRequests(UPLOAD_REQUEST, (_request, forward) => {
      retryCounts.push(app.select(selectOutbox)[0].retryCount);
      app.services.network.setConnected(retryCounts.length > 1);
      return forward();
    }),
  );
  queueMessage(app, { image: await pickImage(app) });
  await app.waitForState(selectIsOffline, true);

  app.goOnline();

  await app.waitForState(selectDeliveries, ['sent']);
  expect(retryCounts).toEqual([0, 0]);
});

test('sends after a refresh when the token expires on an open socket', async () => {
  const { app } = await startChatStore(server);
  await server.clock.advanceBy(MS_PER_DAY);

  queueMessage(app, { text: 'Вопрос' });

  await app.waitForState(selectDeliveries, ['sent']);
  expect(app.requests).toContain('POST /auth/refresh');
});

test('a rejected photo fails at once with the reason, and does not block the queue', async () => {
  const { app } = await startChatStore(server);
  app.services.imagePicker.setNextImage({
    uri: 'data:image/png;base64,dGV4dA==',
    type: 'image/png',
    width: 1,
    height: 1,
  });

  queueMessage(app, { image: await pickImage(app) });
  queueMessage(app, { text: 'Вопрос' });

  await app.waitForState(selectDeliveries, ['sent', 'failed']);
  expect(app.select(selectOutbox)[0]).toMatchObject({
    retryCount: 0,
    errorMessage: expect.stringContaining('JPEG'),
  });
});

test('uploads a photo again if the server has purged the first upload', async () => {
  const { app, customer } = await startChatStore(server);
  app.interceptRequests(
    matchRequests(UPLOAD_REQUEST, async (_request, forward) => {
      const response = await forward();
      await server.queryRows(
        'DELETE FROM chat_attachments WHERE user_id = $1',
        [customer.id],
      );
      app.interceptRequests();
      return response;
    }),
  );

  queueMessage(app, { image: await pickImage(app) });

  await app.waitForState(selectDeliveries, ['sent']);
  expect(
    app.requests.filter(request => request === UPLOAD_REQUEST),
  ).toHaveLength(2);
});

test('a double tap queues one message', async () => {
  const { app } = await startChatStore(server);

  queueMessage(app, { text: 'Вопрос' });
  app.dispatch(submitDraft());

  expect(app.select(selectTexts)).toEqual(['Вопрос']);
});

test('the draft survives a restart', async () => {
  const { app } = await startChatStore(server);
  app.dispatch(
    draftChanged({ text: 'Подскажите', image: await pickImage(app) }),
  );

  const restartedApp = await app.restart();

  expect(restartedApp.select(selectDraft)).toMatchObject({
    text: 'Подскажите',
    image: { name: 'photo-1.png' },
  });
  expect(app.services.imagePicker.getStoredImageNames()).toEqual([
    'photo-1.png',
  ]);
});

test("replacing the draft's photo deletes the previous file", async () => {
  const { app } = await startChatStore(server);
  app.dispatch(draftChanged({ image: await pickImage(app) }));

  app.dispatch(draftChanged({ image: await pickImage(app) }));

  expect(app.services.imagePicker.getStoredImageNames()).toEqual([
    'photo-2.png',
  ]);
});

test('a queued message is not sent as the next account', async () => {
  const { app } = await startChatStore(server);
  const nextCustomer = await server.createTestCustomer();
  app.goOffline();
  queueMessage(app, { text: 'Личное' });
  await app.dispatch(signOut());
  app.goOnline();

  await app.signIn(nextCustomer);
  queueMessage(app, { text: 'Своё' });

  await app.waitForState(selectDeliveries, ['sent']);
  expect(await listServerTexts(nextCustomer)).toEqual(['Своё']);
});
