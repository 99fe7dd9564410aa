import { z } from 'zod';
import { LOYALTY_TIERS } from '../bonuses.js';
import { bonusSpendSchema } from './cart.js';
import {
  clientIdSchema,
  createRequiredTextSchema,
  dateSchema,
  priceSchema,
} from './common.js';

const MAX_ADJUSTMENT_AMOUNT = 10_000_000;

export const cardBarcodeSchema = z
  .string('invalidCardBarcode')
  .regex(/^\d{13}$/, 'invalidCardBarcode');

export const cardParamsSchema = z.object({ barcode: cardBarcodeSchema });

export const loyaltyCardSchema = z.object({
  id: z.string(),
  barcode: cardBarcodeSchema,
  balance: z.int(),
  tier: z.enum(LOYALTY_TIERS.map(({ tier }) => tier)),
  discountPercent: z.int(),
  paidTotalKopecks: z.int(),
  expiringBonuses: z.array(
    z.object({ amount: z.int(), expiresAt: z.string() }),
  ),
});

export const bonusTransactionSchema = z.object({
  id: z.string(),
  amount: z.int(),
  type: z.enum(['accrual', 'payment', 'refund', 'expiry', 'adjustment']),
  reason: z.string(),
  orderId: z.string().nullable(),
  orderNumber: z.string().nullable(),
  /** Set for a point-of-sale purchase. */
  pharmacyAddress: z.string().nullable(),
  expiresAt: z.string().nullable(),
  createdAt: z.string(),
});

export const purchaseInputSchema = z.object({
  pharmacyCode: createRequiredTextSchema(128),
  receiptId: createRequiredTextSchema(128),
  subtotalKopecks: priceSchema,
  bonusSpent: bonusSpendSchema.nullish().transform(amount => amount ?? 0),
});

export const adjustmentInputSchema = z.object({
  amount: z
    .int('invalidAmount')
    .refine(
      amount => amount !== 0 && Math.abs(amount) <= MAX_ADJUSTMENT_AMOUNT,
      'invalidAmount',
    ),
  reason: createRequiredTextSchema(200),
  expiresAt: dateSchema.nullish(),
});

export const adjustmentHeadersSchema = z.object({
  'idempotency-key': clientIdSchema.optional(),
});
