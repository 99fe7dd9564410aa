import { z } from 'zod';
import {
  createBoundedArraySchema,
  createRequiredTextSchema,
  priceSchema,
} from './common.js';

export const MAX_STOCK_QTY = 10_000_000;
/** The longest sku or pharmacy code. */
export const MAX_CODE_LENGTH = 100;

const MAX_STOCK_UPDATE_ITEM_COUNT = 10_000;

const stockItemSchema = z.object({
  pharmacyCode: createRequiredTextSchema(MAX_CODE_LENGTH),
  sku: createRequiredTextSchema(MAX_CODE_LENGTH),
  qty: z.int().min(0).max(MAX_STOCK_QTY),
  priceKopecks: priceSchema.min(1, 'invalidAmount'),
});

export const stockUpdateSchema = z.object({
  items: createBoundedArraySchema(stockItemSchema, MAX_STOCK_UPDATE_ITEM_COUNT),
});
