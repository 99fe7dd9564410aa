import { calculatePercentage } from './money.js';
import { getMoscowDate } from './moscowTime.js';

export function normalizeCouponCode(code) {
  return code.trim().toUpperCase();
}

export function calculateCouponDiscount(coupon, subtotalKopecks) {
  return coupon.discountType === 'percent'
    ? calculatePercentage(subtotalKopecks, coupon.value)
    : Math.min(coupon.value, subtotalKopecks);
}

/** Returns `{code, ...details}` if `coupon` (null when unknown) cannot be applied, else null. */
export function findCouponError({ coupon, subtotalKopecks, now }) {
  if (!coupon) {
    return { code: 'COUPON_NOT_FOUND' };
  }
  if (coupon.used) {
    return { code: 'COUPON_USED' };
  }
  if (coupon.validUntil < getMoscowDate(now)) {
    return { code: 'COUPON_EXPIRED' };
  }
  if (subtotalKopecks < coupon.minTotalKopecks) {
    return {
      code: 'COUPON_MINIMUM_NOT_MET',
      minTotalKopecks: coupon.minTotalKopecks,
      missingKopecks: coupon.minTotalKopecks - subtotalKopecks,
    };
  }
  return null;
}
