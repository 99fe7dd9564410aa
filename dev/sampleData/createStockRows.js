import { createRandom } from '../createRandom.js';
import { getProductRow, pharmacyRows, productRows } from './sampleTables.js';
import { SAMPLE_ORDERS } from './sampleOrders.js';

const RANDOM_SEED = 1;
const MAIN_HUB_CODE = 'A02';
const EXPENSIVE_PRICE_RUBLES = 5000;
const RARE_PRICE_RUBLES = 50_000;

const CATALOG_PRICE_PHARMACY_CODES = ['A01', MAIN_HUB_CODE];
const MARKUP_PERCENTS = [-3, -2, 0, 0, 2, 3, 5];

// Central pharmacies show every stock state for these products.
const FIXED_QUANTITIES = {
  A01: {
    'Нурофен Форте': 14,
    Ибупрофен: 32,
    'МИГ 400': 9,
    Аквадетрим: 2,
    'Витамин D3': 11,
    Педеа: 0,
  },
  A03: { 'Нурофен Форте': 2 },
  A04: { 'Нурофен Форте': 0 },
  A05: { 'Нурофен Форте': 21 },
};

function findQty(qtyByProductName, product) {
  return getProductRow(product.name) === product
    ? qtyByProductName?.[product.name]
    : undefined;
}

function countOrderedPacks(pharmacy, product) {
  return SAMPLE_ORDERS.filter(
    order =>
      order.type === 'pickup' &&
      order.customer.favoritePharmacyCode === pharmacy.code,
  ).reduce(
    (total, order) => total + (findQty(order.qtyByProductName, product) ?? 0),
    0,
  );
}

function getAvailabilityPercent(pharmacy, product) {
  const isHub = pharmacy.deliveryHub === 'да';

  if (
    pharmacy.code === MAIN_HUB_CODE ||
    countOrderedPacks(pharmacy, product) > 0
  ) {
    return 100;
  }
  if (Number(product.price) >= RARE_PRICE_RUBLES) {
    return 0;
  }
  if (product.category.startsWith('Госпитальные препараты')) {
    return isHub ? 80 : 15;
  }
  return isHub ? 96 : 86;
}

function pickQty(random, pharmacy, product) {
  if (!random.pickBoolean(getAvailabilityPercent(pharmacy, product))) {
    return 0;
  }
  if (Number(product.price) >= EXPENSIVE_PRICE_RUBLES) {
    return random.pickInteger(1, 6);
  }
  return pharmacy.deliveryHub === 'да'
    ? random.pickInteger(20, 120)
    : random.pickInteger(1, 30);
}

/** Returns the rows of a stock import, the same on every call. They include the packs that SAMPLE_ORDERS take. */
export function createStockRows() {
  const random = createRandom(RANDOM_SEED);

  return pharmacyRows.flatMap(pharmacy => {
    const markupPercent = CATALOG_PRICE_PHARMACY_CODES.includes(pharmacy.code)
      ? 0
      : random.pickItem(MARKUP_PERCENTS);

    return productRows
      .map(product => {
        const availableQty =
          findQty(FIXED_QUANTITIES[pharmacy.code], product) ??
          pickQty(random, pharmacy, product);

        return {
          pharmacyCode: pharmacy.code,
          sku: product.sku,
          qty: availableQty + countOrderedPacks(pharmacy, product),
          price: Math.round(Number(product.price) * (1 + markupPercent / 100)),
        };
      })
      .filter(row => row.qty > 0);
  });
}
