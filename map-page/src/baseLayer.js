import { unzipSync } from 'fflate';
import { leafletLayer } from 'protomaps-leaflet';
import { labelRules } from './labelRules.js';
import { paintRules } from './paintRules.js';
import { palette } from './palette.js';
import { MAX_TILE_ZOOM, getTileName } from './tileNames.js';

function createTileSource(archiveBase64) {
  const tiles = unzipSync(
    Uint8Array.from(atob(archiveBase64), character => character.charCodeAt(0)),
  );

  return {
    async getZxy(z, x, y) {
      const data = tiles[getTileName(z, x, y)];

      return data && { data };
    },
  };
}

export function createBaseLayer(archiveBase64) {
  return leafletLayer({
    url: createTileSource(archiveBase64),
    maxDataZoom: MAX_TILE_ZOOM,
    backgroundColor: palette.countryside,
    paintRules,
    labelRules,
  });
}
