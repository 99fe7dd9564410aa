import { createAction } from '@reduxjs/toolkit';

/** Dispatched once, after the stored state and the session are restored. */
export const appStarted = createAction('app/started');
export const appForegrounded = createAction('app/foregrounded');
/** Dispatched on the first connection and on every reconnection. */
export const socketConnected = createAction('socket/connected');
