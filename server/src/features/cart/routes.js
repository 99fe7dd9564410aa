import {
  cartCoverageRequestSchema,
  cartSchema,
} from '@calendula/domain/schemas/cart.js';
import { parseInput } from '../../platform/errors.js';
import { getRequestLanguage } from '../../platform/translation.js';
import { limitCouponGuesses } from '../coupons/guessLimit.js';
import { listCartCoverage } from './coverage.js';
import { quoteCart } from './quotes.js';

export function registerCartRoutes(app, context) {
  const { pool, clock } = context;

  app.post('/cart/quote', async (request, response) => {
    const { user, ip } = request;
    const cart = parseInput(cartSchema, request.body);
    await limitCouponGuesses(context, {
      code: cart.couponCode,
      userId: user?.id,
      ip,
    });

    const { quote } = await quoteCart(pool, {
      cart,
      user,
      language: getRequestLanguage(request),
      now: clock.getNow(),
    });
    response.json(quote);
  });

  app.post('/cart/pharmacies', async ({ user, body }, response) => {
    const { lines } = parseInput(cartCoverageRequestSchema, body);

    response.json({
      items: await listCartCoverage(pool, { lines, user, now: clock.getNow() }),
    });
  });
}
