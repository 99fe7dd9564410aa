import { z } from 'zod';
import { normalizePhone } from '../phone.js';
import {
  coordinatesShape,
  createOptionalTextSchema,
  createRequiredTextSchema,
  serialIdSchema,
} from './common.js';

export const LANGUAGES = ['ru', 'en'];
export const DEFAULT_LANGUAGE = 'ru';
export const MAX_ADDRESS_COUNT = 20;

export const nameSchema = createRequiredTextSchema(100);

const phoneSchema = createRequiredTextSchema(30)
  .refine(text => normalizePhone(text) !== null, 'invalidPhone')
  .transform(normalizePhone);

export const contactSchema = z.object({
  name: nameSchema,
  phone: phoneSchema,
  personalDataConsent: z.literal(true, 'consentRequired'),
});

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string().nullable(),
  phone: z.string().nullable(),
  favoritePharmacyId: z.string().nullable(),
  cardId: z.string(),
  personalDataConsent: z.boolean(),
  language: z.enum(LANGUAGES),
  orderMailEnabled: z.boolean(),
  bonusMailEnabled: z.boolean(),
  createdAt: z.string(),
});

export const userUpdateSchema = z
  .object({
    name: nameSchema,
    phone: phoneSchema,
    favoritePharmacyId: serialIdSchema.nullable(),
    personalDataConsent: z.boolean(),
    language: z.enum(LANGUAGES),
    orderMailEnabled: z.boolean(),
    bonusMailEnabled: z.boolean(),
  })
  .partial();

export function isProfileComplete(user) {
  return Boolean(user.name && user.phone && user.personalDataConsent);
}

export const addressInputSchema = z.object({
  line: createRequiredTextSchema(200),
  apartment: createOptionalTextSchema(20),
  comment: createOptionalTextSchema(300),
  ...coordinatesShape,
});

export const addressUpdateSchema = addressInputSchema.partial();

export const addressSchema = z.object({
  id: z.string(),
  line: z.string(),
  apartment: z.string().nullable(),
  comment: z.string().nullable(),
  ...coordinatesShape,
});
