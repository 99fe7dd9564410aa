import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumBonusAmounts } from '@calendula/domain/bonuses.js';
import {
  addDays,
  countDaysBetween,
  getMoscowDate,
  MS_PER_DAY,
  MS_PER_MINUTE,
} from '@calendula/domain/moscowTime.js';
import { MAX_ACTIVE_ORDER_COUNT } from '@calendula/domain/orderStatus.js';
import fc from 'fast-check';
import { getSuccessBody } from '../../../dev/createApiClient.js';
import { PROPERTY_SEED } from '../../support/assertProperty.js';
import { createLedgerModel } from '../../support/createLedgerModel.js';
import {
  createTestSession,
  createTestStaff,
} from '../../support/factories/accounts.js';
import {
  createTestPurchase,
  creditTestBonuses,
  getTestCard,
  listTestTransactions,
} from '../../support/factories/loyalty.js';
import {
  advanceTestOrder,
  createPickupFixture,
  createTestOrder,
} from '../../support/factories/orders.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';
import { TEST_START_TIME } from '../../support/startTestServer.js';

const server = await setUpTestServer();

function takeActiveOrder({ activeOrders }, orderIndex) {
  return activeOrders.splice(orderIndex % activeOrders.length, 1)[0];
}

async function creditGift({ customer, model }, { amount, dayCount }) {
  const expiresAt = addDays(getMoscowDate(server.clock.getNow()), dayCount);

  await creditTestBonuses(server, { customer, amount, expiresAt });
  model.creditBonuses(amount, dayCount);
}

async function placeOrder(
  { customer, cart, model, activeOrders },
  { requestedAmount, status },
) {
  if (activeOrders.length === MAX_ACTIVE_ORDER_COUNT) {
    return;
  }

  const order = await createTestOrder(server, {
    customer: await createTestSession(server, customer),
    cart: { ...cart, bonusSpent: requestedAmount },
    status,
  });
  activeOrders.push({
    ...order,
    spentBonuses: model.spendBonuses(requestedAmount, order.subtotalKopecks),
  });
}

async function cancelOrder(state, { orderIndex }) {
  const order = takeActiveOrder(state, orderIndex);
  if (order) {
    getSuccessBody(
      await state.staff.api.post(`/staff/orders/${order.id}/status`, {
        status: 'cancelled',
        reason: 'Нет в наличии',
      }),
    );
    state.model.refundBonuses(order.spentBonuses);
  }
}

async function completeOrder(state, { orderIndex }) {
  const order = takeActiveOrder(state, orderIndex);
  if (order) {
    await advanceTestOrder(server, { order, status: 'completed' });
    state.model.recordPayment(
      order.subtotalKopecks - order.spentBonuses.length * 100,
    );
  }
}

async function recordPurchase(
  { customer, pharmacy, model },
  { subtotalKopecks, requestedAmount },
) {
  const bonusSpent = model.spendBonuses(
    requestedAmount,
    subtotalKopecks,
  ).length;

  await createTestPurchase(server, {
    customer,
    pharmacy,
    subtotalKopecks,
    bonusSpent,
  });
  model.recordPayment(subtotalKopecks - bonusSpent * 100);
}

// The jobs are optional, unless an order has to expire.
async function advanceClock(state, { dayCount, runsJobs }) {
  // The extra minute keeps the clock off an order's exact deadline.
  server.clock.advanceBy(dayCount * MS_PER_DAY + MS_PER_MINUTE);
  state.model.advanceDays(dayCount);

  const overdueOrders = state.activeOrders.filter(
    ({ readyUntil }) =>
      readyUntil && new Date(readyUntil) < server.clock.getNow(),
  );
  if (runsJobs || overdueOrders.length > 0) {
    await server.runJobs();
  }
  overdueOrders.forEach(order => state.model.refundBonuses(order.spentBonuses));
  state.activeOrders = state.activeOrders.filter(
    order => !overdueOrders.includes(order),
  );
}

const OPERATIONS = {
  creditGift,
  placeOrder,
  cancelOrder,
  completeOrder,
  recordPurchase,
  advanceClock,
};

const stepArbitrary = fc.record({
  operation: fc.constantFrom(...Object.keys(OPERATIONS)),
  amount: fc.integer({ min: 1, max: 600 }),
  requestedAmount: fc.nat(700),
  subtotalKopecks: fc.nat(1_500_000),
  status: fc.constantFrom('placed', 'ready'),
  orderIndex: fc.nat(9),
  dayCount: fc.oneof(
    fc.nat(4),
    fc.nat(4),
    fc.constantFrom(30, 31, 150, 180, 181),
  ),
  runsJobs: fc.boolean(),
});

async function assertCardMatchesModel(state) {
  const today = getMoscowDate(server.clock.getNow());
  const { balance, expiringBonuses, paidTotalKopecks } = await getTestCard(
    server,
    state,
  );

  assert.ok(balance >= 0);
  assert.deepEqual(
    {
      balance,
      expiringBonuses: expiringBonuses.map(({ amount, expiresAt }) => ({
        amount,
        remainingDays: countDaysBetween(today, expiresAt),
      })),
      paidTotalKopecks,
    },
    state.model.getTotals(),
  );
}

async function runSteps(steps) {
  server.clock.setNow(TEST_START_TIME);
  const state = {
    ...(await createPickupFixture(server, { priceKopecks: 187_654 })),
    staff: await createTestStaff(server),
    model: createLedgerModel(),
    activeOrders: [],
  };

  for (const step of steps) {
    await OPERATIONS[step.operation](state, step);
    await assertCardMatchesModel(state);
  }

  // Checked last, because reading the history records the pending expiries.
  assert.equal(
    sumBonusAmounts(await listTestTransactions(server, state)),
    state.model.getTotals().balance,
  );
}

test("keeps the balance equal to a model's through random orders, purchases and clock jumps", async () => {
  const stepsArbitrary = fc.noBias(
    fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
  );

  await fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), {
    seed: PROPERTY_SEED,
    numRuns: 25,
  });
});
