import { z } from 'zod';
import {
  MAX_CART_LINE_COUNT,
  MAX_LINE_QTY,
  mergeCartLines,
} from '../cartLines.js';
import { normalizeCouponCode } from '../coupons.js';
import { ORDER_TYPES } from '../orderStatus.js';
import {
  createBoundedArraySchema,
  createTextSchema,
  dateTimeSchema,
  serialIdSchema,
  uuidSchema,
} from './common.js';
import { productSummarySchema } from './products.js';

export const qtySchema = z
  .int('invalidQty')
  .min(1, 'invalidQty')
  .max(MAX_LINE_QTY, 'invalidQty');

const cartLineSchema = z.object({ productId: serialIdSchema, qty: qtySchema });

// Merged lines are validated again: two valid quantities may add up past the limit.
const cartLinesSchema = createBoundedArraySchema(
  cartLineSchema,
  MAX_CART_LINE_COUNT,
  'tooManyLines',
)
  .transform(mergeCartLines)
  .pipe(z.array(cartLineSchema).min(1, 'emptyCart'));

export const enteredCouponCodeSchema =
  createTextSchema(40).transform(normalizeCouponCode);
export const bonusSpendSchema = z.int('invalidAmount').min(0, 'invalidAmount');

export const cartSchema = z.object({
  type: z.enum(ORDER_TYPES),
  pharmacyId: serialIdSchema.nullish(),
  addressId: uuidSchema.nullish(),
  slotStart: dateTimeSchema.nullish(),
  lines: cartLinesSchema,
  couponCode: enteredCouponCodeSchema.nullish(),
  bonusSpent: bonusSpendSchema.nullish(),
});

export const cartCoverageRequestSchema = z.object({ lines: cartLinesSchema });

const stockedLineSchema = z.object({
  productId: z.string(),
  qty: z.int(),
  availableQty: z.int(),
});

export const quoteSchema = z.object({
  /** The pickup pharmacy or the delivery hub whose stock and prices were used. */
  pharmacyId: z.string().nullable(),
  lines: z.array(
    stockedLineSchema.extend({
      ...productSummarySchema.shape,
      priceKopecks: z.int(),
      regularPriceKopecks: z.int(),
      pickupOnly: z.boolean(),
      active: z.boolean(),
    }),
  ),
  /** The applied coupon; null if the cart has none or `errors` rejects it. */
  coupon: z.object({ code: z.string(), title: z.string() }).nullable(),
  subtotalKopecks: z.int(),
  savingsKopecks: z.int(),
  discountKopecks: z.int(),
  bonusBalance: z.int(),
  maxBonusSpend: z.int(),
  bonusSpent: z.int(),
  totalKopecks: z.int(),
  bonusAccrual: z.int(),
  deliverySlots: z.array(z.object({ start: z.string(), end: z.string() })),
  errors: z.array(
    z.object({
      code: z.string(),
      message: z.string(),
      productId: z.string().nullable(),
    }),
  ),
});

/** How much of a cart one pharmacy has. `totalKopecks` prices the packs that it has. */
export const cartCoverageSchema = z.object({
  pharmacyId: z.string(),
  lineCount: z.int(),
  coveredLineCount: z.int(),
  missingLines: z.array(stockedLineSchema),
  totalKopecks: z.int(),
});
