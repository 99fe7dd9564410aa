import { runInTransaction } from '../../platform/database.js';
import { drainQueue } from '../../platform/jobs.js';
import { emitOrderStatus } from './notifications.js';
import { findOrder } from './readQueries.js';
import { applyTransition } from './transitions.js';
import { claimOverdueOrder } from './writeQueries.js';

async function expireNextOrder({ pool, clock, realtime }) {
  const now = clock.getNow();

  const expiredOrder = await runInTransaction(pool, async client => {
    const claimed = await claimOverdueOrder(client, now);
    if (!claimed) {
      return null;
    }

    const order = await findOrder(client, claimed.id);
    return applyTransition(client, order, {
      status: 'expired',
      actor: 'system',
      now,
    });
  });

  if (expiredOrder) {
    emitOrderStatus(realtime, expiredOrder, 'system');
  }
  return expiredOrder;
}

export const orderExpiryJob = {
  name: 'orderExpiry',
  intervalMs: 10_000,
  run: (context, signal) => drainQueue(signal, () => expireNextOrder(context)),
};
