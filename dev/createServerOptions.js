import { readConfig } from '../server/src/platform/config.js';
import { createLogger } from '../server/src/platform/logger.js';
import { getMediaDirectory } from './sampleData/directories.js';

function printLogLine(line) {
  const { msg, error } = JSON.parse(line);

  console.warn(`API: ${msg}`, error?.stack ?? '');
}

/** Returns the `config` and `logger` of a development server, which logs only warnings and errors. */
export function createServerOptions({ databaseUrl, smtpUrl, host, port }) {
  const config = readConfig({
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Календула <mail@example.com>',
    MEDIA_DIRECTORY: getMediaDirectory(databaseUrl),
    HOST: host,
    PORT: port,
  });

  const logger = createLogger({ write: printLogLine });
  logger.level = 'warn';

  return { config, logger };
}
