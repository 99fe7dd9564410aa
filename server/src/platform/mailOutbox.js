import {
  addMilliseconds,
  MS_PER_DAY,
  MS_PER_MINUTE,
} from '@calendula/domain/moscowTime.js';
import { queryRow, queryRows, runInTransaction } from './database.js';
import { drainQueue } from './jobs.js';

const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 10 * MS_PER_MINUTE;
const MAX_MAIL_AGE_MS = 3 * MS_PER_DAY;

/** Queues `mail.<template>` for a user. Call it in the transaction that causes the mail. */
export async function enqueueMail(
  client,
  { userId, template, parameters, now },
) {
  await queryRows(
    client,
    `INSERT INTO mail_outbox (user_id, template, parameters, next_attempt_at, created_at)
     VALUES ($1, $2, $3, $4, $4)`,
    [userId, template, parameters, now],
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
     ORDER BY next_attempt_at, mail_outbox.id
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

export const mailDeliveryJob = {
  name: 'mailDelivery',
  intervalMs: 1000,
  run: ({ pool, mailer, logger, clock }, signal) =>
    drainQueue(signal, () =>
      runInTransaction(pool, async client => {
        const now = clock.getNow();
        const mail = await claimDueMail(client, now);
        if (mail) {
          await deliverMail(client, mail, { mailer, logger, now });
        }
        return mail;
      }),
    ),
};
