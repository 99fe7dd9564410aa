import { text as readAllText } from 'node:stream/consumers';
import { z } from 'zod';
import { saveServiceArea } from '../features/pharmacies/importQueries.js';
import { CommandError } from '../platform/command.js';
import { runImportTransaction } from './transactions.js';
import { hasSwappedCoordinates } from './values/coordinates.js';

const positionSchema = z
  .tuple([z.number(), z.number()], z.number())
  .refine(
    ([lng, lat]) => Math.abs(lng) <= 180 && Math.abs(lat) <= 90,
    'a position must be in degrees (WGS 84)',
  )
  .transform(([lng, lat]) => [lng, lat]);

const ringSchema = z
  .array(positionSchema)
  .min(4, 'a ring needs at least 4 positions')
  .refine(
    ring => String(ring[0]) === String(ring.at(-1)),
    'a ring must end at its first position',
  )
  .refine(
    ring => !ring.every(([lng, lat]) => hasSwappedCoordinates({ lat, lng })),
    'lat and lng are swapped; a position is [lng, lat], as in [37.62, 55.75]',
  );

const polygonSchema = z.array(ringSchema).min(1);

const COORDINATES_SCHEMAS = new Map([
  ['Polygon', polygonSchema],
  ['MultiPolygon', z.array(polygonSchema).min(1)],
]);

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new CommandError(`The file is not valid GeoJSON: ${error.message}.`);
  }
}

function listGeometries(node) {
  const children =
    node?.type === 'Feature'
      ? [node.geometry]
      : (node?.features ?? node?.geometries);

  return Array.isArray(children) ? children.flatMap(listGeometries) : [node];
}

function createFeature({ type, coordinates }, index) {
  const { data, error } = COORDINATES_SCHEMAS.get(type).safeParse(coordinates);
  if (error) {
    const [{ path, message }] = error.issues;
    throw new CommandError(
      `${type} ${index + 1}, coordinates${path.map(key => `[${key}]`).join('')}: ${message}.`,
    );
  }

  // The area is public, so the file's properties are not kept.
  return {
    type: 'Feature',
    properties: {},
    geometry: { type, coordinates: data },
  };
}

export async function importServiceArea({ pool }, { file, report }) {
  const geometries = listGeometries(
    parseJson(await readAllText(file.readText())),
  );
  const features = geometries
    .filter(geometry => COORDINATES_SCHEMAS.has(geometry?.type))
    .map(createFeature);

  if (features.length === 0) {
    throw new CommandError(
      'The file holds no GeoJSON Polygon or MultiPolygon.',
    );
  }
  if (features.length < geometries.length) {
    report.addNote(
      `Ignored geometries that are not polygons: ${geometries.length - features.length}.`,
    );
  }

  await runImportTransaction(pool, client =>
    saveServiceArea(client, { type: 'FeatureCollection', features }),
  );
  return { geometryCount: features.length };
}
