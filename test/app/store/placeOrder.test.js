import { cartApi } from '../../../src/api/cartApi';
import { ordersApi } from '../../../src/api/ordersApi';
import {
  selectCartLineCount,
  selectCartRequest,
} from '../../../src/redux/slices/cartSlice';
import { placeOrder } from '../../../src/redux/thunks/orderThunks';
import { dropResponse, matchRequests } from '../support/requestHandlers';
import { setUpTestServer } from '../support/setUpTestServer';
import { startStore } from '../support/startStore';
import { fillCart, loadQuery } from '../support/storeActions';

const server = setUpTestServer();

async function startWithCart() {
  const fixture = await server.createPickupFixture({ priceKopecks: 50_000 });
  const app = await startStore({ server, customer: fixture.customer });
  fillCart(app, fixture);

  return { ...fixture, app };
}

function confirmCart(app) {
  return app.dispatch(placeOrder({ expectedTotalKopecks: 50_000 }));
}

async function countOrders(customer) {
  return (await customer.api.get('/orders')).body.items.length;
}

test('orders the cart and clears it', async () => {
  const { app } = await startWithCart();

  const { data } = await confirmCart(app);

  expect(data).toMatchObject({ status: 'placed', totalKopecks: 50_000 });
  expect(app.select(selectCartLineCount)).toBe(0);
});

test('a double tap makes one order', async () => {
  const { app, customer } = await startWithCart();

  await Promise.all([confirmCart(app), confirmCart(app)]);

  expect(await countOrders(customer)).toBe(1);
});

test('a retry after a lost response and a restart makes one order', async () => {
  const { app, customer } = await startWithCart();
  app.interceptRequests(matchRequests('POST /orders', dropResponse));
  expect((await confirmCart(app)).error.code).toBe('NETWORK_ERROR');

  const { data } = await confirmCart(await app.restart());

  expect(data.status).toBe('placed');
  expect(await countOrders(customer)).toBe(1);
});

test('the same cart ordered again makes a second order', async () => {
  const { app, customer, product, pharmacy } = await startWithCart();
  await confirmCart(app);

  fillCart(app, { product, pharmacy });
  await confirmCart(app);

  expect(await countOrders(customer)).toBe(2);
});

test('a price change keeps the cart and refreshes its quote', async () => {
  const { app, pharmacy, product } = await startWithCart();
  const { getQuote } = cartApi.endpoints;
  const cart = app.select(selectCartRequest);
  await app.dispatch(getQuote.initiate(cart));
  await server.setTestStock({
    pharmacy,
    product,
    qty: 5,
    priceKopecks: 60_000,
  });

  const { error } = await confirmCart(app);

  expect(error).toMatchObject({
    code: 'CART_CHANGED',
    details: { totalKopecks: 60_000 },
  });
  expect(app.select(selectCartLineCount)).toBe(1);
  await app.waitForState(
    state => getQuote.select(cart)(state).data.totalKopecks,
    60_000,
  );
});

test('a new order opens offline even if no list has loaded it', async () => {
  const { app } = await startWithCart();
  app.interceptRequests(matchRequests('GET /orders', dropResponse));
  const { data: order } = await confirmCart(app);
  app.goOffline();

  const { data } = await loadQuery(
    await app.restart(),
    ordersApi.endpoints.getOrder,
    order.id,
  );

  expect(data.pickupCode).toBe(order.pickupCode);
});
