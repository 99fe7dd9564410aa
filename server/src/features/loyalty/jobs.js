import { sumBonusAmounts } from '@calendula/domain/bonuses.js';
import { MS_PER_MINUTE } from '@calendula/domain/moscowTime.js';
import { runInTransaction } from '../../platform/database.js';
import { drainQueue } from '../../platform/jobs.js';
import { enqueueMail } from '../../platform/mailOutbox.js';
import {
  claimCardToWarn,
  claimCardWithExpiredLots,
  markLotsWarned,
} from './expiryQueries.js';
import { expireLots } from './ledgerQueries.js';

async function warnCardOwner(client, card, now) {
  // Empty if another process warned the owner just before this one got the card's lock.
  const lots = await markLotsWarned(client, { cardId: card.id, now });
  if (lots.length === 0 || !card.bonusMailEnabled) {
    return;
  }

  await enqueueMail(client, {
    userId: card.userId,
    template: lots.length === 1 ? 'bonusExpiry' : 'bonusExpiryRange',
    parameters: {
      count: sumBonusAmounts(lots),
      firstDate: lots[0].expiresAt,
      lastDate: lots.at(-1).expiresAt,
    },
    now,
  });
}

function createCardJob({ name, claimCard, processCard }) {
  return {
    name,
    intervalMs: MS_PER_MINUTE,
    run: ({ pool, clock }, signal) =>
      drainQueue(signal, () =>
        runInTransaction(pool, async client => {
          const now = clock.getNow();
          const card = await claimCard(client, now);
          if (card) {
            await processCard(client, card, now);
          }
          return card;
        }),
      ),
  };
}

export const loyaltyJobs = [
  createCardJob({
    name: 'bonusExpiry',
    claimCard: claimCardWithExpiredLots,
    processCard: (client, card, now) =>
      expireLots(client, { cardId: card.id, now }),
  }),
  createCardJob({
    name: 'bonusExpiryWarning',
    claimCard: claimCardToWarn,
    processCard: warnCardOwner,
  }),
];
