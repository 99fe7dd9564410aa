import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpImportTests } from '../../support/importFiles.js';

const { server, importFile } = await setUpImportTests();

const RING = [
  [37.4, 55.6],
  [37.8, 55.6],
  [37.8, 55.9],
  [37.4, 55.9],
  [37.4, 55.6],
];
const POLYGON = { type: 'Polygon', coordinates: [RING] };
const POINT = { type: 'Point', coordinates: RING[0] };

function importArea(geojson) {
  return importFile('service-area', JSON.stringify(geojson));
}

function importRing(ring) {
  return importArea({ type: 'Polygon', coordinates: [ring] });
}

async function listGeometries() {
  const { body } = await server.api.get('/delivery/area');

  return body.features.map(feature => feature.geometry);
}

test('keeps only the polygons of a FeatureCollection', async () => {
  await importArea({
    type: 'FeatureCollection',
    features: [POINT, POLYGON, null].map(geometry => ({
      type: 'Feature',
      geometry,
    })),
  });

  assert.deepEqual(await listGeometries(), [POLYGON]);
});

test('replaces the stored area', async () => {
  const multiPolygon = { type: 'MultiPolygon', coordinates: [[RING]] };
  await importArea(POLYGON);

  await importArea(multiPolygon);

  assert.deepEqual(await listGeometries(), [multiPolygon]);
});

test('rejects a file with no polygon', async () => {
  await assert.rejects(importArea(POINT), /no GeoJSON Polygon/);
});

test('rejects broken JSON', async () => {
  await assert.rejects(
    importFile('service-area', '{"type":'),
    /not valid GeoJSON/,
  );
});

test('rejects an open ring', async () => {
  await assert.rejects(
    importRing(RING.slice(0, -1)),
    /coordinates\[0\]: a ring must end at its first position/,
  );
});

test('rejects positions in [lat, lng] order', async () => {
  await assert.rejects(
    importRing(RING.map(([lng, lat]) => [lat, lng])),
    /lat and lng are swapped/,
  );
});

test('rejects projected coordinates', async () => {
  await assert.rejects(
    importRing(RING.map(([lng, lat]) => [lng * 1e5, lat * 1e5])),
    /must be in degrees/,
  );
});
