import { sumBonusAmounts } from '@calendula/domain/bonuses.js';
import { MS_PER_MINUTE, toMoscowMoment } from '@calendula/domain/moscowTime.js';
import { createQueueJob } from '../../platform/jobs.js';
import { enqueueMail } from '../../platform/mailOutbox.js';
import {
  claimCardToWarn,
  claimCardWithExpiredLots,
  markLotsWarned,
} from './expiryQueries.js';
import { expireLots } from './ledgerQueries.js';

// A warning becomes due at Moscow midnight, when a mail notification would disturb the customer.
const FIRST_WARNING_HOUR = 10;

function claimCardInDaytime(client, now) {
  return toMoscowMoment(now).hour() >= FIRST_WARNING_HOUR
    ? claimCardToWarn(client, now)
    : null;
}

async function warnCardOwner(client, card, { now }) {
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
    isBulk: true,
    now,
  });
}

export const loyaltyJobs = [
  createQueueJob({
    name: 'bonusExpiry',
    intervalMs: MS_PER_MINUTE,
    claimItem: claimCardWithExpiredLots,
    processItem: (client, card, { now }) =>
      expireLots(client, { cardId: card.id, now }),
  }),
  createQueueJob({
    name: 'bonusExpiryWarning',
    intervalMs: MS_PER_MINUTE,
    claimItem: claimCardInDaytime,
    processItem: warnCardOwner,
  }),
];
