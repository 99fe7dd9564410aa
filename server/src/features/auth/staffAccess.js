import { DEFAULT_LANGUAGE } from '@calendula/domain/schemas/users.js';
import { CommandError } from '../../platform/command.js';
import { runInTransaction } from '../../platform/database.js';
import { calculateSha256, generateToken } from '../../platform/secrets.js';
import { findPharmacyIdByCode } from '../pharmacies/queries.js';
import { ensureAccount } from './sessions.js';
import {
  insertStaffToken,
  listStaffAccess,
  revokeStaffIds,
  upsertStaffAccount,
} from './staffQueries.js';

export const STAFF_TOKEN_PREFIX = 'staff_';

async function resolvePharmacyId(client, { role, pharmacyCode }) {
  if (pharmacyCode === undefined) {
    return null;
  }
  if (role === 'admin') {
    throw new CommandError(
      'The admin role covers every pharmacy; omit --pharmacy',
    );
  }

  const pharmacyId = await findPharmacyIdByCode(client, pharmacyCode);
  if (!pharmacyId) {
    throw new CommandError(`No pharmacy has the code "${pharmacyCode}"`);
  }
  return pharmacyId;
}

export async function createStaffToken({ pool }, { name, role, pharmacyCode }) {
  const token = STAFF_TOKEN_PREFIX + generateToken();
  const pharmacyId = await resolvePharmacyId(pool, { role, pharmacyCode });

  await insertStaffToken(pool, {
    tokenHash: calculateSha256(token),
    name,
    role,
    pharmacyId,
  });
  return token;
}

export function grantStaffRole({ pool, clock }, { email, role, pharmacyCode }) {
  return runInTransaction(pool, async client => {
    const pharmacyId = await resolvePharmacyId(client, { role, pharmacyCode });
    const userId = await ensureAccount(client, {
      email,
      language: DEFAULT_LANGUAGE,
      now: clock.getNow(),
    });

    await upsertStaffAccount(client, { userId, role, pharmacyId });
  });
}

/** `identifier` is an id, an account's email or a token's name. Returns what it revoked. */
export async function revokeStaffAccess({ pool }, identifier) {
  const matches = (await listStaffAccess(pool)).filter(
    ({ id, name }) =>
      id === identifier ||
      name.toLowerCase() === identifier.trim().toLowerCase(),
  );
  if (matches.length === 0) {
    throw new CommandError(`No staff account or token matches "${identifier}"`);
  }

  await revokeStaffIds(
    pool,
    matches.map(({ id }) => id),
  );
  return matches;
}
