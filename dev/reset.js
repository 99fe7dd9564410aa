import { parseArgs } from 'node:util';
import { CommandError, runCommand } from '../server/src/platform/command.js';
import { createServerOptions } from './createServerOptions.js';
import {
  developmentDatabaseUrl as databaseUrl,
  ensureDatabase,
} from './database.js';
import { readDatabaseState } from './sampleData/databaseState.js';
import { clearData, ensureSampleData } from './sampleData/ensureSampleData.js';
import { startMailbox } from './startMailbox.js';

// DATABASE_URL may have been left pointing at a real database.
async function assertNoImportedData() {
  await ensureDatabase(databaseUrl);

  const { hasImportedData } = await readDatabaseState(databaseUrl);
  if (hasImportedData) {
    throw new CommandError(
      'The database holds imported products or pharmacies. To erase them: npm run dev:reset -- --force',
    );
  }
}

await runCommand(async () => {
  const { values } = parseArgs({ options: { force: { type: 'boolean' } } });
  if (!values.force) {
    await assertNoImportedData();
  }

  const mailbox = await startMailbox();
  const { config, logger } = createServerOptions({
    databaseUrl,
    smtpUrl: mailbox.url,
  });
  await clearData(config);
  await ensureSampleData({ config, logger, onProgress: console.log });
  await mailbox.close();

  console.log('The database now holds the sample data alone.');
});
