import { pageQuerySchema } from '@calendula/domain/schemas/common.js';
import {
  adjustmentHeadersSchema,
  adjustmentInputSchema,
  cardParamsSchema,
  purchaseInputSchema,
} from '@calendula/domain/schemas/loyalty.js';
import { parseInput } from '../../platform/errors.js';
import { requireStaff } from '../../platform/guards.js';
import { getRequestLanguage } from '../../platform/translation.js';
import { adjustBalance } from './adjustments.js';
import { getCard, resolveCardBarcode } from './cards.js';
import { getTransactionPage } from './history.js';
import { recordPurchase } from './purchases.js';

function parseBarcode(request) {
  return parseInput(cardParamsSchema, request.params).barcode;
}

export function registerLoyaltyStaffRoutes(app, context) {
  const { pool, clock } = context;

  app.get(
    '/staff/cards/:barcode',
    requireStaff('pos', 'pharmacist'),
    async (request, response) => {
      const card = await resolveCardBarcode(pool, parseBarcode(request));

      response.json(
        await getCard(pool, { cardId: card.id, now: clock.getNow() }),
      );
    },
  );

  app.get(
    '/staff/cards/:barcode/transactions',
    requireStaff(),
    async (request, response) => {
      const card = await resolveCardBarcode(pool, parseBarcode(request));
      const page = await getTransactionPage(context, {
        ...parseInput(pageQuerySchema, request.query),
        cardId: card.id,
        userId: card.userId,
        language: getRequestLanguage(request),
      });

      response.json(page);
    },
  );

  app.post(
    '/staff/cards/:barcode/purchases',
    requireStaff('pos'),
    async (request, response) => {
      const purchase = await recordPurchase(context, {
        ...parseInput(purchaseInputSchema, request.body),
        barcode: parseBarcode(request),
        staff: request.staff,
      });

      response.status(201).json(purchase);
    },
  );

  app.post(
    '/staff/cards/:barcode/adjustments',
    requireStaff(),
    async (request, response) => {
      const headers = parseInput(adjustmentHeadersSchema, request.headers);
      const transaction = await adjustBalance(context, {
        ...parseInput(adjustmentInputSchema, request.body),
        barcode: parseBarcode(request),
        idempotencyKey: headers['idempotency-key'],
        staff: request.staff,
      });

      response.status(201).json(transaction);
    },
  );
}
