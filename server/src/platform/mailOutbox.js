import {
  addMilliseconds,
  MS_PER_DAY,
  MS_PER_MINUTE,
} from '@calendula/domain/moscowTime.js';
import { queryRow, queryRows } from './database.js';
import { createQueueJob } from './jobs.js';

const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 10 * MS_PER_MINUTE;
const MAX_MAIL_AGE_MS = 3 * MS_PER_DAY;

/**
 * Queues `mail.<template>` for a user. Call it in the transaction that causes the mail.
 * A mail with `isBulk` is sent only when no other mail is due.
 */
export async function enqueueMail(
  client,
  { userId, template, parameters, isBulk = false, now },
) {
  await queryRows(
    client,
    `INSERT INTO mail_outbox (user_id, template, parameters, is_bulk, next_attempt_at, created_at)
     VALUES ($1, $2, $3, $4, $5, $5)`,
    [userId, template, parameters, isBulk, now],
  );
}

function claimDueMail(client, now) {
  return queryRow(
    client,
    `SELECT mail_outbox.id, template, parameters, users.email, users.language,
            attempt_count AS "attemptCount", mail_outbox.created_at AS "createdAt"
     FROM mail_outbox
     JOIN users ON users.id = mail_outbox.user_id
     WHERE next_attempt_at <= $1
     ORDER BY is_bulk, next_attempt_at, mail_outbox.id
     LIMIT 1
     FOR UPDATE OF mail_outbox SKIP LOCKED`,
    [now],
  );
}

async function scheduleRetry(client, mail, now) {
  const delayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** mail.attemptCount,
    MAX_RETRY_DELAY_MS,
  );

  await queryRows(
    client,
    `UPDATE mail_outbox
     SET attempt_count = attempt_count + 1, next_attempt_at = $2
     WHERE id = $1`,
    [mail.id, addMilliseconds(now, delayMs)],
  );
}

async function deliverMail(client, mail, { mailer, logger, now }) {
  try {
    await mailer.sendMail(mail);
  } catch (error) {
    const isRetried = now - mail.createdAt < MAX_MAIL_AGE_MS;
    logger.warn({ error, mailId: mail.id, isRetried }, 'mail delivery failed');
    if (isRetried) {
      return scheduleRetry(client, mail, now);
    }
  }

  await queryRows(client, 'DELETE FROM mail_outbox WHERE id = $1', [mail.id]);
}

export const mailDeliveryJob = createQueueJob({
  name: 'mailDelivery',
  intervalMs: 1000,
  claimItem: claimDueMail,
  processItem: deliverMail,
});
