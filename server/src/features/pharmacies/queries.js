import { getMoscowDate } from '@calendula/domain/moscowTime.js';
import { queryRow, queryRows } from '../../platform/database.js';

// $1 is today's Moscow date. Yesterday's hours matter too, as they may run past midnight.
const PHARMACY_COLUMNS = `
  id::text, code, name, address, lat, lng, metro, hours, active,
  is_24h AS "is24h",
  CASE WHEN phone_visible THEN phone END AS phone,
  phone_visible AS "phoneVisible",
  delivery_hub AS "deliveryHub",
  (SELECT coalesce(json_agg(day), '[]')
   FROM (SELECT DISTINCT ON (date) date, intervals
         FROM special_hours
         WHERE date >= $1::date - 1
           AND (pharmacy_id IS NULL OR pharmacy_id = pharmacies.id)
         ORDER BY date, pharmacy_id NULLS LAST) AS day) AS "specialHours"`;

/** Returns a pharmacy, active or not. */
export function findPharmacy(client, { pharmacyId, now }) {
  return queryRow(
    client,
    `SELECT ${PHARMACY_COLUMNS} FROM pharmacies WHERE id = $2`,
    [getMoscowDate(now), pharmacyId],
  );
}

export async function findPharmacyIdByCode(client, code) {
  const pharmacy = await queryRow(
    client,
    'SELECT id::text FROM pharmacies WHERE code = $1',
    [code],
  );

  return pharmacy?.id ?? null;
}

export function listAllPharmacies(client, now) {
  return queryRows(
    client,
    `SELECT ${PHARMACY_COLUMNS} FROM pharmacies ORDER BY code`,
    [getMoscowDate(now)],
  );
}

/** Returns `{items}` as JSON text, which spares the process parsing and serializing every pharmacy. */
export async function getActivePharmaciesJson(client, now) {
  const { json } = await queryRow(
    client,
    `SELECT json_build_object('items', coalesce(json_agg(pharmacy), '[]'))::text AS json
     FROM (SELECT ${PHARMACY_COLUMNS}
           FROM pharmacies
           WHERE active
           ORDER BY pharmacies.id) AS pharmacy`,
    [getMoscowDate(now)],
  );

  return json;
}

export function listDeliveryHubs(client, now) {
  return queryRows(
    client,
    `SELECT ${PHARMACY_COLUMNS}
     FROM pharmacies
     WHERE active AND delivery_hub
     ORDER BY pharmacies.id`,
    [getMoscowDate(now)],
  );
}

/** Returns a GeoJSON FeatureCollection, which is empty until the operator imports one. */
export async function getServiceArea(client) {
  const row = await queryRow(client, 'SELECT geojson FROM service_area');

  return row?.geojson ?? { type: 'FeatureCollection', features: [] };
}
