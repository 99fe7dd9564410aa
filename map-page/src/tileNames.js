// A 512-pixel tile of zoom z is drawn at map zoom z + 1, and the last one is scaled up beyond that.
export const MIN_TILE_ZOOM = 8;
export const MAX_TILE_ZOOM = 12;

export function getTileName(z, x, y) {
  return `${z}-${x}-${y}`;
}
