import { z } from 'zod';
import { ORDER_STATUSES, ORDER_TYPES } from '../orderStatus.js';
import { cartSchema } from './cart.js';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  kopecksSchema,
  pageQuerySchema,
  serialIdSchema,
} from './common.js';
import { productSummarySchema } from './products.js';
import { addressSchema } from './users.js';

const MAX_REASON_LENGTH = 300;

export const orderRequestSchema = cartSchema.extend({
  expectedTotalKopecks: kopecksSchema,
});

export const orderListQuerySchema = pageQuerySchema.extend({
  active: z.stringbool().optional(),
});

export const staffOrderListQuerySchema = orderListQuerySchema.extend({
  status: z.enum(ORDER_STATUSES).optional(),
  pharmacyId: serialIdSchema.optional(),
  /** An order number or a phone number. */
  query: createOptionalTextSchema(40),
  /** By default, active orders are a queue, oldest first; any other list is newest first. */
  sort: z.enum(['oldest', 'newest']).optional(),
});

export const pickupCodeSchema = z
  .string('invalidPickupCode')
  .trim()
  .regex(/^\d{4}$/, 'invalidPickupCode');
export const cancellationReasonSchema =
  createRequiredTextSchema(MAX_REASON_LENGTH);

export const statusChangeSchema = z.object({
  status: z.enum(ORDER_STATUSES),
  pickupCode: pickupCodeSchema.nullish(),
  reason: createOptionalTextSchema(MAX_REASON_LENGTH),
});

export const orderSchema = z.object({
  id: z.string(),
  number: z.string(),
  userId: z.string().nullable(),
  type: z.enum(ORDER_TYPES),
  status: z.enum(ORDER_STATUSES),
  /** The pickup pharmacy or the delivery hub. */
  pharmacyId: z.string(),
  pharmacyName: z.string(),
  pharmacyAddress: z.string(),
  addressId: z.string().nullable(),
  address: addressSchema.omit({ id: true }).nullable(),
  slotStart: z.string().nullable(),
  customerName: z.string().nullable(),
  customerPhone: z.string().nullable(),
  lines: z.array(
    productSummarySchema.extend({
      productId: z.string(),
      qty: z.int(),
      priceKopecks: z.int(),
      regularPriceKopecks: z.int(),
    }),
  ),
  couponCode: z.string().nullable(),
  subtotalKopecks: z.int(),
  savingsKopecks: z.int(),
  discountKopecks: z.int(),
  bonusSpent: z.int(),
  totalKopecks: z.int(),
  bonusAccrual: z.int(),
  /** Null for a delivery, and in every response to staff, who must ask the customer for it. */
  pickupCode: z.string().nullable(),
  readyUntil: z.string().nullable(),
  /** The reason that staff gave; null if the customer cancelled. */
  cancellationReason: z.string().nullable(),
  history: z.array(
    z.object({ status: z.enum(ORDER_STATUSES), createdAt: z.string() }),
  ),
  createdAt: z.string(),
});

/** The payload of the `order:status` socket event. */
export const orderStatusEventSchema = z.object({
  orderId: z.string(),
  number: z.string(),
  type: z.enum(ORDER_TYPES),
  status: z.enum(ORDER_STATUSES),
  actor: z.enum(['customer', 'staff', 'system']),
});
