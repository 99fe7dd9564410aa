import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestAddress } from '../../support/factories/accounts.js';
import { createTestMessage } from '../../support/factories/chat.js';
import {
  createTestCoupon,
  createTestPromotion,
  creditTestBonuses,
} from '../../support/factories/loyalty.js';
import {
  createPickupFixture,
  createTestOrder,
} from '../../support/factories/orders.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();

// Other systems rely on these names, including those that the app does not read.
const ENTITIES = {
  User: {
    route: '/me',
    fields: 'id phone name email favoritePharmacyId cardId createdAt',
  },
  Address: {
    route: '/me/addresses',
    fields: 'id userId line apartment lat lng comment',
    createEntity: ({ customer }) => createTestAddress(server, { customer }),
  },
  Pharmacy: {
    route: '/pharmacies',
    fields: 'id code name address lat lng hours is24h phoneVisible',
  },
  Product: {
    route: '/products/:id',
    fields:
      'id sku ean name manufacturer activeIngredient form dosage categoryId rx priceKopecks promoPriceKopecks images description',
  },
  Category: { route: '/categories', fields: 'id name parentId' },
  Stock: {
    route: '/products/:id/stock',
    fields: 'pharmacyId productId qty priceKopecks updatedAt',
  },
  Order: {
    route: '/orders',
    fields:
      'id number userId type pharmacyId addressId slotStart lines couponCode bonusSpent discountKopecks totalKopecks status pickupCode readyUntil createdAt',
    createEntity: fixture => createTestOrder(server, fixture),
  },
  LoyaltyCard: {
    route: '/loyalty/card',
    fields: 'id userId barcode balance tier discountPercent expiringBonuses',
  },
  BonusTransaction: {
    route: '/loyalty/transactions',
    fields: 'id cardId amount reason orderId expiresAt createdAt',
    createEntity: ({ customer }) =>
      creditTestBonuses(server, { customer, amount: 100 }),
  },
  Coupon: {
    route: '/coupons',
    fields:
      'code title discountType value minTotalKopecks validUntil personal used',
    createEntity: () => createTestCoupon(server),
  },
  Promotion: {
    route: '/promotions',
    fields: 'id title image productIds startsAt endsAt',
    createEntity: ({ product }) =>
      createTestPromotion(server, {
        products: [{ productId: product.id, promoPriceKopecks: 100 }],
      }),
  },
  ChatMessage: {
    route: '/chat/messages',
    fields: 'id conversationId sender text attachment sentAt delivery',
    createEntity: ({ customer }) => createTestMessage(server, { customer }),
  },
};

function createFixture() {
  return createPickupFixture(server, { categoryPath: ['Лекарства'] });
}

function listMissingFields(entity, fields) {
  return fields.split(' ').filter(field => !(field in entity));
}

for (const [name, { route, fields, createEntity }] of Object.entries(
  ENTITIES,
)) {
  test(`GET ${route} returns every field of ${name}`, async () => {
    const fixture = await createFixture();
    await createEntity?.(fixture);

    const { body } = await fixture.customer.api.get(
      route.replace(':id', fixture.product.id),
    );

    assert.deepEqual(listMissingFields(body.items?.[0] ?? body, fields), []);
  });

  if (createEntity) {
    test(`a write returns every field of ${name}`, async () => {
      const entity = await createEntity(await createFixture());

      assert.deepEqual(listMissingFields(entity, fields), []);
    });
  }
}
