import { z } from 'zod';
import { requiredStringSchema } from './common.js';
import { userSchema } from './users.js';

export const ONE_TIME_CODE_LENGTH = 6;
export const ONE_TIME_CODE_LIFETIME_MINUTES = 10;
export const ONE_TIME_CODE_RESEND_SECONDS = 60;
export const STAFF_ROLES = ['admin', 'pharmacist', 'pos'];

export const emailSchema = requiredStringSchema
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .max(254, 'tooLong')
  .regex(
    /^[\p{L}\d.'+_%=~-]+@([\p{L}\d-]+\.)+[\p{L}\d-]{2,}$/u,
    'invalidEmail',
  );

export const oneTimeCodeSchema = z
  .string('invalidCode')
  .trim()
  .regex(/^\d{6}$/, 'invalidCode');

export const codeRequestSchema = z.object({ email: emailSchema });
export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: oneTimeCodeSchema,
});
export const refreshRequestSchema = z.object({
  refreshToken: requiredStringSchema.max(200, 'tooLong'),
});

export const codeSentSchema = z.object({ resendAfterSeconds: z.int() });
export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export const signInResultSchema = tokensSchema.extend({ user: userSchema });

export const staffMemberSchema = z.object({
  name: z.string(),
  role: z.enum(STAFF_ROLES),
  pharmacyId: z.string().nullable(),
});
