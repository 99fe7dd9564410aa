import { MAX_ADDRESS_COUNT } from '@calendula/domain/schemas/users.js';
import { runInTransaction } from '../../platform/database.js';
import { ApiError, assertFound } from '../../platform/errors.js';
import {
  findAddress,
  insertAddress,
  listAddresses,
  updateAddress,
} from './addressQueries.js';
import {
  findActivePharmacyId,
  findUser,
  lockUser,
  updateUser,
} from './queries.js';

export async function updateProfile({ pool, clock }, { userId, changes }) {
  if (changes.favoritePharmacyId) {
    assertFound(
      await findActivePharmacyId(pool, changes.favoritePharmacyId),
      'PHARMACY_NOT_FOUND',
    );
  }

  await updateUser(pool, { userId, changes, now: clock.getNow() });
  return findUser(pool, userId);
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

export async function changeAddress({ pool }, { userId, addressId, changes }) {
  const address = await getAddress(pool, { userId, addressId });

  return assertFound(
    await updateAddress(pool, { ...address, ...changes }),
    'ADDRESS_NOT_FOUND',
  );
}
