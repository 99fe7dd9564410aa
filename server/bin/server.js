import {
  CommandError,
  registerShutdownHandler,
  runCommand,
} from '../src/platform/command.js';
import { readConfig } from '../src/platform/config.js';
import { createLogger } from '../src/platform/logger.js';
import { prepareMediaDirectory } from '../src/platform/media.js';
import { applyMigrations } from '../src/platform/migrations.js';
import { startServer } from '../src/startServer.js';

async function startListening({ config, logger }) {
  try {
    return await startServer({ config, logger });
  } catch (error) {
    throw ['listen', 'getaddrinfo'].includes(error.syscall)
      ? new CommandError(
          `Cannot listen on ${config.host}:${config.port}: ${error.code}. Set HOST and PORT to a free address of this machine.`,
        )
      : error;
  }
}

await runCommand(async () => {
  const config = readConfig(process.env);
  const logger = createLogger();

  await prepareMediaDirectory(config.mediaDirectory);
  await applyMigrations(config.databaseUrl);
  const server = await startListening({ config, logger });

  registerShutdownHandler(server.close);
  logger.info({ url: server.url }, 'listening');
});
