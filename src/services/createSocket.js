import { io } from 'socket.io-client';

/** Socket.IO reads a URL's path as a namespace, so only the origin of `apiUrl` is used. */
export function createSocket(apiUrl, transport = 'websocket') {
  return io(new URL(apiUrl).origin, {
    transports: [transport],
    autoConnect: false,
    forceNew: true,
  });
}
