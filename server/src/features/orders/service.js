import { runInTransaction } from '../../platform/database.js';
import { assertFound } from '../../platform/errors.js';
import { createPage } from '../../platform/paging.js';
import { emitOrderStatus } from './notifications.js';
import { findOrder, listOrders } from './readQueries.js';
import { applyTransition } from './transitions.js';
import { lockOrder } from './writeQueries.js';

/** An order for which `isVisible(order)` is false is a 404, like one that does not exist. */
export async function getOrder(client, { orderId, isVisible }) {
  const order = await findOrder(client, orderId);

  return assertFound(
    order && isVisible(order) ? order : null,
    'ORDER_NOT_FOUND',
  );
}

export async function getOrderPage(client, query) {
  return createPage(
    await listOrders(client, query),
    query.limit,
    order => order.number,
  );
}

/** `change` is `{status, actor, staffId, pickupCode, reason}`. */
export async function changeOrderStatus(
  { pool, clock, realtime },
  { orderId, isVisible, change },
) {
  const changedOrder = await runInTransaction(pool, async client => {
    await lockOrder(client, orderId);
    const order = await getOrder(client, { orderId, isVisible });

    return applyTransition(client, order, { ...change, now: clock.getNow() });
  });

  emitOrderStatus(realtime, changedOrder, change.actor);
  return changedOrder;
}
