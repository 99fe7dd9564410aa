import { MAX_ADDRESS_COUNT } from '@calendula/domain/schemas/users.js';
import { runInTransaction } from '../../platform/database.js';
import { ApiError, assertFound } from '../../platform/errors.js';
import { assertAuthenticated } from '../../platform/guards.js';
import {
  findAddress,
  insertAddress,
  listAddresses,
  updateAddress,
} from './addressQueries.js';
import {
  findActivePharmacyId,
  findUser,
  lockCardOwner,
  lockUser,
  updateUser,
} from './queries.js';

/** Throws a 401 if the account was deleted after the request was authenticated. */
export async function getUser(client, userId) {
  return assertAuthenticated(await findUser(client, userId));
}

/** Returns the owner of a personal coupon or offer, and null for a general one, which has no `cardBarcode`. */
export async function resolveOwnerId(client, cardBarcode) {
  return cardBarcode
    ? assertFound(await lockCardOwner(client, cardBarcode), 'CARD_NOT_FOUND').id
    : null;
}

export async function updateProfile({ pool, clock }, { userId, changes }) {
  if (changes.favoritePharmacyId) {
    assertFound(
      await findActivePharmacyId(pool, changes.favoritePharmacyId),
      'PHARMACY_NOT_FOUND',
    );
  }

  await updateUser(pool, { userId, changes, now: clock.getNow() });
  return getUser(pool, userId);
}

export function addAddress({ pool }, { userId, address }) {
  return runInTransaction(pool, async client => {
    await lockUser(client, userId);
    const addresses = await listAddresses(client, userId);
    if (addresses.length >= MAX_ADDRESS_COUNT) {
      throw new ApiError(
        422,
        'TOO_MANY_ADDRESSES',
        `The user has ${addresses.length} addresses`,
        {
          maxCount: MAX_ADDRESS_COUNT,
        },
      );
    }

    return insertAddress(client, { ...address, userId });
  });
}

export async function getAddress(client, { userId, addressId }) {
  return assertFound(
    await findAddress(client, { userId, addressId }),
    'ADDRESS_NOT_FOUND',
  );
}

export function changeAddress({ pool }, { userId, addressId, changes }) {
  return runInTransaction(pool, async client => {
    await lockUser(client, userId);
    const address = await getAddress(client, { userId, addressId });

    return assertFound(
      await updateAddress(client, { ...address, ...changes }),
      'ADDRESS_NOT_FOUND',
    );
  });
}
