import { z } from 'zod';
import { normalizeCouponCode } from '../coupons.js';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  pageQuerySchema,
  priceSchema,
} from './common.js';
import { cardBarcodeSchema } from './loyalty.js';

const discountTypeSchema = z.enum(['percent', 'fixed'], 'required');

/** A code as somebody typed it; it need not exist. */
const couponCodeSchema = createTextSchema(40).transform(normalizeCouponCode);

export const couponSchema = z.object({
  code: z.string(),
  title: z.string(),
  discountType: discountTypeSchema,
  value: z.int(),
  minTotalKopecks: z.int(),
  validUntil: z.string(),
  personal: z.boolean(),
  used: z.boolean(),
});

export const couponInputSchema = z
  .object({
    code: couponCodeSchema.pipe(
      createRequiredTextSchema(40).regex(
        /^[A-ZА-ЯЁ\d_-]*$/,
        'invalidCouponCode',
      ),
    ),
    title: createRequiredTextSchema(100),
    discountType: discountTypeSchema,
    value: priceSchema.min(1, 'invalidAmount'),
    minTotalKopecks: priceSchema.default(0),
    validUntil: dateSchema,
    cardBarcode: cardBarcodeSchema.nullish(),
    listed: z.boolean().default(true),
  })
  .refine(
    ({ discountType, value }) => discountType === 'fixed' || value <= 100,
    {
      path: ['value'],
      error: 'invalidPercent',
    },
  );

export const couponParamsSchema = z.object({ code: couponCodeSchema });

export const couponListQuerySchema = pageQuerySchema.extend({
  query: couponCodeSchema.default(''),
});
