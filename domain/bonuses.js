import { calculatePercentage, KOPECKS_PER_RUBLE } from './money.js';
import { getMoscowDate } from './moscowTime.js';

export const MAX_BONUS_SPEND_PERCENT = 30;
export const BONUS_ACCRUAL_PERCENT = 3;
export const BONUS_LIFETIME_DAYS = 180;
export const BONUS_EXPIRING_WINDOW_DAYS = 30;
export const BONUS_WARNING_DAYS = 7;

export const LOYALTY_TIERS = [
  { tier: 'base', discountPercent: 0, minPaidTotalKopecks: 0 },
  { tier: 'silver', discountPercent: 3, minPaidTotalKopecks: 1_000_000 },
  { tier: 'gold', discountPercent: 5, minPaidTotalKopecks: 3_000_000 },
];

export function getLoyaltyTier(paidTotalKopecks) {
  return LOYALTY_TIERS.findLast(
    ({ minPaidTotalKopecks }) => paidTotalKopecks >= minPaidTotalKopecks,
  );
}

/** Returns the tier after the one that `paidTotalKopecks` has reached, or null at the highest. */
export function getNextLoyaltyTier(paidTotalKopecks) {
  return (
    LOYALTY_TIERS.find(
      ({ minPaidTotalKopecks }) => paidTotalKopecks < minPaidTotalKopecks,
    ) ?? null
  );
}

export function sumBonusAmounts(entries) {
  return entries.reduce((sum, { amount }) => sum + amount, 0);
}

/** Returns a card that was read earlier, less the bonuses that have expired by `now`. */
export function excludeExpiredBonuses(card, now) {
  const today = getMoscowDate(now);
  const expiredAmount = sumBonusAmounts(
    card.expiringBonuses.filter(({ expiresAt }) => expiresAt < today),
  );

  return {
    ...card,
    balance: card.balance - expiredAmount,
    expiringBonuses: card.expiringBonuses.filter(
      ({ expiresAt }) => expiresAt >= today,
    ),
  };
}

export function calculateMaxBonusSpend({
  subtotalKopecks,
  discountKopecks,
  balance,
}) {
  const capKopecks = calculatePercentage(
    subtotalKopecks - discountKopecks,
    MAX_BONUS_SPEND_PERCENT,
  );

  return Math.min(balance, Math.floor(capKopecks / KOPECKS_PER_RUBLE));
}

export function calculateBonusAccrual(paidKopecks) {
  const accrualKopecks = calculatePercentage(
    paidKopecks,
    BONUS_ACCRUAL_PERCENT,
  );

  return Math.floor(accrualKopecks / KOPECKS_PER_RUBLE);
}
