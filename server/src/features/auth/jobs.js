import { MS_PER_MINUTE } from '@calendula/domain/moscowTime.js';
import { deleteExpiredCodes } from './codeQueries.js';
import { deleteExpiredSessions } from './sessionQueries.js';

export const credentialPurgeJob = {
  name: 'credentialPurge',
  intervalMs: 10 * MS_PER_MINUTE,
  async run({ pool, clock }) {
    await deleteExpiredCodes(pool, clock.getNow());
    await deleteExpiredSessions(pool, clock.getNow());
  },
};
