import { pageQuerySchema } from '@calendula/domain/schemas/common.js';
import { parseInput } from '../../platform/errors.js';
import { requireUser } from '../../platform/guards.js';
import { getRequestLanguage } from '../../platform/translation.js';
import { getCard } from './cards.js';
import { getTransactionPage } from './history.js';

export function registerLoyaltyRoutes(app, context) {
  const { pool, clock } = context;

  app.get('/loyalty/card', requireUser, async ({ user }, response) => {
    response.json(
      await getCard(pool, { cardId: user.cardId, now: clock.getNow() }),
    );
  });

  app.get('/loyalty/transactions', requireUser, async (request, response) => {
    const page = await getTransactionPage(context, {
      ...parseInput(pageQuerySchema, request.query),
      cardId: request.user.cardId,
      userId: request.user.id,
      language: getRequestLanguage(request),
    });

    response.json(page);
  });
}
