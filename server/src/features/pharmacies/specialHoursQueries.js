import { queryRow, queryRows } from '../../platform/database.js';

const SPECIAL_HOURS_COLUMNS = `id::text, pharmacy_id::text AS "pharmacyId", date, intervals`;

export function listSpecialHours(client, fromDate) {
  return queryRows(
    client,
    `SELECT ${SPECIAL_HOURS_COLUMNS}
     FROM special_hours
     WHERE date >= $1
     ORDER BY date, pharmacy_id NULLS FIRST`,
    [fromDate],
  );
}

export function upsertSpecialHours(client, { pharmacyId, date, intervals }) {
  return queryRow(
    client,
    `INSERT INTO special_hours (pharmacy_id, date, intervals)
     VALUES ($1, $2, $3)
     ON CONFLICT (date, pharmacy_id) DO UPDATE SET intervals = excluded.intervals
     RETURNING ${SPECIAL_HOURS_COLUMNS}`,
    // pg would encode a JavaScript array as a PostgreSQL array.
    [pharmacyId, date, JSON.stringify(intervals)],
  );
}

export function deleteSpecialHours(client, id) {
  return queryRow(
    client,
    `DELETE FROM special_hours
     WHERE id = $1
     RETURNING ${SPECIAL_HOURS_COLUMNS}`,
    [id],
  );
}
