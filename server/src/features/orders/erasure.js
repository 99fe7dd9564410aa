import { queryRow, queryRows } from '../../platform/database.js';
import { transitionClaimedOrder } from './service.js';

function claimActiveOrder(client, userId) {
  return queryRow(
    client,
    'SELECT id FROM orders WHERE user_id = $1 AND active LIMIT 1 FOR NO KEY UPDATE',
    [userId],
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

export async function hasActiveOrders(client, userId) {
  return Boolean(
    await queryRow(
      client,
      'SELECT id FROM orders WHERE user_id = $1 AND active LIMIT 1',
      [userId],
    ),
  );
}

/** A coupon's code and a cancellation reason are free text that may name the customer. */
export async function anonymizeOrders(client, userId) {
  await queryRows(
    client,
    `UPDATE orders
     SET user_id = NULL, idempotency_key = NULL, customer_name = NULL, customer_phone = NULL,
         address_id = NULL, address = NULL, pickup_code = NULL, coupon_code = NULL,
         cancellation_reason = NULL
     WHERE user_id = $1`,
    [userId],
  );
}
