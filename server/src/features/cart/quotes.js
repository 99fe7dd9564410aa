import { findLineError } from '@calendula/domain/cartLines.js';
import { findCouponError } from '@calendula/domain/coupons.js';
import { findDeliveryMinimumError } from '@calendula/domain/delivery.js';
import {
  calculateOrderTotals,
  calculateSavings,
  calculateSubtotal,
} from '@calendula/domain/orderTotals.js';
import { ApiError } from '../../platform/errors.js';
import { translateError } from '../../platform/translation.js';
import { findCoupon } from '../coupons/queries.js';
import { getBonusBalance } from '../loyalty/ledgerQueries.js';
import { resolveFulfilment } from './fulfilment.js';
import { listPricedLines } from './queries.js';

async function priceLines(client, request) {
  const lines = await listPricedLines(client, request);

  if (lines.length < request.lines.length) {
    const { productId } = request.lines.find(
      (line, index) => line.productId !== lines[index]?.productId,
    );
    throw new ApiError(
      404,
      'PRODUCT_NOT_FOUND',
      `No product has id ${productId}`,
      { productId },
    );
  }
  return lines;
}

async function resolveCoupon(client, { code, user, subtotalKopecks, now }) {
  if (!code) {
    return { coupon: null, couponError: null };
  }

  const coupon = await findCoupon(client, { code, userId: user?.id });
  const couponError = findCouponError({ coupon, subtotalKopecks, now });
  return { coupon: couponError ? null : coupon, couponError };
}

/**
 * Prices a cart for `user`, who is null for a guest. Returns the `quote`, with the
 * `pharmacy` and `address` that an order made from it would use.
 */
export async function quoteCart(client, { cart, user, language, now }) {
  const {
    pharmacy,
    address,
    deliverySlots,
    errors: fulfilmentErrors,
  } = await resolveFulfilment(client, { cart, user, now });
  const pharmacyId = pharmacy?.id ?? null;

  const lines = await priceLines(client, {
    lines: cart.lines,
    pharmacyId,
    user,
    now,
  });
  const subtotalKopecks = calculateSubtotal(lines);
  const { coupon, couponError } = await resolveCoupon(client, {
    code: cart.couponCode,
    user,
    subtotalKopecks,
    now,
  });
  const balance = user
    ? await getBonusBalance(client, { cardId: user.cardId, now })
    : 0;

  const errors = [
    ...lines.map(line => findLineError(line, { type: cart.type, pharmacyId })),
    cart.type === 'delivery' && findDeliveryMinimumError(subtotalKopecks),
    ...fulfilmentErrors,
    couponError,
  ]
    .filter(Boolean)
    .map(error => ({
      productId: null,
      ...error,
      message: translateError(language, { code: error.code, details: error }),
    }));

  const quote = {
    pharmacyId,
    lines,
    coupon,
    ...calculateOrderTotals({
      subtotalKopecks,
      coupon,
      balance,
      requestedBonusSpend: cart.bonusSpent ?? 0,
    }),
    savingsKopecks: calculateSavings(lines),
    bonusBalance: balance,
    deliverySlots,
    errors,
  };
  return { quote, pharmacy, address };
}
