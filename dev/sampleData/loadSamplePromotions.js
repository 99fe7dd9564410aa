import {
  calculatePercentage,
  KOPECKS_PER_RUBLE,
} from '@calendula/domain/money.js';
import { addDays } from '@calendula/domain/moscowTime.js';
import { getSuccessBody } from '../createApiClient.js';
import { renderBanner } from './images/renderImages.js';
import { getCardBarcode } from './loadSampleLoyalty.js';
import { getProductRow } from './sampleTables.js';
import { ADMIN, ANNA } from './testLogins.js';

// The discounts must agree with the figure on each banner.
const PROMOTIONS = [
  {
    title: 'Витамины на всю зиму',
    description: 'Скидки до 25% на витамины и минералы.',
    bannerName: 'vitamins',
    remainingDayCount: 17,
    percentByProductName: {
      'Магне B6': 15,
      Аквадетрим: 10,
      'Витамин C': 25,
      'Омега-3': 25,
      Супрадин: 20,
      Компливит: 20,
      'Детримакс 2000': 15,
      'Кальций-Д3 Никомед': 10,
    },
  },
  {
    title: 'Уход за кожей в морозы',
    description: 'Скидка 20% на кремы и бальзамы для сухой кожи.',
    bannerName: 'skin-care',
    remainingDayCount: 20,
    percentByProductName: {
      Липобейз: 20,
      Пантенол: 20,
      Атодерм: 20,
      Эмолиум: 20,
      'CeraVe увлажняющий': 20,
      'Нитроджина для рук': 20,
      'Колд-крем для губ': 20,
    },
  },
  {
    title: 'Всё для мамы и малыша',
    description: 'Скидка 15% на подгузники и детскую косметику.',
    bannerName: 'baby',
    remainingDayCount: 24,
    percentByProductName: {
      'Малыш 1': 15,
      'Малыш 2': 15,
      'Малыш 3': 15,
      'Малыш 4': 15,
      'Детский крем': 15,
      'Салфетки детские': 15,
      Судокрем: 15,
      Пурелан: 15,
    },
  },
  {
    title: 'Домашняя аптечка',
    description: 'Ваша личная скидка 20% на то, что стоит держать дома.',
    bannerName: 'first-aid',
    remainingDayCount: 12,
    customer: ANNA,
    percentByProductName: {
      'Нурофен Форте': 20,
      Амброксол: 20,
      Смекта: 20,
      Мирамистин: 20,
      'Пластырь Космос': 20,
    },
  },
];

async function uploadBanner(api, bannerName) {
  const formData = new FormData();
  formData.append('file', new Blob([await renderBanner(bannerName)]));

  return getSuccessBody(await api.post('/staff/promotions/banners', formData))
    .image;
}

function createPromoPrice([productName, percent]) {
  const { sku, price } = getProductRow(productName);

  return {
    sku,
    promoPriceKopecks: calculatePercentage(
      Number(price) * KOPECKS_PER_RUBLE,
      100 - percent,
    ),
  };
}

export async function loadSamplePromotions(sampleContext) {
  const { today, signIn } = sampleContext;
  const { api } = await signIn(ADMIN);

  for (const { title, description, customer, ...promotion } of PROMOTIONS) {
    const response = await api.post('/staff/promotions', {
      title,
      description,
      image: await uploadBanner(api, promotion.bannerName),
      startsAt: addDays(today, -5),
      endsAt: addDays(today, promotion.remainingDayCount),
      cardBarcode: customer && (await getCardBarcode(sampleContext, customer)),
      products: Object.entries(promotion.percentByProductName).map(
        createPromoPrice,
      ),
    });
    getSuccessBody(response);
  }
}
