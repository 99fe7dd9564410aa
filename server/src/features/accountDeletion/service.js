import { rm } from 'node:fs/promises';
import { runInTransaction } from '../../platform/database.js';
import { getUserMediaDirectory } from '../../platform/media.js';
import { deleteStoredEventsOfUser } from '../../platform/realtime.js';
import { translateText } from '../../platform/translation.js';
import { deleteCodesOfEmail } from '../auth/codeQueries.js';
import { consumeOneTimeCode } from '../auth/oneTimeCodes.js';
import { lockCardOfUser } from '../loyalty/cardQueries.js';
import { hasActiveOrders } from '../orders/readQueries.js';
import { cancelActiveOrders } from '../orders/service.js';
import { anonymizeOrders } from '../orders/writeQueries.js';
import { deleteUser, findUserByEmail } from '../users/queries.js';

/** Returns false, and changes nothing, if the user has an active order. */
async function eraseUser(client, { id: userId, email }) {
  await lockCardOfUser(client, userId);
  if (await hasActiveOrders(client, userId)) {
    return false;
  }

  await anonymizeOrders(client, userId);
  await deleteCodesOfEmail(client, email);
  await deleteStoredEventsOfUser(client, userId);
  // Every other table with a customer's data cascades from users.
  await deleteUser(client, userId);
  return true;
}

/** Deletes the account with `email`, if there is one, after checking the mailed deletion code. */
export async function deleteAccount(context, { email, code, ip }) {
  const { pool, config, realtime } = context;
  await consumeOneTimeCode(context, { email, purpose: 'deletion', code, ip });

  const user = await findUserByEmail(pool, email);
  if (!user) {
    return;
  }

  // Each cancellation is its own transaction, to keep the lock order. Another
  // device may place an order between them, hence the loop.
  const reason = translateText(
    user.language,
    'accountDeletion.cancellationReason',
  );
  do {
    await cancelActiveOrders(context, { userId: user.id, reason });
  } while (!(await runInTransaction(pool, client => eraseUser(client, user))));

  realtime.disconnectUser(user.id);
  realtime.signalStaff('chat:changed');
  await rm(getUserMediaDirectory(config.mediaDirectory, user.id), {
    recursive: true,
    force: true,
  });
}
