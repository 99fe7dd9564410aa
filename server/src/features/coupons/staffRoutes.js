import {
  couponInputSchema,
  couponListQuerySchema,
  couponParamsSchema,
} from '@calendula/domain/schemas/coupons.js';
import { parseInput } from '../../platform/errors.js';
import { requireStaff } from '../../platform/guards.js';
import { createPage } from '../../platform/paging.js';
import { changeCoupon, createCoupon, removeCoupon } from './service.js';
import { listStaffCoupons } from './staffQueries.js';

export function registerCouponStaffRoutes(app, context) {
  const guard = requireStaff();

  app.get('/staff/coupons', guard, async (request, response) => {
    const { limit, ...filters } = parseInput(
      couponListQuerySchema,
      request.query,
    );
    const coupons = await listStaffCoupons(context.pool, {
      ...filters,
      rowCount: limit + 1,
    });

    response.json(createPage(coupons, limit, coupon => coupon.id));
  });

  app.post('/staff/coupons', guard, async ({ body, staff }, response) => {
    const coupon = parseInput(couponInputSchema, body);

    response.status(201).json(await createCoupon(context, { coupon, staff }));
  });

  app.patch(
    '/staff/coupons/:code',
    guard,
    async ({ params, body, staff }, response) => {
      const { code } = parseInput(couponParamsSchema, params);

      response.json(
        await changeCoupon(context, { code, changes: body, staff }),
      );
    },
  );

  app.delete(
    '/staff/coupons/:code',
    guard,
    async ({ params, staff }, response) => {
      const { code } = parseInput(couponParamsSchema, params);

      response.json(await removeCoupon(context, { code, staff }));
    },
  );
}
