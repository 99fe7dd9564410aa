import { z } from 'zod';
import {
  createPageSchema,
  dateSchema,
  dateTimeSchema,
  kopecksSchema,
  pageQuerySchema,
  requiredStringSchema,
  serialIdParamsSchema,
  serialIdSchema,
} from './common.js';

export const MAX_QUERY_LENGTH = 500;
export const MAX_TOTAL_COUNT = 1000;
export const MAX_PRODUCT_IMAGE_COUNT = 10;
export const PRODUCT_SORTS = ['relevance', 'price', 'priceDesc', 'name'];

/** What a cart line, an order line or a chat message shows of a product. */
export const productSummarySchema = z.object({
  sku: z.string(),
  name: z.string(),
  form: z.string().nullable(),
  dosage: z.string().nullable(),
  packSize: z.string().nullable(),
  rx: z.boolean(),
  images: z.array(z.string()),
});

export const productSchema = productSummarySchema.extend({
  id: serialIdSchema,
  ean: z.array(z.string()),
  manufacturer: z.string().nullable(),
  activeIngredient: z.string().nullable(),
  categoryId: serialIdSchema.nullable(),
  pickupOnly: z.boolean(),
  description: z.string().nullable(),
  priceKopecks: kopecksSchema,
  promoPriceKopecks: kopecksSchema.nullable(),
  promoEndsAt: dateSchema.nullable(),
  finalPriceKopecks: kopecksSchema,
  availableQty: z.int().nullable(),
  inStockAnywhere: z.boolean(),
});

export const productPageSchema = createPageSchema(productSchema).extend({
  totalCount: z.int(),
  correctedQuery: z.string().nullable(),
  ignoredWords: z.array(z.string()),
});

export const categorySchema = z.object({
  id: serialIdSchema,
  name: z.string(),
  parentId: serialIdSchema.nullable(),
  productCount: z.int(),
});

export const productStockSchema = z.object({
  pharmacyId: serialIdSchema,
  productId: serialIdSchema,
  qty: z.int(),
  priceKopecks: kopecksSchema,
  finalPriceKopecks: kopecksSchema,
  updatedAt: dateTimeSchema,
});

export const productQuerySchema = z.object({
  pharmacyId: serialIdSchema.optional(),
});

export const barcodeQuerySchema = z.object({
  code: requiredStringSchema,
});

export const productListQuerySchema = pageQuerySchema.extend({
  query: z.string().trim().max(MAX_QUERY_LENGTH, 'tooLong').default(''),
  categoryId: serialIdSchema.optional(),
  promotionId: serialIdSchema.optional(),
  promoted: z.stringbool().optional(),
  inStock: z.stringbool().optional(),
  rx: z.stringbool().optional(),
  sort: z.enum(PRODUCT_SORTS).default('relevance'),
  // The last row's sort value and id.
  cursor: z
    .string()
    .regex(/^-?\d{1,15}_\d{1,10}$/, 'invalidCursor')
    .optional(),
});

export const productImageParamsSchema = serialIdParamsSchema.extend({
  fileName: z.string().regex(/^[\w.-]{1,100}$/, 'invalidId'),
});
