import { z } from 'zod';
import { enteredCouponCodeSchema } from './cart.js';
import {
  createRequiredTextSchema,
  dateSchema,
  pageQuerySchema,
  priceSchema,
} from './common.js';
import { cardBarcodeSchema } from './loyalty.js';

const discountTypeSchema = z.enum(['percent', 'fixed'], 'required');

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
    code: enteredCouponCodeSchema.pipe(
      createRequiredTextSchema(40).regex(
        /^[A-ZА-ЯЁ\d_-]*$/,
        'invalidCouponCode',
      ),
    ),
    title: createRequiredTextSchema(100),
    discountType: discountTypeSchema,
    value: priceSchema.min(1, 'invalidAmount'),
    minTotalKopecks: priceSchema.nullish().transform(kopecks => kopecks ?? 0),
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

export const couponParamsSchema = z.object({ code: enteredCouponCodeSchema });

export const couponListQuerySchema = pageQuerySchema.extend({
  query: enteredCouponCodeSchema.default(''),
});
