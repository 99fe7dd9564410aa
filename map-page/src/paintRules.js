import {
  LineSymbolizer,
  PolygonSymbolizer,
  exp,
  linear,
} from 'protomaps-leaflet';
import { palette } from './palette.js';

// At Moscow's latitude.
const METERS_PER_PIXEL_AT_ZOOM_0 = 88_100;
const ROUNDED_LINE = { lineCap: 'round', lineJoin: 'round' };

const STREET_COLORS = { fill: palette.street, casing: palette.streetCasing };
const HIGHWAY_COLORS = { fill: palette.highway, casing: palette.highwayCasing };

// In drawing order.
const ROAD_STYLES = [
  { kind: 'secondary', widthFactor: 0.6, ...STREET_COLORS },
  { kind: 'primary', widthFactor: 0.85, ...STREET_COLORS },
  { kind: 'trunk', widthFactor: 1, ...HIGHWAY_COLORS },
  { kind: 'motorway', widthFactor: 1.5, ...HIGHWAY_COLORS },
];

const getRoadWidth = exp(1.4, [
  [9, 1],
  [13, 6],
  [17, 26],
]);

const getCasingWidth = linear([
  [9, 0.6],
  [13, 1.6],
]);

export function isVisibleAtZoom(zoom, { props }) {
  return zoom >= (props.minZoom ?? 0) && zoom <= (props.maxZoom ?? Infinity);
}

export function createKindFilter(kind) {
  return (zoom, feature) =>
    feature.props.kind === kind && isVisibleAtZoom(zoom, feature);
}

function createRoadRule(kind, color, width) {
  return {
    dataLayer: 'roads',
    filter: createKindFilter(kind),
    symbolizer: new LineSymbolizer({ color, width, ...ROUNDED_LINE }),
  };
}

export const paintRules = [
  {
    dataLayer: 'urban-areas',
    symbolizer: new PolygonSymbolizer({ fill: palette.urbanArea }),
  },
  {
    dataLayer: 'parks',
    symbolizer: new PolygonSymbolizer({ fill: palette.park }),
  },
  {
    dataLayer: 'landmarks',
    symbolizer: new PolygonSymbolizer({
      fill: palette.landmark,
      stroke: palette.landmarkOutline,
      width: 1,
    }),
  },
  {
    dataLayer: 'rivers',
    symbolizer: new LineSymbolizer({
      color: palette.water,
      width: (zoom, { props }) =>
        1 + (props.width * 2 ** zoom) / METERS_PER_PIXEL_AT_ZOOM_0,
      ...ROUNDED_LINE,
    }),
  },
  {
    dataLayer: 'railways',
    filter: isVisibleAtZoom,
    symbolizer: new LineSymbolizer({ color: palette.railway, width: 0.7 }),
  },
  ...ROAD_STYLES.map(({ kind, casing, widthFactor }) =>
    createRoadRule(
      kind,
      casing,
      zoom => getRoadWidth(zoom) * widthFactor + getCasingWidth(zoom),
    ),
  ),
  ...ROAD_STYLES.map(({ kind, fill, widthFactor }) =>
    createRoadRule(kind, fill, zoom => getRoadWidth(zoom) * widthFactor),
  ),
  {
    dataLayer: 'metro-lines',
    symbolizer: new LineSymbolizer({
      color: (zoom, { props }) => props.color,
      width: 1.2,
      opacity: linear([
        [10, 0.4],
        [13, 0.2],
      ]),
      ...ROUNDED_LINE,
    }),
  },
];
