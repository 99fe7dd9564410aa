import { randomUUID } from 'node:crypto';
import { addDays, getMoscowDate } from '@calendula/domain/moscowTime.js';
import { getSuccessBody } from '../../../dev/createApiClient.js';
import { getCard } from '../../../server/src/features/loyalty/cards.js';
import { createTestStaff } from './accounts.js';
import { createTestPharmacy } from './pharmacies.js';

const DEFAULT_VALIDITY_DAYS = 30;

async function postAsAdmin(server, path, body) {
  const admin = await createTestStaff(server);

  return getSuccessBody(await admin.api.post(path, body));
}

async function findCardBarcode(server, customer) {
  return customer && (await getTestCard(server, { customer })).barcode;
}

/** Needs no session, so it also works after the clock has passed the access token's expiry. */
export function getTestCard(server, { customer }) {
  return getCard(server.context.pool, {
    cardId: customer.cardId,
    now: server.clock.getNow(),
  });
}

/** Returns the latest 100 transactions, newest first. Needs no session. */
export async function listTestTransactions(server, { customer }) {
  const admin = await createTestStaff(server);
  const barcode = await findCardBarcode(server, customer);

  return getSuccessBody(
    await admin.api.get(`/staff/cards/${barcode}/transactions?limit=100`),
  ).items;
}

export async function creditTestBonuses(server, { customer, ...adjustment }) {
  const barcode = await findCardBarcode(server, customer);

  return postAsAdmin(server, `/staff/cards/${barcode}/adjustments`, {
    reason: 'Подарок',
    ...adjustment,
  });
}

/** Records a point-of-sale purchase, which also counts towards the tier. */
export async function createTestPurchase(
  server,
  { customer, pharmacy, ...receipt },
) {
  const barcode = await findCardBarcode(server, customer);
  const { code } = pharmacy ?? (await createTestPharmacy(server));

  return postAsAdmin(server, `/staff/cards/${barcode}/purchases`, {
    pharmacyCode: code,
    receiptId: randomUUID(),
    ...receipt,
  });
}

/** A 10% coupon with no minimum, unless `fields` differ. `customer` makes it personal. */
export async function createTestCoupon(server, { customer, ...fields } = {}) {
  const today = getMoscowDate(server.clock.getNow());

  return postAsAdmin(server, '/staff/coupons', {
    code: `CODE-${randomUUID().slice(0, 8)}`,
    title: 'Скидка на заказ',
    discountType: 'percent',
    value: 10,
    validUntil: addDays(today, DEFAULT_VALIDITY_DAYS),
    cardBarcode: await findCardBarcode(server, customer),
    ...fields,
  });
}

/** `products` is `[{productId, promoPriceKopecks}]`. `customer` makes it a personal offer. */
export async function createTestPromotion(server, { customer, ...fields }) {
  const today = getMoscowDate(server.clock.getNow());

  return postAsAdmin(server, '/staff/promotions', {
    title: 'Витамины на всю зиму',
    startsAt: today,
    endsAt: addDays(today, DEFAULT_VALIDITY_DAYS),
    cardBarcode: await findCardBarcode(server, customer),
    ...fields,
  });
}
