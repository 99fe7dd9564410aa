import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase, dropDatabase } from './database.js';
import { startMailbox } from './startMailbox.js';

/** Creates a database, a mailbox and a media directory, and returns a server's `environment` for them. */
export async function createTemporaryEnvironment({ locale, variables } = {}) {
  const databaseUrl = await createTemporaryDatabase({ locale });
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'calendula-media-'));
  const mailbox = await startMailbox();

  return {
    mailbox,
    environment: {
      DATABASE_URL: databaseUrl,
      SMTP_URL: mailbox.url,
      MAIL_FROM: 'Calendula <mail@example.com>',
      MEDIA_DIRECTORY: mediaDirectory,
      HOST: '127.0.0.1',
      PORT: '0',
      ...variables,
    },

    async removeEnvironment() {
      await mailbox.close();
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
