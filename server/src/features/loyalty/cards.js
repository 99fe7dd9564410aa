import { randomInt } from 'node:crypto';
import { calculateCheckDigit } from '@calendula/domain/barcodes.js';
import { queryRow, queryRows } from '../../platform/database.js';

// GS1 reserves the prefix 2 for use inside one company.
function generateCardBarcode() {
  const digits = String(randomInt(200_000_000_000, 300_000_000_000));

  return digits + calculateCheckDigit(digits);
}

/** Locks a customer's card, which serializes their checkouts and every change of their balance. */
export function lockCardOfUser(client, userId) {
  return queryRow(
    client,
    'SELECT id FROM loyalty_cards WHERE user_id = $1 FOR NO KEY UPDATE',
    [userId],
  );
}

export async function ensureCard(client, userId) {
  // Repeats only if the random barcode is taken.
  while (
    !(await queryRow(
      client,
      'SELECT id FROM loyalty_cards WHERE user_id = $1',
      [userId],
    ))
  ) {
    await queryRows(
      client,
      `INSERT INTO loyalty_cards (user_id, barcode)
       VALUES ($1, $2)
       ON CONFLICT DO NOTHING`,
      [userId, generateCardBarcode()],
    );
  }
}
