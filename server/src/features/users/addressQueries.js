import { queryRow, queryRows } from '../../platform/database.js';

const ADDRESS_COLUMNS =
  'id, user_id AS "userId", line, apartment, comment, lat, lng';

export function listAddresses(client, userId) {
  return queryRows(
    client,
    `SELECT ${ADDRESS_COLUMNS}
     FROM addresses
     WHERE user_id = $1
     ORDER BY position DESC`,
    [userId],
  );
}

export function findAddress(client, { userId, addressId }) {
  return queryRow(
    client,
    `SELECT ${ADDRESS_COLUMNS}
     FROM addresses
     WHERE user_id = $1 AND id = $2`,
    [userId, addressId],
  );
}

export function insertAddress(
  client,
  { userId, line, apartment, comment, lat, lng },
) {
  return queryRow(
    client,
    `INSERT INTO addresses (user_id, line, apartment, comment, lat, lng)
     VALUES ($1, $2, $3, $4, $5, $6)
     RETURNING ${ADDRESS_COLUMNS}`,
    [userId, line, apartment, comment, lat, lng],
  );
}

export function updateAddress(
  client,
  { id, line, apartment, comment, lat, lng },
) {
  return queryRow(
    client,
    `UPDATE addresses
     SET line = $2, apartment = $3, comment = $4, lat = $5, lng = $6
     WHERE id = $1
     RETURNING ${ADDRESS_COLUMNS}`,
    [id, line, apartment, comment, lat, lng],
  );
}

export function deleteAddress(client, { userId, addressId }) {
  return queryRow(
    client,
    `DELETE FROM addresses
     WHERE user_id = $1 AND id = $2
     RETURNING ${ADDRESS_COLUMNS}`,
    [userId, addressId],
  );
}
