import { drainQueue } from '../../platform/jobs.js';
import { transitionClaimedOrder } from './service.js';
import { claimOverdueOrder } from './writeQueries.js';

function expireNextOrder(context) {
  return transitionClaimedOrder(
    context,
    client => claimOverdueOrder(client, context.clock.getNow()),
    {
      status: 'expired',
      actor: 'system',
    },
  );
}

export const orderExpiryJob = {
  name: 'orderExpiry',
  intervalMs: 10_000,
  run: (context, signal) => drainQueue(signal, () => expireNextOrder(context)),
};
