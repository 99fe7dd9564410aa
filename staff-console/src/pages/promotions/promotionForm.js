import {
  formatRubleInput,
  parseRubleInput,
} from '@calendula/domain/rubleInput.js';
import { promotionInputSchema } from '@calendula/domain/schemas/promotions.js';
import { z } from 'zod';
import { parseCardBarcodeInput } from '../../components/form/parseCardBarcodeInput';

// Fields have the schema's names, so that its errors reach them, but prices are typed in rubles.
export function createEmptyPromotionValues(today) {
  return {
    title: '',
    description: '',
    image: null,
    startsAt: today,
    endsAt: '',
    cardBarcode: '',
    products: [],
  };
}

export function toPromotionValues(promotion) {
  return {
    ...promotion,
    description: promotion.description ?? '',
    cardBarcode: promotion.cardBarcode ?? '',
    products: promotion.products.map(product => ({
      ...product,
      promoPriceKopecks: formatRubleInput(product.promoPriceKopecks),
    })),
  };
}

export function toPromotionProductValues({
  id,
  sku,
  name,
  dosage,
  packSize,
  priceKopecks,
}) {
  return {
    productId: id,
    sku,
    name,
    dosage,
    packSize,
    priceKopecks,
    promoPriceKopecks: '',
  };
}

function toPromotionInput(values) {
  return {
    ...values,
    cardBarcode: parseCardBarcodeInput(values.cardBarcode),
    products: values.products.map(({ productId, promoPriceKopecks }) => ({
      productId,
      promoPriceKopecks: parseRubleInput(promoPriceKopecks),
    })),
  };
}

export const promotionFormSchema = z.preprocess(
  toPromotionInput,
  promotionInputSchema,
);
