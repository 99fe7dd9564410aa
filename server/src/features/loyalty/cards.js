import { randomInt } from 'node:crypto';
import { calculateCheckDigit } from '@calendula/domain/barcodes.js';
import { getLoyaltyTier } from '@calendula/domain/bonuses.js';
import { assertFound } from '../../platform/errors.js';
import {
  findCardByBarcode,
  findCardOfUser,
  findCardWithBalance,
  insertCard,
} from './cardQueries.js';

// GS1 reserves the prefix 2 for use inside one company.
function generateCardBarcode() {
  const digits = String(randomInt(200_000_000_000, 300_000_000_000));

  return digits + calculateCheckDigit(digits);
}

export function assertCardFound(card) {
  return assertFound(card, 'CARD_NOT_FOUND');
}

/** Returns the card's `id` and `userId`. */
export async function resolveCardBarcode(client, barcode) {
  return assertCardFound(await findCardByBarcode(client, barcode));
}

export async function getCard(client, { cardId, now }) {
  const card = assertCardFound(
    await findCardWithBalance(client, { cardId, now }),
  );
  const { tier, discountPercent } = getLoyaltyTier(card.paidTotalKopecks);

  return { ...card, tier, discountPercent };
}

export async function ensureCard(client, userId) {
  // Repeats only if the random barcode is taken.
  while (!(await findCardOfUser(client, userId))) {
    await insertCard(client, { userId, barcode: generateCardBarcode() });
  }
}
