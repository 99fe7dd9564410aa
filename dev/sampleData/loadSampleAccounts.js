import { grantStaffRole } from '../../server/src/features/auth/staffAccess.js';
import { findPharmacyIdByCode } from '../../server/src/features/pharmacies/queries.js';
import { getSuccessBody } from '../createApiClient.js';
import { OTHER_CUSTOMERS } from './sampleOrders.js';
import { ADMIN, ANNA, DOCTOR, PHARMACIST } from './testLogins.js';

async function createCustomer({ server, signIn }, customer) {
  const { name, phone, favoritePharmacyCode, address } = customer;
  const { api } = await signIn(customer);
  const favoritePharmacyId = await findPharmacyIdByCode(
    server.context.pool,
    favoritePharmacyCode,
  );

  getSuccessBody(
    await api.patch('/me', {
      name,
      phone,
      favoritePharmacyId,
      personalDataConsent: true,
    }),
  );
  if (address) {
    getSuccessBody(await api.post('/me/addresses', address));
  }
}

async function createStaffAccount({ server, signIn }, account) {
  await grantStaffRole(server.context, account);

  const { api } = await signIn(account);
  getSuccessBody(await api.patch('/me', { name: account.name }));
}

export async function loadSampleAccounts(sampleContext) {
  sampleContext.setClock({ daysAgo: 140, time: '10:00' });

  for (const customer of [ANNA, DOCTOR, ...OTHER_CUSTOMERS]) {
    await createCustomer(sampleContext, customer);
  }
  for (const account of [PHARMACIST, ADMIN]) {
    await createStaffAccount(sampleContext, account);
  }
}
