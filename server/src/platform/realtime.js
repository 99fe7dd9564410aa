import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { createAdapterPool } from './createAdapterPool.js';
import { queryRows } from './database.js';

const MAX_EVENT_BYTES = 100_000;
const STAFF_SIGNAL_DELAY_MS = 200;

const ALL_STAFF_ROOM = 'staff';
const CHAIN_STAFF_ROOM = 'staff:chain';
const getPharmacyStaffRoom = pharmacyId => `staff:pharmacy:${pharmacyId}`;
const getUserRoom = userId => `user:${userId}`;
const getSessionRoom = sessionId => `session:${sessionId}`;

export function listSocketRooms({ user, staff }) {
  const userRooms = user
    ? [getUserRoom(user.id), getSessionRoom(user.sessionId)]
    : [];
  if (!staff || staff.role === 'pos') {
    return userRooms;
  }

  const scopeRoom = staff.isChainWide
    ? CHAIN_STAFF_ROOM
    : getPharmacyStaffRoom(staff.pharmacyId);
  return [...userRooms, ALL_STAFF_ROOM, scopeRoom];
}

/** The adapter keeps an event that is too large for NOTIFY, such as a long message, for up to a minute. */
export async function deleteStoredEventsOfUser(client, userId) {
  await queryRows(
    client,
    'DELETE FROM socket_io_attachments WHERE position($1::bytea IN payload) > 0',
    [Buffer.from(getUserRoom(userId))],
  );
}

/** Events reach the sockets of every server process. Emit them after the commit. */
export function createRealtime({ pool, logger }) {
  const adapterPool = createAdapterPool({ pool, logger });
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_EVENT_BYTES,
    adapter: createAdapter(adapterPool, {
      errorHandler: error =>
        logger.warn({ error }, 'socket adapter query failed'),
    }),
  });
  const pendingRoomsBySignal = new Map();
  let signalTimer = null;

  function flushSignals() {
    pendingRoomsBySignal.forEach((rooms, signal) =>
      io.to([...rooms]).emit(signal),
    );
    pendingRoomsBySignal.clear();
    clearTimeout(signalTimer);
    signalTimer = null;
  }

  return {
    io,

    emitToUser(userId, event, payload) {
      io.to(getUserRoom(userId)).emit(event, payload);
    },

    /**
     * Tells the staff of `pharmacyId`, or all staff, to read again. A signal has no payload, so a
     * socket whose role was revoked receives no data. Signals close in time are merged.
     */
    signalStaff(signal, pharmacyId) {
      const rooms = pharmacyId
        ? [CHAIN_STAFF_ROOM, getPharmacyStaffRoom(pharmacyId)]
        : [ALL_STAFF_ROOM];
      const pendingRooms = pendingRoomsBySignal.get(signal) ?? new Set();

      rooms.forEach(room => pendingRooms.add(room));
      pendingRoomsBySignal.set(signal, pendingRooms);
      signalTimer ??= setTimeout(flushSignals, STAFF_SIGNAL_DELAY_MS);
    },

    disconnectSession(sessionId) {
      io.in(getSessionRoom(sessionId)).disconnectSockets(true);
    },

    disconnectUser(userId) {
      io.in(getUserRoom(userId)).disconnectSockets(true);
    },

    /** Closes the sockets and the HTTP server, which first finishes its requests. */
    async close() {
      await io.close();
      flushSignals();
      await adapterPool.close();
    },
  };
}
