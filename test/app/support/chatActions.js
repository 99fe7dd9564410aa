import {
  selectHasSynced,
  selectThreadMessages,
} from '../../../src/redux/slices/chatSelectors';
import { draftChanged } from '../../../src/redux/slices/chatSlice';
import { submitDraft } from '../../../src/redux/thunks/chatThunks';
import { startStore } from './startStore';

/** Starts a new customer's store, and waits for its first sync. */
export async function startChatStore(server, options) {
  const customer = await server.createTestCustomer();
  const app = await startStore({ server, customer, ...options });
  await app.waitForState(selectHasSynced, true);

  return { app, customer };
}

export function queueMessage(app, draft) {
  app.dispatch(draftChanged(draft));
  app.dispatch(submitDraft());
}

export function selectTexts(state) {
  return selectThreadMessages(state).map(message => message.text);
}

export function selectDeliveries(state) {
  return selectThreadMessages(state).map(message => message.delivery);
}

export async function listServerTexts(customer) {
  const { body } = await customer.api.get('/chat/messages?limit=100');

  return body.items.map(message => message.text);
}
