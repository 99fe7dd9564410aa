import {
  formatRubleInput,
  parseRubleInput,
} from '@calendula/domain/rubleInput.js';
import { couponInputSchema } from '@calendula/domain/schemas/coupons.js';
import { z } from 'zod';
import { parseCardBarcodeInput } from '../../components/form/parseCardBarcodeInput';

// Fields have the schema's names, so that its errors reach them, but amounts are typed in rubles.
export const EMPTY_COUPON_VALUES = {
  code: '',
  title: '',
  discountType: 'percent',
  value: '',
  minTotalKopecks: '',
  validUntil: '',
  cardBarcode: '',
  listed: true,
};

export function toCouponValues(coupon) {
  return {
    ...coupon,
    value:
      coupon.discountType === 'percent'
        ? String(coupon.value)
        : formatRubleInput(coupon.value),
    minTotalKopecks: formatRubleInput(coupon.minTotalKopecks),
    cardBarcode: coupon.cardBarcode ?? '',
  };
}

function toCouponInput(values) {
  return {
    ...values,
    value:
      values.discountType === 'percent'
        ? Number(values.value)
        : parseRubleInput(values.value),
    // NaN fails validation, whereas null would mean no minimum.
    minTotalKopecks:
      parseRubleInput(values.minTotalKopecks.trim() || '0') ?? NaN,
    cardBarcode: parseCardBarcodeInput(values.cardBarcode),
  };
}

export const couponFormSchema = z.preprocess(toCouponInput, couponInputSchema);
