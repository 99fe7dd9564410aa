import {
  pageQuerySchema,
  serialIdParamsSchema,
} from '@calendula/domain/schemas/common.js';
import { promotionInputSchema } from '@calendula/domain/schemas/promotions.js';
import { parseInput } from '../../platform/errors.js';
import { requireStaff } from '../../platform/guards.js';
import { savePublicImage } from '../../platform/media.js';
import { processUpload } from '../../platform/uploads.js';
import { createPage } from '../../platform/paging.js';
import {
  changePromotion,
  createPromotion,
  getStaffPromotion,
  removePromotion,
} from './service.js';
import { listStaffPromotions } from './staffQueries.js';

function parsePromotionId(request) {
  return parseInput(serialIdParamsSchema, request.params).id;
}

export function registerPromotionStaffRoutes(app, context) {
  const { config, pool } = context;
  const guard = requireStaff();

  app.get('/staff/promotions', guard, async (request, response) => {
    const { cursor, limit } = parseInput(pageQuerySchema, request.query);
    const promotions = await listStaffPromotions(pool, {
      cursor,
      rowCount: limit + 1,
    });

    response.json(createPage(promotions, limit, promotion => promotion.id));
  });

  app.post('/staff/promotions', guard, async ({ body, staff }, response) => {
    const promotion = parseInput(promotionInputSchema, body);

    response
      .status(201)
      .json(await createPromotion(context, { promotion, staff }));
  });

  app.post('/staff/promotions/banners', guard, async (request, response) => {
    const image = await processUpload(request, response, bytes =>
      savePublicImage({
        mediaDirectory: config.mediaDirectory,
        collection: 'promotions',
        bytes,
      }),
    );

    response.status(201).json({ image });
  });

  app.get('/staff/promotions/:id', guard, async (request, response) => {
    response.json(await getStaffPromotion(pool, parsePromotionId(request)));
  });

  app.patch('/staff/promotions/:id', guard, async (request, response) => {
    const promotion = await changePromotion(context, {
      promotionId: parsePromotionId(request),
      changes: request.body,
      staff: request.staff,
    });

    response.json(promotion);
  });

  app.delete('/staff/promotions/:id', guard, async (request, response) => {
    const promotion = await removePromotion(context, {
      promotionId: parsePromotionId(request),
      staff: request.staff,
    });

    response.json(promotion);
  });
}
