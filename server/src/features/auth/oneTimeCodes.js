import {
  addMilliseconds,
  MS_PER_MINUTE,
} from '@calendula/domain/moscowTime.js';
import {
  ONE_TIME_CODE_LENGTH,
  ONE_TIME_CODE_LIFETIME_MINUTES,
  ONE_TIME_CODE_RESEND_SECONDS,
} from '@calendula/domain/schemas/auth.js';
import { ApiError } from '../../platform/errors.js';
import { calculateSha256, generateDigits } from '../../platform/secrets.js';
import {
  countCodeAttempt,
  deleteCode,
  findCode,
  upsertCode,
} from './codeQueries.js';

const MAX_ATTEMPT_COUNT = 5;

// The limits by IP address allow for many customers behind a mobile carrier's NAT.
const REQUESTS_BY_IP = {
  name: 'codeRequestByIp',
  maxCount: 1000,
  windowSeconds: 3600,
};
const CHECKS_BY_IP = {
  name: 'codeCheckByIp',
  maxCount: 3000,
  windowSeconds: 3600,
};
const REQUESTS_BY_EMAIL = {
  name: 'codeRequestByEmail',
  maxCount: 15,
  windowSeconds: 6 * 3600,
};

async function createResendError(pool, { email, purpose, resendCutoff }) {
  const code = await findCode(pool, { email, purpose });
  const retryAfterSeconds = code
    ? Math.ceil((code.createdAt - resendCutoff) / 1000)
    : 1;

  return new ApiError(
    429,
    'CODE_ALREADY_SENT',
    `An unused ${purpose} code is too recent`,
    { retryAfterSeconds },
  );
}

async function mailCode({ mailer, pool }, { email, purpose, code, language }) {
  try {
    await mailer.sendMail({
      email,
      language,
      template: `${purpose}Code`,
      parameters: { code, minutes: ONE_TIME_CODE_LIFETIME_MINUTES },
    });
  } catch (error) {
    // The customer has no code, so the resend delay must not apply.
    await deleteCode(pool, { email, purpose, codeHash: calculateSha256(code) });
    throw error.isRecipientRejected
      ? new ApiError(422, 'EMAIL_REJECTED', error.message)
      : new ApiError(503, 'MAIL_UNAVAILABLE', error.message);
  }
}

/** Mails a code for `purpose`, `signIn` or `deletion`. It bypasses the outbox, which would store it. */
export async function sendOneTimeCode(
  context,
  { email, purpose, language, ip },
) {
  const { pool, clock, rateLimiter } = context;
  await rateLimiter.countAttempt(REQUESTS_BY_IP, ip);
  await rateLimiter.assertAttemptsRemain(REQUESTS_BY_EMAIL, email);

  const now = clock.getNow();
  const code = generateDigits(ONE_TIME_CODE_LENGTH);
  const resendCutoff = addMilliseconds(
    now,
    -ONE_TIME_CODE_RESEND_SECONDS * 1000,
  );
  const storedCode = await upsertCode(pool, {
    email,
    purpose,
    codeHash: calculateSha256(code),
    now,
    expiresAt: addMilliseconds(
      now,
      ONE_TIME_CODE_LIFETIME_MINUTES * MS_PER_MINUTE,
    ),
    resendCutoff,
  });
  if (!storedCode) {
    throw await createResendError(pool, { email, purpose, resendCutoff });
  }

  await mailCode(context, { email, purpose, code, language });
  // Only mailed codes count, so that retries during an SMTP outage lock nobody out.
  await rateLimiter.countAttempt(REQUESTS_BY_EMAIL, email);
  return { resendAfterSeconds: ONE_TIME_CODE_RESEND_SECONDS };
}

/** Uses up the code, or throws. Call it outside a transaction: a failed attempt must stay counted. */
export async function consumeOneTimeCode(
  { pool, clock, rateLimiter },
  { email, purpose, code, ip },
) {
  await rateLimiter.countAttempt(CHECKS_BY_IP, ip);

  const codeKey = { email, purpose, codeHash: calculateSha256(code) };
  const attempt = await countCodeAttempt(pool, {
    ...codeKey,
    now: clock.getNow(),
  });
  if (attempt?.attemptCount > MAX_ATTEMPT_COUNT) {
    throw new ApiError(
      429,
      'CODE_ATTEMPTS_EXCEEDED',
      `attemptCount exceeds ${MAX_ATTEMPT_COUNT}`,
    );
  }
  if (attempt && !attempt.isMatch) {
    throw new ApiError(
      400,
      'CODE_INVALID',
      `The ${purpose} code does not match`,
      {
        remainingAttemptCount: MAX_ATTEMPT_COUNT - attempt.attemptCount,
      },
    );
  }

  if (!attempt || !(await deleteCode(pool, codeKey))) {
    throw new ApiError(
      400,
      'CODE_EXPIRED',
      `No unused, unexpired ${purpose} code exists`,
    );
  }
}
