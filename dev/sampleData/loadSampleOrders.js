import { randomUUID } from 'node:crypto';
import { MS_PER_MINUTE } from '@calendula/domain/moscowTime.js';
import { getNextOrderStatus } from '@calendula/domain/orderStatus.js';
import { getSuccessBody } from '../createApiClient.js';
import { SAMPLE_ORDERS } from './sampleOrders.js';
import { ADMIN } from './testLogins.js';

const STATUS_DELAY_MINUTES = {
  assembling: 7,
  ready: 28,
  courier: 110,
  completed: 95,
  cancelled: 4,
};

async function getFulfilment({ api, user }, { type, lines }) {
  if (type === 'pickup') {
    return { pharmacyId: user.favoritePharmacyId };
  }

  const addressId = getSuccessBody(await api.get('/me/addresses')).items[0].id;
  const { deliverySlots } = getSuccessBody(
    await api.post('/cart/quote', { type, lines, addressId }),
  );
  return { addressId, slotStart: deliverySlots[0].start };
}

async function placeOrder(
  { signIn, getProductId },
  { customer, type, qtyByProductName, bonusSpent },
) {
  const session = await signIn(customer);
  const lines = Object.entries(qtyByProductName).map(([name, qty]) => ({
    productId: getProductId(name),
    qty,
  }));
  const cart = {
    type,
    lines,
    bonusSpent,
    ...(await getFulfilment(session, { type, lines })),
  };

  const quote = getSuccessBody(await session.api.post('/cart/quote', cart));
  return getSuccessBody(
    await session.api.post(
      '/orders',
      { ...cart, expectedTotalKopecks: quote.totalKopecks },
      { 'Idempotency-Key': randomUUID() },
    ),
  );
}

async function changeStatus({ server, signIn }, { customer, order, status }) {
  server.context.clock.advanceBy(STATUS_DELAY_MINUTES[status] * MS_PER_MINUTE);

  if (status === 'cancelled') {
    const { api } = await signIn(customer);
    getSuccessBody(await api.post(`/orders/${order.id}/cancel`));
  } else {
    const { api } = await signIn(ADMIN);
    getSuccessBody(
      await api.post(`/staff/orders/${order.id}/status`, {
        status,
        pickupCode: order.pickupCode,
      }),
    );
  }
  return { ...order, status };
}

export async function loadSampleOrders(sampleContext) {
  for (const sampleOrder of SAMPLE_ORDERS) {
    const { customer, placedAt, status: finalStatus } = sampleOrder;
    sampleContext.setClock(placedAt);

    let order = await placeOrder(sampleContext, sampleOrder);
    while (order.status !== finalStatus) {
      const status =
        finalStatus === 'cancelled' ? finalStatus : getNextOrderStatus(order);
      order = await changeStatus(sampleContext, { customer, order, status });
    }
  }
}
