import {
  createApiClient,
  getSuccessBody,
} from '../../../dev/createApiClient.js';

export async function deleteTestAccount(server, { customer }) {
  const api = createApiClient(server.url, customer.accessToken);

  getSuccessBody(await api.post('/me/delete-request'));
  getSuccessBody(
    await api.post('/me/delete-confirm', {
      code: server.mailbox.getLatestCode(customer.email),
    }),
  );
}
