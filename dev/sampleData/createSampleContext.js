import {
  addDays,
  getMoscowDate,
  MS_PER_MINUTE,
} from '@calendula/domain/moscowTime.js';
import { openSession } from '../../server/src/features/auth/sessions.js';
import { queryRows } from '../../server/src/platform/database.js';
import { createApiClient } from '../createApiClient.js';
import { getProductRow } from './sampleTables.js';

/** Returns what the loaders of sample history share. `server` has the sample catalog and a manual clock. */
export async function createSampleContext(server) {
  const { pool, clock } = server.context;
  const now = clock.getNow();
  const today = getMoscowDate(now);
  const products = await queryRows(pool, 'SELECT id::text, sku FROM products');

  return {
    server,
    now,
    today,

    /** Sets the server's clock to `{daysAgo, time}` in Moscow, or to `{minutesAgo}`. */
    setClock({ daysAgo, time, minutesAgo }) {
      clock.setNow(
        time
          ? `${addDays(today, -daysAgo)}T${time}+03:00`
          : now - minutesAgo * MS_PER_MINUTE,
      );
    },

    /** Returns `{user, accessToken, api}`, which is valid for an hour of the server's clock. */
    async signIn({ email }) {
      const { user, accessToken } = await openSession(server.context, {
        email,
        language: 'ru',
      });

      return {
        user,
        accessToken,
        api: createApiClient(server.url, accessToken),
      };
    },

    getProductId(name) {
      const { sku } = getProductRow(name);

      return products.find(product => product.sku === sku).id;
    },
  };
}
