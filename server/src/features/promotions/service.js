import { promotionInputSchema } from '@calendula/domain/schemas/promotions.js';
import { recordStaffAction } from '../../platform/audit.js';
import { runInTransaction } from '../../platform/database.js';
import { ApiError, assertFound, parseInput } from '../../platform/errors.js';
import { resolveOwnerId } from '../users/service.js';
import {
  deletePromotion,
  findProductIds,
  findStaffPromotion,
  insertPromotion,
  listPromotionProducts,
  lockPromotion,
  replacePromotionProducts,
  updatePromotion,
} from './staffQueries.js';

async function resolveProducts(client, references) {
  const productIds = await findProductIds(client, references);

  return references.map((reference, index) => {
    const productId = productIds[index];
    const details = { index, product: reference.sku ?? reference.productId };
    if (!productId) {
      throw new ApiError(
        422,
        'PROMOTION_PRODUCT_UNKNOWN',
        `products[${index}] matches no product`,
        details,
      );
    }
    if (productIds.indexOf(productId) < index) {
      throw new ApiError(
        422,
        'PROMOTION_PRODUCT_REPEATED',
        `products[${index}] repeats product ${productId}`,
        details,
      );
    }
    return { productId, promoPriceKopecks: reference.promoPriceKopecks };
  });
}

export async function getStaffPromotion(client, promotionId) {
  const promotion = assertFound(
    await findStaffPromotion(client, promotionId),
    'PROMOTION_NOT_FOUND',
  );
  const products = await listPromotionProducts(client, promotionId);

  return {
    ...promotion,
    productIds: products.map(product => product.productId),
    products,
  };
}

export function createPromotion({ pool, clock }, { promotion, staff }) {
  return runInTransaction(pool, async client => {
    const userId = await resolveOwnerId(client, promotion.cardBarcode);
    const products = await resolveProducts(client, promotion.products);

    const promotionId = await insertPromotion(client, { ...promotion, userId });
    await replacePromotionProducts(client, promotionId, products);
    await recordStaffAction(client, {
      staff,
      action: 'promotion.create',
      entityId: promotionId,
      now: clock.getNow(),
    });
    return getStaffPromotion(client, promotionId);
  });
}

/** `changes` are validated with the stored fields, because `endsAt` must not precede `startsAt`. */
export function changePromotion(
  { pool, clock },
  { promotionId, changes, staff },
) {
  return runInTransaction(pool, async client => {
    await lockPromotion(client, promotionId);
    const storedPromotion = await getStaffPromotion(client, promotionId);
    const promotion = parseInput(promotionInputSchema, {
      ...storedPromotion,
      ...changes,
    });
    const userId = await resolveOwnerId(client, promotion.cardBarcode);
    const products = await resolveProducts(client, promotion.products);

    await updatePromotion(client, promotionId, { ...promotion, userId });
    await replacePromotionProducts(client, promotionId, products);
    await recordStaffAction(client, {
      staff,
      action: 'promotion.update',
      entityId: promotionId,
      now: clock.getNow(),
    });
    return getStaffPromotion(client, promotionId);
  });
}

export function removePromotion({ pool, clock }, { promotionId, staff }) {
  return runInTransaction(pool, async client => {
    await lockPromotion(client, promotionId);
    const promotion = await getStaffPromotion(client, promotionId);

    await deletePromotion(client, promotionId);
    await recordStaffAction(client, {
      staff,
      action: 'promotion.delete',
      entityId: promotionId,
      now: clock.getNow(),
    });
    return promotion;
  });
}
