import { isDeepStrictEqual } from 'node:util';
import { queryRows } from '../../platform/database.js';

const NEW_PHARMACY_DEFAULTS = {
  is24h: false,
  phoneVisible: false,
  deliveryHub: false,
  active: true,
};

async function getStoredPharmaciesByCode(client) {
  const pharmacies = await queryRows(
    client,
    `SELECT
       code, name, address, lat, lng, hours, is_24h AS "is24h", metro, phone,
       phone_visible AS "phoneVisible", delivery_hub AS "deliveryHub", active
     FROM pharmacies`,
  );

  return new Map(pharmacies.map(pharmacy => [pharmacy.code, pharmacy]));
}

async function upsertPharmacies(client, pharmacies) {
  await queryRows(
    client,
    `INSERT INTO pharmacies (
       code, name, address, lat, lng, hours, is_24h, metro, phone, phone_visible, delivery_hub, active
     )
     SELECT code, name, address, lat, lng, hours, "is24h", metro, phone, "phoneVisible", "deliveryHub", active
     FROM json_to_recordset($1) AS pharmacy (
       code text, name text, address text, lat float8, lng float8, hours jsonb, "is24h" boolean,
       metro text, phone text, "phoneVisible" boolean, "deliveryHub" boolean, active boolean
     )
     ON CONFLICT (code) DO UPDATE
     SET name = excluded.name, address = excluded.address, lat = excluded.lat, lng = excluded.lng,
       hours = excluded.hours, is_24h = excluded.is_24h, metro = excluded.metro, phone = excluded.phone,
       phone_visible = excluded.phone_visible, delivery_hub = excluded.delivery_hub, active = excluded.active`,
    [JSON.stringify(pharmacies)],
  );
}

/** Upserts by `code`. An undefined field keeps its stored value, and null clears it. */
export async function savePharmacies(client, pharmacies) {
  const storedByCode = await getStoredPharmaciesByCode(client);
  const changedPharmacies = pharmacies
    .map(pharmacy => ({
      ...(storedByCode.get(pharmacy.code) ?? NEW_PHARMACY_DEFAULTS),
      ...Object.fromEntries(
        Object.entries(pharmacy).filter(([, value]) => value !== undefined),
      ),
    }))
    .filter(
      pharmacy => !isDeepStrictEqual(pharmacy, storedByCode.get(pharmacy.code)),
    );

  await upsertPharmacies(client, changedPharmacies);

  const updatedCount = changedPharmacies.filter(({ code }) =>
    storedByCode.has(code),
  ).length;
  return {
    createdCount: changedPharmacies.length - updatedCount,
    updatedCount,
    unchangedCount: pharmacies.length - changedPharmacies.length,
  };
}

export async function saveServiceArea(client, featureCollection) {
  await queryRows(
    client,
    `INSERT INTO service_area (geojson)
     VALUES ($1)
     ON CONFLICT (is_singleton) DO UPDATE SET geojson = excluded.geojson`,
    [featureCollection],
  );
}
