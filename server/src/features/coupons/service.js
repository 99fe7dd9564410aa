import { couponInputSchema } from '@calendula/domain/schemas/coupons.js';
import { recordStaffAction } from '../../platform/audit.js';
import { runInTransaction } from '../../platform/database.js';
import { ApiError, assertFound, parseInput } from '../../platform/errors.js';
import { resolveOwnerId } from '../users/service.js';
import {
  deleteCoupon,
  findStaffCoupon,
  insertCoupon,
  lockCoupon,
  updateCoupon,
} from './staffQueries.js';

// Staff actions hold a coupon's id: its code may name the owner, and they outlive the account.

export function createCoupon({ pool, clock }, { coupon, staff }) {
  const { code } = coupon;

  return runInTransaction(pool, async client => {
    const userId = await resolveOwnerId(client, coupon.cardBarcode);
    const insertedCoupon = await insertCoupon(client, { ...coupon, userId });
    if (!insertedCoupon) {
      throw new ApiError(
        409,
        'COUPON_CODE_TAKEN',
        'Another coupon has this code',
      );
    }

    await recordStaffAction(client, {
      staff,
      action: 'coupon.create',
      entityId: insertedCoupon.id,
      now: clock.getNow(),
    });
    return findStaffCoupon(client, code);
  });
}

/** `changes` are validated with the stored fields, because the limit of `value` depends on `discountType`. */
export function changeCoupon({ pool, clock }, { code, changes, staff }) {
  return runInTransaction(pool, async client => {
    const storedCoupon = assertFound(
      await lockCoupon(client, code),
      'COUPON_NOT_FOUND',
    );
    const coupon = parseInput(couponInputSchema, {
      ...storedCoupon,
      ...changes,
      code,
    });

    const userId = await resolveOwnerId(client, coupon.cardBarcode);
    await updateCoupon(client, { ...coupon, userId });
    await recordStaffAction(client, {
      staff,
      action: 'coupon.update',
      entityId: storedCoupon.id,
      now: clock.getNow(),
    });
    return findStaffCoupon(client, code);
  });
}

export function removeCoupon({ pool, clock }, { code, staff }) {
  return runInTransaction(pool, async client => {
    const coupon = assertFound(
      await lockCoupon(client, code),
      'COUPON_NOT_FOUND',
    );

    await deleteCoupon(client, code);
    await recordStaffAction(client, {
      staff,
      action: 'coupon.delete',
      entityId: coupon.id,
      now: clock.getNow(),
    });
    return coupon;
  });
}
