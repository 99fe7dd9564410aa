import {
  clientIdSchema,
  uuidParamsSchema,
} from '@calendula/domain/schemas/common.js';
import {
  orderListQuerySchema,
  orderRequestSchema,
} from '@calendula/domain/schemas/orders.js';
import { ApiError, parseInput } from '../../platform/errors.js';
import { requireUser } from '../../platform/guards.js';
import { getRequestLanguage } from '../../platform/translation.js';
import { limitCouponGuesses } from '../coupons/guessLimit.js';
import { placeOrder } from './checkout.js';
import { changeOrderStatus, getOrder, getOrderPage } from './service.js';

function parseIdempotencyKey(request) {
  const { data, error } = clientIdSchema.safeParse(
    request.get('Idempotency-Key'),
  );
  if (error) {
    throw new ApiError(
      400,
      'IDEMPOTENCY_KEY_INVALID',
      'Idempotency-Key must be 1 to 128 ASCII characters',
    );
  }
  return data;
}

function parseOwnOrder({ params, user }) {
  return {
    orderId: parseInput(uuidParamsSchema, params).id,
    isVisible: order => order.userId === user.id,
  };
}

export function registerOrderRoutes(app, context) {
  const { pool } = context;

  app.post('/orders', requireUser, async (request, response) => {
    const { user, ip } = request;
    const cart = parseInput(orderRequestSchema, request.body);
    const idempotencyKey = parseIdempotencyKey(request);
    await limitCouponGuesses(context, {
      code: cart.couponCode,
      userId: user.id,
      ip,
    });

    const order = await placeOrder(context, {
      cart,
      user,
      idempotencyKey,
      language: getRequestLanguage(request),
    });
    response.status(201).json(order);
  });

  app.get('/orders', requireUser, async (request, response) => {
    const query = parseInput(orderListQuerySchema, request.query);
    const filters = { userId: request.user.id };

    response.json(
      await getOrderPage(pool, { ...query, filters, sort: 'newest' }),
    );
  });

  app.get('/orders/:id', requireUser, async (request, response) => {
    response.json(await getOrder(pool, parseOwnOrder(request)));
  });

  app.post('/orders/:id/cancel', requireUser, async (request, response) => {
    const change = { status: 'cancelled', actor: 'customer' };

    response.json(
      await changeOrderStatus(context, { ...parseOwnOrder(request), change }),
    );
  });
}
