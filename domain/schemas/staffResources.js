import { z } from 'zod';
import { chatMessageSchema } from './chat.js';
import { createPageSchema } from './common.js';
import { couponSchema } from './coupons.js';
import { pharmacySchema } from './pharmacies.js';
import { productSummarySchema } from './products.js';
import { promotionSchema } from './promotions.js';

export const staffCouponSchema = couponSchema.omit({ used: true }).extend({
  cardBarcode: z.string().nullable(),
  listed: z.boolean(),
  redemptionCount: z.int(),
});

export const staffPromotionSummarySchema = promotionSchema
  .omit({ productIds: true, maxDiscountPercent: true })
  .extend({ cardBarcode: z.string().nullable(), productCount: z.int() });

export const staffPromotionSchema = staffPromotionSummarySchema.extend({
  products: z.array(
    productSummarySchema
      .pick({ sku: true, name: true, dosage: true, packSize: true })
      .extend({
        productId: z.string(),
        priceKopecks: z.int(),
        promoPriceKopecks: z.int(),
      }),
  ),
});

export const uploadedBannerSchema = z.object({ image: z.string() });

export const staffSpecialHoursSchema =
  pharmacySchema.shape.specialHours.element.extend({
    id: z.string(),
    pharmacyId: z.string().nullable(),
  });

export const staffConversationSchema = z.object({
  id: z.string(),
  customerName: z.string().nullable(),
  customerPhone: z.string().nullable(),
  waitingSince: z.string().nullable(),
});

export const staffConversationPageSchema = createPageSchema(
  staffConversationSchema.extend({ lastMessage: chatMessageSchema }),
).extend({ waitingCount: z.int() });
