import { serialIdParamsSchema } from '@calendula/domain/schemas/common.js';
import { assertFound, parseInput } from '../../platform/errors.js';
import { findCurrentPromotion, listCurrentPromotions } from './queries.js';

export function registerPromotionRoutes(app, { pool, clock }) {
  app.get('/promotions', async ({ user }, response) => {
    const items = await listCurrentPromotions(pool, {
      userId: user?.id,
      now: clock.getNow(),
    });

    response.json({ items });
  });

  app.get('/promotions/:id', async ({ params, user }, response) => {
    const promotion = await findCurrentPromotion(pool, {
      promotionId: parseInput(serialIdParamsSchema, params).id,
      userId: user?.id,
      now: clock.getNow(),
    });

    response.json(assertFound(promotion, 'PROMOTION_NOT_FOUND'));
  });
}
