import { z } from 'zod';

const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;
export const MAX_PRICE_KOPECKS = 5_000_000_000;

const MAX_SERIAL_ID = 2 ** 31 - 1;

/** The id of a product, category, pharmacy or promotion. */
export const serialIdSchema = z
  .string('invalidId')
  .refine(
    id => /^[1-9]\d{0,9}$/.test(id) && Number(id) <= MAX_SERIAL_ID,
    'invalidId',
  );

/** The id of a resource that belongs to a customer. */
export const uuidSchema = z.guid('invalidId');

/** An id that the client generates, so that a retry is recognized. */
export const clientIdSchema = z
  .string('invalidId')
  .regex(/^[\x21-\x7E]{1,128}$/, 'invalidId');

// PostgreSQL rejects the year 0000, which ISO 8601 allows.
const hasSupportedYear = text => /^(19|2\d)/.test(text);

// It also rejects an offset past 15:59, and a very long fraction of a second.
const SUPPORTED_TIME_PATTERN = /T[\d:]+(\.\d{1,9})?(Z|[+-](0\d|1[0-5]):\d\d)$/;

export const dateSchema = z.iso
  .date('invalidDate')
  .refine(hasSupportedYear, 'invalidDate');
export const dateTimeSchema = z.iso
  .datetime({ offset: true, error: 'invalidDate' })
  .regex(SUPPORTED_TIME_PATTERN, 'invalidDate')
  .refine(hasSupportedYear, 'invalidDate');
export const timeOfDaySchema = z
  .string('invalidTime')
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'invalidTime');

export const kopecksSchema = z.int('invalidAmount').min(0, 'invalidAmount');
export const priceSchema = kopecksSchema.max(
  MAX_PRICE_KOPECKS,
  'invalidAmount',
);

export const coordinatesShape = {
  lat: z
    .number('invalidPoint')
    .min(-90, 'invalidPoint')
    .max(90, 'invalidPoint'),
  lng: z
    .number('invalidPoint')
    .min(-180, 'invalidPoint')
    .max(180, 'invalidPoint'),
};

/** A value of another type gets zod's own message, since the field is not empty. */
export const requiredStringSchema = z.string({
  error: ({ input }) =>
    input === undefined || input === null ? 'required' : undefined,
});

/** Trimmed text, possibly empty, without the NUL and lone surrogates that PostgreSQL cannot store. */
export function createTextSchema(maxLength) {
  return requiredStringSchema
    .trim()
    .max(maxLength, 'tooLong')
    .refine(
      text => !text.includes('\0') && !/\p{Cs}/u.test(text),
      'invalidCharacter',
    );
}

export function createRequiredTextSchema(maxLength) {
  return createTextSchema(maxLength).min(1, 'required');
}

/** Text that may be omitted; empty text becomes null. */
export function createOptionalTextSchema(maxLength) {
  return createTextSchema(maxLength)
    .transform(text => text || null)
    .nullish();
}

/** Checks the length first, so that the items of an oversized array are not parsed. */
export function createBoundedArraySchema(itemSchema, maxCount, messageKey) {
  return z
    .array(z.unknown())
    .max(maxCount, messageKey)
    .pipe(z.array(itemSchema));
}

export function createListSchema(itemSchema) {
  return z.object({ items: z.array(itemSchema) });
}

export function createPageSchema(itemSchema) {
  return createListSchema(itemSchema).extend({
    nextCursor: z.string().nullable(),
  });
}

/** The query of a list whose cursor is a row's sequence number. */
export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/, 'invalidCursor')
    .optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(DEFAULT_PAGE_SIZE),
});

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    details: z.unknown(),
  }),
});

export const serialIdParamsSchema = z.object({ id: serialIdSchema });
export const uuidParamsSchema = z.object({ id: uuidSchema });
