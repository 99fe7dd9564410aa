import {
  MAX_ACTIVE_ORDER_COUNT,
  PICKUP_CODE_LENGTH,
} from '@calendula/domain/orderStatus.js';
import { isProfileComplete } from '@calendula/domain/schemas/users.js';
import { runInTransaction } from '../../platform/database.js';
import { ApiError } from '../../platform/errors.js';
import { assertAuthenticated } from '../../platform/guards.js';
import { generateDigits } from '../../platform/secrets.js';
import { quoteCart } from '../cart/quotes.js';
import { redeemCoupon } from '../coupons/queries.js';
import { lockCardOfUser } from '../loyalty/cardQueries.js';
import { spendBonuses } from '../loyalty/ledger.js';
import { reserveStock } from '../stock/reservations.js';
import { emitOrderStatus } from './notifications.js';
import { findOrder, getCheckoutState } from './readQueries.js';
import { insertOrder } from './writeQueries.js';

function assertCustomerCanOrder(customer) {
  if (!isProfileComplete(customer)) {
    throw new ApiError(
      422,
      'PROFILE_INCOMPLETE',
      'An order needs name, phone and personalDataConsent',
    );
  }
  if (customer.activeOrderCount >= MAX_ACTIVE_ORDER_COUNT) {
    throw new ApiError(
      422,
      'TOO_MANY_ACTIVE_ORDERS',
      `The user has ${customer.activeOrderCount} active orders`,
      {
        maxCount: MAX_ACTIVE_ORDER_COUNT,
      },
    );
  }
}

function createCartChangedError(quote) {
  return new ApiError(
    409,
    'CART_CHANGED',
    `Stock or total changed; totalKopecks is ${quote.totalKopecks}`,
    quote,
  );
}

function assertQuoteConfirmed(quote, expectedTotalKopecks) {
  const ruleError = quote.errors.find(
    error => error.code !== 'INSUFFICIENT_STOCK',
  );
  if (ruleError) {
    throw new ApiError(
      422,
      ruleError.code,
      `The cart breaks the rule ${ruleError.code}`,
      ruleError,
    );
  }
  if (quote.errors.length > 0 || quote.totalKopecks !== expectedTotalKopecks) {
    throw createCartChangedError(quote);
  }
}

async function createOrder(client, request) {
  const { cart, user, customer, idempotencyKey, now } = request;
  assertCustomerCanOrder(customer);

  const { quote, pharmacy, address } = await quoteCart(client, request);
  assertQuoteConfirmed(quote, cart.expectedTotalKopecks);

  const isPickup = cart.type === 'pickup';
  const orderId = await insertOrder(client, {
    userId: user.id,
    idempotencyKey,
    customer,
    type: cart.type,
    pharmacy,
    address,
    slotStart: isPickup ? null : new Date(cart.slotStart),
    pickupCode: isPickup ? generateDigits(PICKUP_CODE_LENGTH) : null,
    quote,
    now,
  });

  // Another customer may have taken the last packs since the quote.
  if (!(await reserveStock(client, quote))) {
    throw createCartChangedError((await quoteCart(client, request)).quote);
  }

  await spendBonuses(client, {
    cardId: user.cardId,
    amount: quote.bonusSpent,
    orderId,
    now,
  });
  if (quote.coupon) {
    await redeemCoupon(client, {
      code: quote.coupon.code,
      userId: user.id,
      orderId,
    });
  }
  return orderId;
}

/** Makes an order from a confirmed cart, or returns the order that `idempotencyKey` already made. */
export async function placeOrder(
  { pool, clock, realtime },
  { cart, user, idempotencyKey, language },
) {
  const { orderId, isNew } = await runInTransaction(pool, async client => {
    // The lock makes a concurrent retry wait, and then find the first request's order.
    assertAuthenticated(await lockCardOfUser(client, user.id));

    const { existingOrderId, ...customer } = await getCheckoutState(client, {
      userId: user.id,
      idempotencyKey,
    });
    if (existingOrderId) {
      return { orderId: existingOrderId, isNew: false };
    }

    const request = {
      cart,
      user,
      customer,
      idempotencyKey,
      language,
      now: clock.getNow(),
    };
    return { orderId: await createOrder(client, request), isNew: true };
  });

  const order = await findOrder(pool, orderId);
  if (isNew) {
    emitOrderStatus(realtime, { ...order, status: 'placed' }, 'customer');
  }
  return order;
}
