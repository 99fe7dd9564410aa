import { createServer } from 'node:http';
import { Server } from 'socket.io';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';

let socketServer;
let services;

function waitForEvent(emitter, eventName) {
  return new Promise(resolve => emitter.once(eventName, resolve));
}

beforeEach(async () => {
  const httpServer = createServer((request, response) => response.end()).listen(
    0,
    '127.0.0.1',
  );
  socketServer = new Server(httpServer);
  await waitForEvent(httpServer.unref(), 'listening');

  services = createFakeServices({
    apiUrl: `http://127.0.0.1:${httpServer.address().port}/api`,
  });
});

afterEach(async () => {
  services.socket.disconnect();
  await socketServer.close();
});

test('rejects a request while disconnected', async () => {
  services.network.setConnected(false);

  await expect(services.fetch(services.config.apiUrl)).rejects.toThrow(
    'Network request failed',
  );
});

test('completes a request while only the reported status is offline', async () => {
  services.network.reportStatus(false);

  expect((await services.fetch(services.config.apiUrl)).status).toBe(200);
});

test('closes the socket on the server when the network is lost', async () => {
  await waitForEvent(services.socket.connect(), 'connect');
  const [serverSocket] = await socketServer.fetchSockets();

  services.network.setConnected(false);

  expect(await waitForEvent(serverSocket, 'disconnect')).toBe(
    'transport close',
  );
});

test('reconnects the socket only after the network returns', async () => {
  await waitForEvent(services.socket.connect(), 'connect');

  services.network.setConnected(false);
  await waitForEvent(services.socket, 'connect_error');
  services.network.setConnected(true);
  await waitForEvent(services.socket, 'connect');

  expect(await socketServer.fetchSockets()).toHaveLength(1);
});
