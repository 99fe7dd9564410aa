import { z } from 'zod';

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
