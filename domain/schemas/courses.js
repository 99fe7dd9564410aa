import { z } from 'zod';
import { getDatePart } from '../localTime.js';
import {
  clientIdSchema,
  createBoundedArraySchema,
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  dateTimeSchema,
  pageQuerySchema,
  serialIdSchema,
  timeOfDaySchema,
} from './common.js';

export const MAX_COURSE_TITLE_LENGTH = 200;
export const MAX_TIMES_PER_DAY = 12;
export const MAX_PAST_SCHEDULE_COUNT = 50;
export const MAX_SYNC_COURSE_COUNT = 20;
export const MAX_SYNC_DOSE_EVENT_COUNT = 500;

const MAX_COURSE_DAYS = 365;
const MAX_DOSE_LENGTH = 60;

const localDateTimeSchema = z
  .string('invalidDate')
  .regex(/^.{10}T([01]\d|2[0-3]):[0-5]\d$/, 'invalidDate')
  .refine(
    text => dateSchema.safeParse(getDatePart(text)).success,
    'invalidDate',
  );

const scheduleSchema = z.object({
  dose: createTextSchema(MAX_DOSE_LENGTH),
  timesOfDay: z
    .array(timeOfDaySchema, 'timeRequired')
    .min(1, 'timeRequired')
    .max(MAX_TIMES_PER_DAY, 'tooManyTimes')
    .refine(times => new Set(times).size === times.length, 'duplicateTime')
    .transform(times => [...times].sort()),
  startDate: dateSchema,
  days: z
    .int('invalidCourseDays')
    .min(1, 'invalidCourseDays')
    .max(MAX_COURSE_DAYS, 'invalidCourseDays'),
});

/** The fields that the customer enters. */
export const courseFieldsSchema = scheduleSchema.extend({
  title: createRequiredTextSchema(MAX_COURSE_TITLE_LENGTH),
});

const courseInputSchema = courseFieldsSchema.extend({
  id: clientIdSchema,
  productId: serialIdSchema.nullable().default(null),
  pastSchedules: z
    .array(scheduleSchema.extend({ replacedAt: localDateTimeSchema }))
    .max(MAX_PAST_SCHEDULE_COUNT)
    .default([]),
  deletedAt: localDateTimeSchema.nullable().default(null),
  updatedAt: dateTimeSchema,
});

const courseSchema = courseInputSchema.extend({
  product: z
    .object({ form: z.string().nullable(), images: z.array(z.string()) })
    .nullable(),
});

const doseEventSchema = z.object({
  courseId: clientIdSchema,
  scheduledAt: localDateTimeSchema,
  state: z.enum(['pending', 'taken', 'skipped']),
  updatedAt: dateTimeSchema,
});

export const courseSyncRequestSchema = z.object({
  cursor: pageQuerySchema.shape.cursor.nullable(),
  courses: createBoundedArraySchema(
    courseInputSchema,
    MAX_SYNC_COURSE_COUNT,
  ).default([]),
  doseEvents: createBoundedArraySchema(
    doseEventSchema,
    MAX_SYNC_DOSE_EVENT_COUNT,
  ).default([]),
});

export const courseSyncResponseSchema = z.object({
  cursor: z.string(),
  hasMore: z.boolean(),
  courses: z.array(courseSchema),
  doseEvents: z.array(doseEventSchema),
});
