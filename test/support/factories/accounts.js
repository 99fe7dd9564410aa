import { randomUUID } from 'node:crypto';
import {
  createApiClient,
  getSuccessBody,
} from '../../../dev/createApiClient.js';
import { openSession } from '../../../server/src/features/auth/sessions.js';
import {
  createStaffToken,
  grantStaffRole,
} from '../../../server/src/features/auth/staffAccess.js';

export function generateEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

// Not enumerable, so that an account stays plain data when app tests pass it between processes.
function attachApiClient(server, account) {
  return Object.defineProperty(account, 'api', {
    value: createApiClient(server.url, account.accessToken),
  });
}

/** Signs in at the server's current time. Returns the user with `accessToken`, `refreshToken` and `api`. */
export async function createTestSession(
  server,
  { email = generateEmail() } = {},
) {
  const { user, ...tokens } = await openSession(server.context, {
    email,
    language: 'ru',
  });

  return attachApiClient(server, { ...user, ...tokens });
}

/** Returns a signed-in customer who can order. The access token lasts an hour of the server's clock. */
export async function createTestCustomer(server, { email, ...profile } = {}) {
  const session = await createTestSession(server, { email });
  const response = await session.api.patch('/me', {
    name: 'Анна Соколова',
    phone: '+79161234567',
    personalDataConsent: true,
    ...profile,
  });

  return Object.assign(session, getSuccessBody(response));
}

export async function createTestAddress(server, { customer, ...address }) {
  const response = await createApiClient(server.url, customer.accessToken).post(
    '/me/addresses',
    {
      line: 'ул. Петровка, 17',
      apartment: '24',
      lat: 55.7645,
      lng: 37.6158,
      ...address,
    },
  );

  return getSuccessBody(response);
}

/** Returns a staff token, which never expires, as `{accessToken, api}`. */
export async function createTestStaff(
  server,
  { role = 'admin', pharmacy } = {},
) {
  const accessToken = await createStaffToken(server.context, {
    name: `Test ${role}`,
    role,
    pharmacyCode: pharmacy?.code,
  });

  return attachApiClient(server, { accessToken });
}

export async function createTestStaffAccount(
  server,
  { role, pharmacy, email = generateEmail() },
) {
  await grantStaffRole(server.context, {
    email,
    role,
    pharmacyCode: pharmacy?.code,
  });

  return createTestSession(server, { email });
}
