import { runInTransaction } from '../../platform/database.js';
import { assertFound } from '../../platform/errors.js';
import { createPage } from '../../platform/paging.js';
import { emitOrderStatus } from './notifications.js';
import { findOrder, listOrders } from './readQueries.js';
import { applyTransition } from './transitions.js';
import { claimActiveOrder, lockOrder } from './writeQueries.js';

/** An order for which `isVisible(order)` is false is a 404, like one that does not exist. */
function assertVisible(order, isVisible) {
  return assertFound(
    order && isVisible(order) ? order : null,
    'ORDER_NOT_FOUND',
  );
}

export async function getOrder(client, { orderId, isVisible }) {
  return assertVisible(await findOrder(client, orderId), isVisible);
}

export async function getOrderPage(client, query) {
  return createPage(
    await listOrders(client, query),
    query.limit,
    order => order.number,
  );
}

/**
 * In one transaction, applies `change` (`{status, actor, staffId, pickupCode, reason}`) to the
 * order that `claimOrder(client)` locks. Returns the changed order, or null if none was claimed.
 */
export async function transitionClaimedOrder(
  { pool, clock, realtime },
  claimOrder,
  change,
) {
  const changedOrder = await runInTransaction(pool, async client => {
    const claimed = await claimOrder(client);
    if (!claimed) {
      return null;
    }

    const order = await findOrder(client, claimed.id);
    return applyTransition(client, order, { ...change, now: clock.getNow() });
  });

  if (changedOrder) {
    emitOrderStatus(realtime, changedOrder, change.actor);
  }
  return changedOrder;
}

export function changeOrderStatus(context, { orderId, isVisible, change }) {
  return transitionClaimedOrder(
    context,
    async client => assertVisible(await lockOrder(client, orderId), isVisible),
    change,
  );
}

export async function cancelActiveOrders(context, { userId, reason }) {
  let cancelledOrder;
  do {
    cancelledOrder = await transitionClaimedOrder(
      context,
      client => claimActiveOrder(client, userId),
      {
        status: 'cancelled',
        actor: 'system',
        reason,
      },
    );
  } while (cancelledOrder);
}
