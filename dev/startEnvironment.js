import { once } from 'node:events';
import { createServer } from 'node:net';
import { CommandError } from '../server/src/platform/command.js';
import { startServer } from '../server/src/startServer.js';
import { buildWebPages } from './buildWebPages.js';
import { createServerOptions } from './createServerOptions.js';
import { ensureDatabase } from './database.js';
import { createPanelPlugin } from './preview/panel/server/createPanelPlugin.js';
import { startPreview } from './preview/startPreview.js';
import { ensureSampleData } from './sampleData/ensureSampleData.js';
import { TEST_LOGINS } from './sampleData/testLogins.js';
import { startMailbox } from './startMailbox.js';

// The side panel's endpoints have no authentication, so HOST applies to the API alone.
const PREVIEW_HOST = '127.0.0.1';

async function assertPortAvailable({ host, port, variableName }) {
  const probeServer = createServer();

  try {
    await once(probeServer.listen({ host, port }), 'listening');
  } catch (error) {
    const reason =
      error.code === 'EADDRINUSE' ? 'the port is in use' : error.code;
    throw new CommandError(
      `Cannot listen on ${host}:${port}: ${reason}. Set ${variableName} to a free port.`,
    );
  }
  await once(probeServer.close(), 'close');
}

/** Starts the mailbox, the API and the browser preview. With `hasSampleData`, fills an empty database first. */
export async function startEnvironment({
  databaseUrl,
  host,
  port,
  previewPort,
  hasSampleData = true,
  hmr = true,
  onMail,
  onProgress,
}) {
  await ensureDatabase(databaseUrl);

  const mailbox = await startMailbox({ onMessage: onMail });
  const { config, logger } = createServerOptions({
    databaseUrl,
    smtpUrl: mailbox.url,
    host,
    port,
  });
  await assertPortAvailable({
    host: config.host,
    port: config.port,
    variableName: 'PORT',
  });
  await assertPortAvailable({
    host: PREVIEW_HOST,
    port: previewPort,
    variableName: 'PREVIEW_PORT',
  });

  const [isSampleDataLoaded] = await Promise.all([
    hasSampleData && ensureSampleData({ config, logger, onProgress }),
    buildWebPages(),
  ]);
  const testLogins = isSampleDataLoaded ? TEST_LOGINS : [];

  const server = await startServer({ config, logger });
  const preview = await startPreview({
    host: PREVIEW_HOST,
    port: Number(previewPort),
    apiUrl: server.url,
    hmr,
    plugins: [createPanelPlugin({ server, mailbox, testLogins })],
  });

  async function closeEnvironment() {
    await preview.close();
    await server.close();
    await mailbox.close();
  }

  return {
    server,
    mailbox,
    previewUrl: preview.url,
    testLogins,
    close: closeEnvironment,
  };
}
