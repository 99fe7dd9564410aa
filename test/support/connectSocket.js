import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { waitUntil } from './waitUntil.js';

const ACK_TIMEOUT_MS = 60_000;

/** Connects as `account` until the test ends, and records every event that arrives. */
export async function connectSocket(testContext, { url }, account) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token: account.accessToken },
    forceNew: true,
    reconnection: false,
  });
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  testContext.after(() => socket.disconnect());

  await new Promise((resolve, reject) => {
    socket.once('connect', resolve);
    socket.once('connect_error', reject);
  });

  function listPayloads(eventName) {
    return events
      .filter(({ name }) => name === eventName)
      .map(({ payload }) => payload);
  }

  function emitSendEvent(...args) {
    return socket.timeout(ACK_TIMEOUT_MS).emitWithAck('message:send', ...args);
  }

  return {
    socket,
    listPayloads,
    emitSendEvent,
    sendMessage: fields =>
      emitSendEvent({
        clientId: randomUUID(),
        text: 'Здравствуйте',
        ...fields,
      }),

    async waitForPayloads(eventName, minCount = 1) {
      await waitUntil(() => listPayloads(eventName).length >= minCount);
      return listPayloads(eventName);
    },
  };
}
