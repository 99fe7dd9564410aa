import { addDays } from '@calendula/domain/moscowTime.js';
import { getSuccessBody } from '../createApiClient.js';
import { ADMIN, ANNA } from './testLogins.js';

// With her sample orders, these leave Anna 1,240 bonuses, of which 200 expire in 10 days.
function listCardOperations(today) {
  return [
    {
      daysAgo: 139,
      resource: 'adjustments',
      body: { amount: 495, reason: 'Перенос бонусов со старой карты' },
    },
    {
      daysAgo: 131,
      resource: 'purchases',
      body: {
        pharmacyCode: 'A01',
        receiptId: '004117',
        subtotalKopecks: 642_000,
      },
    },
    {
      daysAgo: 112,
      resource: 'purchases',
      body: {
        pharmacyCode: 'A06',
        receiptId: '018502',
        subtotalKopecks: 458_000,
      },
    },
    {
      daysAgo: 100,
      resource: 'adjustments',
      body: {
        amount: 500,
        reason: 'Подарок ко дню рождения',
        expiresAt: addDays(today, 10),
      },
    },
  ];
}

function listCoupons(today, cardBarcode) {
  return [
    {
      code: 'ЗИМА10',
      title: 'Зимняя скидка',
      discountType: 'percent',
      value: 10,
      minTotalKopecks: 100_000,
      validUntil: addDays(today, 17),
    },
    {
      code: 'ЗАБОТА300',
      title: 'Спасибо, что вы с нами',
      discountType: 'fixed',
      value: 30_000,
      minTotalKopecks: 300_000,
      validUntil: addDays(today, 6),
      cardBarcode,
    },
  ];
}

export async function getCardBarcode({ signIn }, customer) {
  const { api } = await signIn(customer);

  return getSuccessBody(await api.get('/loyalty/card')).barcode;
}

export async function loadSampleLoyalty(sampleContext) {
  const { today, setClock, signIn } = sampleContext;
  const cardBarcode = await getCardBarcode(sampleContext, ANNA);

  for (const { daysAgo, resource, body } of listCardOperations(today)) {
    setClock({ daysAgo, time: '12:30' });
    const { api } = await signIn(ADMIN);
    getSuccessBody(
      await api.post(`/staff/cards/${cardBarcode}/${resource}`, body),
    );
  }

  setClock({ minutesAgo: 0 });
  const { api } = await signIn(ADMIN);
  for (const coupon of listCoupons(today, cardBarcode)) {
    getSuccessBody(await api.post('/staff/coupons', coupon));
  }
}
