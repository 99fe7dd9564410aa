import { EventEmitter } from 'node:events';
import { signedIn } from '../../../src/redux/slices/sessionSlice';
import { createTestStore } from '../support/createTestStore';
import { createErrorResponse } from '../support/requestHandlers';

function createRejectingSocket(code) {
  const socket = new EventEmitter();

  return Object.assign(socket, {
    active: false,
    connect: jest.fn(() => socket.emit('connect_error', { data: { code } })),
    disconnect: jest.fn(),
  });
}

jest.useFakeTimers();

test.each(['UNAUTHORIZED', 'INTERNAL_ERROR'])(
  'reconnects with backoff while the server rejects the socket with %s',
  async code => {
    const socket = createRejectingSocket(code);
    const app = await createTestStore({
      apiUrl: 'https://api.example.com',
      services: { socket },
      handleRequest: () => createErrorResponse(500),
    });

    app.dispatch(signedIn({ id: '1', language: 'ru' }));
    await jest.advanceTimersByTimeAsync(29_000);

    // At once, and after 1, 3, 7 and 15 seconds.
    expect(socket.connect).toHaveBeenCalledTimes(5);
  },
);
