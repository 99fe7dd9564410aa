import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApp } from '../../../server/src/createApp.js';
import { assertApiError } from '../../support/assertions.js';
import {
  createTestCustomer,
  createTestStaff,
} from '../../support/factories/accounts.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const PUBLIC_ROUTES = [
  'GET /health',
  'POST /auth/request-code',
  'POST /auth/verify',
  'POST /auth/refresh',
  'GET /categories',
  'GET /products',
  'GET /products/by-barcode',
  'GET /products/:id',
  'GET /products/:id/analogues',
  'GET /products/:id/variants',
  'GET /products/:id/stock',
  'GET /pharmacies',
  'GET /delivery/area',
  'GET /promotions',
  'GET /promotions/:id',
  'POST /cart/quote',
  'POST /cart/pharmacies',
  'GET /privacy',
  'GET /delete-account',
  'POST /delete-account/request',
  'POST /delete-account/confirm',
];

const ALLOWED_ROUTES_BY_ROLE = {
  pos: /^GET \/staff\/(me|cards\/:barcode)$|\/purchases$/,
  pharmacist:
    /^GET \/staff\/(me|products|pharmacies|cards\/:barcode)$|\/staff\/(orders|chat|stock)/,
};

const server = await setUpTestServer();
const routes = createApp(server.context)
  .router.stack.filter(layer => layer.route)
  .flatMap(({ route }) =>
    Object.keys(route.methods).map(
      method => `${method.toUpperCase()} ${route.path}`,
    ),
  );
const staffRoutes = routes.filter(route => route.includes(' /staff/'));

function callRoute(api, route) {
  const [method, path] = route.split(' ');

  return api.sendRequest(method, path.replaceAll(/:\w+/g, '1'));
}

test('every route on the public list is registered', () => {
  assert.deepEqual(
    PUBLIC_ROUTES.filter(route => !routes.includes(route)),
    [],
  );
});

for (const route of routes.filter(
  candidate => !PUBLIC_ROUTES.includes(candidate),
)) {
  test(`${route} rejects a missing token`, async () => {
    assertApiError(await callRoute(server.api, route), 401, 'UNAUTHORIZED');
  });
}

for (const route of staffRoutes) {
  test(`${route} rejects a customer`, async () => {
    const customer = await createTestCustomer(server);

    assertApiError(await callRoute(customer.api, route), 403, 'FORBIDDEN');
  });
}

for (const [role, allowedRoutePattern] of Object.entries(
  ALLOWED_ROUTES_BY_ROLE,
)) {
  for (const route of staffRoutes.filter(
    candidate => !allowedRoutePattern.test(candidate),
  )) {
    test(`${route} rejects the ${role} role`, async () => {
      const staff = await createTestStaff(server, { role });

      assertApiError(await callRoute(staff.api, route), 403, 'FORBIDDEN');
    });
  }
}
