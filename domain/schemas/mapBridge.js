import { z } from 'zod';
import { coordinatesShape } from './common.js';

/** The area that the bundled tiles cover. */
export const MAP_BOUNDS = { south: 55.1, west: 36.75, north: 56.1, east: 38.2 };
export const MIN_MAP_ZOOM = 9;
export const MAX_MAP_ZOOM = 17;
export const CITY_VIEW = { center: { lat: 55.751, lng: 37.618 }, zoom: 10 };

const pointSchema = z.object(coordinatesShape);
const zoomSchema = z.number().min(MIN_MAP_ZOOM).max(MAX_MAP_ZOOM);

const markerSchema = pointSchema.extend({
  id: z.string(),
  label: z.string(),
  stock: z
    .object({
      qty: z.int().min(0),
      tone: z.enum(['success', 'pending', 'neutral']),
    })
    .nullable(),
});

function createMessageSchema(type, shape = {}) {
  return z.object({ type: z.literal(type), ...shape });
}

/** Encodes a message as the JSON text that crosses the bridge, and decodes it; both directions validate. */
function createMessageCodec(messageSchemas) {
  return z.codec(z.string(), z.discriminatedUnion('type', messageSchemas), {
    decode(text, context) {
      try {
        return JSON.parse(text);
      } catch (error) {
        context.issues.push({
          code: 'invalid_format',
          format: 'json',
          input: text,
          message: error.message,
        });

        return z.NEVER;
      }
    },
    encode: message => JSON.stringify(message),
  });
}

/** From the app to the page. */
export const mapCommandCodec = createMessageCodec([
  createMessageSchema('setPadding', {
    top: z.number().min(0),
    bottom: z.number().min(0),
  }),
  createMessageSchema('setView', { center: pointSchema, zoom: zoomSchema }),
  createMessageSchema('changeZoom', { delta: z.literal([-1, 1]) }),
  createMessageSchema('setMarkers', {
    markers: z.array(markerSchema),
    clusterLabel: z.string(),
  }),
  createMessageSchema('selectMarker', { id: z.string().nullable() }),
  createMessageSchema('setUserLocation', { point: pointSchema.nullable() }),
  createMessageSchema('setPin', { point: pointSchema.nullable() }),
  createMessageSchema('setServiceArea', {
    // The coordinates of a GeoJSON MultiPolygon.
    polygons: z.array(z.array(z.array(z.array(z.number())))),
  }),
]);

/** From the page to the app. */
export const mapEventCodec = createMessageCodec([
  createMessageSchema('ready'),
  createMessageSchema('viewChanged', { center: pointSchema, zoom: zoomSchema }),
  createMessageSchema('markerPressed', { id: z.string() }),
  createMessageSchema('mapPressed', { point: pointSchema }),
  createMessageSchema('pinMoved', { point: pointSchema }),
]);
