import {
  registerShutdownHandler,
  runCommand,
} from '../src/platform/command.js';
import { readConfig } from '../src/platform/config.js';
import { createLogger } from '../src/platform/logger.js';
import { applyMigrations } from '../src/platform/migrations.js';
import { startServer } from '../src/startServer.js';

await runCommand(async () => {
  const config = readConfig(process.env);
  const logger = createLogger();

  await applyMigrations(config.databaseUrl);
  const server = await startServer({ config, logger });

  registerShutdownHandler(server.close);
  logger.info({ url: server.url }, 'listening');
});
