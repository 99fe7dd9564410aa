import fs from 'node:fs';
import path from 'node:path';
import { zipSync } from 'fflate';
import geojsonvt from 'geojson-vt';
import vtpbf from 'vt-pbf';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM, getTileName } from './src/tileNames.js';

const DATA_DIRECTORY = path.join(import.meta.dirname, 'data');

// A tile at MAX_TILE_ZOOM is 5.5 km wide, so a coordinate unit is 0.7 m.
const TILE_OPTIONS = { extent: 8192, buffer: 256, maxZoom: MAX_TILE_ZOOM };

function readLayer(layerName) {
  return JSON.parse(
    fs.readFileSync(path.join(DATA_DIRECTORY, `${layerName}.geojson`), 'utf8'),
  );
}

function createLayerIndexes() {
  return fs
    .readdirSync(DATA_DIRECTORY)
    .filter(fileName => fileName.endsWith('.geojson'))
    .map(fileName => path.basename(fileName, '.geojson'))
    .map(name => [name, geojsonvt(readLayer(name), TILE_OPTIONS)]);
}

/** Returns `[name, bytes]` for each non-empty tile at or under `z/x/y`. */
function encodeTiles(layerIndexes, z, x, y) {
  const layers = layerIndexes
    .map(([name, index]) => [name, index.getTile(z, x, y)])
    .filter(([, tile]) => tile?.features.length > 0);
  if (z > MAX_TILE_ZOOM || layers.length === 0) {
    return [];
  }

  const childTiles = [0, 1].flatMap(column =>
    [0, 1].flatMap(row =>
      encodeTiles(layerIndexes, z + 1, 2 * x + column, 2 * y + row),
    ),
  );
  if (z < MIN_TILE_ZOOM) {
    return childTiles;
  }

  const bytes = vtpbf.fromGeojsonVt(Object.fromEntries(layers), {
    version: 2,
    extent: TILE_OPTIONS.extent,
  });

  return [[getTileName(z, x, y), bytes], ...childTiles];
}

/** Returns a ZIP archive of vector tiles with a layer for each file in `data/`. */
export function buildTileArchive() {
  const tiles = encodeTiles(createLayerIndexes(), 0, 0, 0);

  // A fixed modification time keeps the build reproducible.
  return zipSync(Object.fromEntries(tiles), {
    level: 9,
    mtime: '2000-01-01T00:00',
  });
}

export function listMetroStations() {
  return readLayer('metro-stations').features.map(
    ({ properties: { name, color }, geometry: { coordinates } }) => ({
      name,
      color,
      lat: coordinates[1],
      lng: coordinates[0],
    }),
  );
}
