import { requireUser } from '../../platform/guards.js';
import { listCoupons } from './queries.js';

export function registerCouponRoutes(app, { pool, clock }) {
  app.get('/coupons', requireUser, async ({ user }, response) => {
    response.json({
      items: await listCoupons(pool, { userId: user.id, now: clock.getNow() }),
    });
  });
}
