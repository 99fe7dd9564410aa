import { z } from 'zod';
import { hasOverlappingRanges, toMinuteRange } from '../openingHours.js';
import {
  coordinatesShape,
  dateSchema,
  serialIdSchema,
  timeOfDaySchema,
} from './common.js';

export const MAX_INTERVALS_PER_DAY = 4;

const intervalSchema = z.object({
  open: timeOfDaySchema,
  close: timeOfDaySchema,
});

export const pharmacySchema = z.object({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  address: z.string(),
  ...coordinatesShape,
  metro: z.string().nullable(),
  phone: z.string().nullable(),
  phoneVisible: z.boolean(),
  deliveryHub: z.boolean(),
  is24h: z.boolean(),
  hours: z
    .array(intervalSchema.extend({ weekday: z.int().min(1).max(7) }))
    .nullable(),
  specialHours: z.array(
    z.object({ date: z.string(), intervals: z.array(intervalSchema) }),
  ),
});

const intervalInputSchema = intervalSchema.extend({
  close: z.preprocess(
    time => (time === '24:00' ? '00:00' : time),
    timeOfDaySchema,
  ),
});

/** A null `pharmacyId` means every pharmacy, and no intervals mean closed. */
export const specialHoursInputSchema = z.object({
  pharmacyId: serialIdSchema.nullable(),
  date: dateSchema,
  intervals: z
    .array(intervalInputSchema)
    .max(MAX_INTERVALS_PER_DAY, 'tooManyIntervals')
    .refine(
      intervals => !hasOverlappingRanges(intervals.map(toMinuteRange)),
      'overlappingIntervals',
    ),
});

const polygonCoordinatesSchema = z.array(z.array(z.array(z.number())));

export const serviceAreaSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(
    z.object({
      type: z.literal('Feature'),
      geometry: z.discriminatedUnion('type', [
        z.object({
          type: z.literal('Polygon'),
          coordinates: polygonCoordinatesSchema,
        }),
        z.object({
          type: z.literal('MultiPolygon'),
          coordinates: z.array(polygonCoordinatesSchema),
        }),
      ]),
    }),
  ),
});
