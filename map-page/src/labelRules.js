import {
  CenteredTextSymbolizer,
  CircleSymbolizer,
  LineLabelPlacement,
  LineLabelSymbolizer,
  OffsetTextSymbolizer,
  Padding,
  TextPlacements,
  linear,
} from 'protomaps-leaflet';
import { createKindFilter, isVisibleAtZoom } from './paintRules.js';
import { palette } from './palette.js';

const FONT_FAMILY = 'Lato, system-ui, sans-serif';
const HALO = { stroke: palette.halo, width: 1.25, lineHeight: 1.25 };

// The platforms of an interchange share a name, and get one label.
const INTERCHANGE_RADIUS_PX = 120;

const STATION_NAME_POSITIONS = [
  { placements: [TextPlacements.E], offsetX: 8 },
  { placements: [TextPlacements.W], offsetX: -8 },
];

// Wide margins thin the labels out when the map is zoomed out.
const getLabelMargin = linear([
  [11, 14],
  [14, 2],
]);

function createPlaceRule(kind, style, zoomRange) {
  return {
    dataLayer: 'labels',
    filter: createKindFilter(kind),
    symbolizer: new Padding(
      getLabelMargin,
      new CenteredTextSymbolizer({ ...HALO, ...style }),
    ),
    ...zoomRange,
  };
}

// OffsetTextSymbolizer tries only its first placement, so each side gets its own.
function createStationNameSymbolizer() {
  const symbolizers = STATION_NAME_POSITIONS.map(
    position =>
      new OffsetTextSymbolizer({
        ...HALO,
        font: `700 11px ${FONT_FAMILY}`,
        fill: palette.placeText,
        ...position,
      }),
  );

  function placeLabel(symbolizer, layout, geometry, feature) {
    const margin = getLabelMargin(layout.zoom);

    return (symbolizer.place(layout, geometry, feature) ?? []).map(label => ({
      ...label,
      bboxes: label.bboxes.map(box => ({
        ...box,
        minY: box.minY - margin,
        maxY: box.maxY + margin,
      })),
      deduplicationKey: feature.props.name,
      deduplicationDistance: INTERCHANGE_RADIUS_PX,
    }));
  }

  return {
    place: (layout, geometry, feature) =>
      symbolizers
        .flatMap(symbolizer =>
          placeLabel(symbolizer, layout, geometry, feature),
        )
        .filter(label => !layout.index.labelCollides(label, layout.order))
        .slice(0, 1),
  };
}

// An earlier rule wins a collision.
export const labelRules = [
  createPlaceRule('town', {
    font: `700 12px ${FONT_FAMILY}`,
    fill: palette.placeText,
  }),
  {
    dataLayer: 'metro-stations',
    minzoom: 11,
    symbolizer: new CircleSymbolizer({
      radius: linear([
        [11, 2.5],
        [15, 5],
      ]),
      fill: (zoom, { props }) => props.color,
      stroke: palette.street,
      width: 1.5,
    }),
  },
  {
    dataLayer: 'metro-stations',
    minzoom: 12,
    symbolizer: createStationNameSymbolizer(),
  },
  createPlaceRule(
    'district',
    {
      font: `700 10px ${FONT_FAMILY}`,
      fill: palette.districtText,
      textTransform: 'uppercase',
    },
    { minzoom: 11, maxzoom: 14 },
  ),
  createPlaceRule('park', {
    font: `italic 11px ${FONT_FAMILY}`,
    fill: palette.parkText,
  }),
  {
    dataLayer: 'roads',
    filter: (zoom, feature) =>
      isVisibleAtZoom(zoom, feature) &&
      (zoom >= 13 || feature.props.kind === 'motorway'),
    symbolizer: new LineLabelSymbolizer({
      ...HALO,
      font: `10.5px ${FONT_FAMILY}`,
      fill: palette.streetText,
      position: LineLabelPlacement.Center,
      repeatDistance: 320,
    }),
  },
  {
    dataLayer: 'rivers',
    minzoom: 13,
    symbolizer: new LineLabelSymbolizer({
      font: `italic 11px ${FONT_FAMILY}`,
      fill: palette.waterText,
      position: LineLabelPlacement.Center,
      repeatDistance: 400,
    }),
  },
];
