import { z } from 'zod';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  dateSchema,
  priceSchema,
  serialIdSchema,
} from './common.js';
import { cardBarcodeSchema } from './loyalty.js';

const MAX_PROMOTION_PRODUCT_COUNT = 1000;
const BANNER_PATH_PATTERN = /^\/media\/promotions\/[\da-f]{32}-full\.webp$/;

export const promotionSchema = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string().nullable(),
  image: z.string().nullable(),
  startsAt: z.string(),
  endsAt: z.string(),
  personal: z.boolean(),
  productIds: z.array(z.string()),
  /** The largest reduction of a catalog price, rounded down. */
  maxDiscountPercent: z.int(),
});

const promotionProductSchema = z
  .object({
    productId: serialIdSchema.nullish(),
    sku: createOptionalTextSchema(128),
    promoPriceKopecks: priceSchema.min(1, 'invalidAmount'),
  })
  .refine(({ productId, sku }) => productId || sku, {
    path: ['productId'],
    error: 'productRequired',
  });

export const promotionInputSchema = z
  .object({
    title: createRequiredTextSchema(100),
    description: createOptionalTextSchema(1000),
    image: z
      .string('invalidImage')
      .regex(BANNER_PATH_PATTERN, 'invalidImage')
      .nullish(),
    startsAt: dateSchema,
    endsAt: dateSchema,
    cardBarcode: cardBarcodeSchema.nullish(),
    products: z
      .array(promotionProductSchema, 'productRequired')
      .min(1, 'productRequired')
      .max(MAX_PROMOTION_PRODUCT_COUNT, 'tooManyPromotionProducts'),
  })
  .refine(({ startsAt, endsAt }) => startsAt <= endsAt, {
    path: ['endsAt'],
    error: 'endBeforeStart',
  });
