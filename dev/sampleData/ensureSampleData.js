import { rm } from 'node:fs/promises';
import { startServer } from '../../server/src/startServer.js';
import { createManualClock } from '../createManualClock.js';
import { dropDatabase, ensureDatabase } from '../database.js';
import { readDatabaseState } from './databaseState.js';
import { loadSampleData } from './loadSampleData.js';

/** Leaves an empty, migrated database and no media. */
export async function clearData({ databaseUrl, mediaDirectory }) {
  await dropDatabase(databaseUrl);
  await rm(mediaDirectory, { recursive: true, force: true });
  await ensureDatabase(databaseUrl);
}

/**
 * Loads the sample data into an empty database, or starts an interrupted load again.
 * Any other database is left as it is. Returns whether the database has the sample data.
 */
export async function ensureSampleData({ config, logger, onProgress }) {
  const { isEmpty, hasImportedData, loadStatus } = await readDatabaseState(
    config.databaseUrl,
  );

  if (loadStatus === 'loading' && !hasImportedData) {
    await clearData(config);
  } else if (loadStatus !== null || !isEmpty) {
    return loadStatus === 'loaded';
  }

  onProgress?.('Loading the sample data…');
  const server = await startServer({
    config: { ...config, host: '127.0.0.1', port: 0 },
    logger,
    clock: createManualClock(new Date()),
    jobs: [],
  });
  try {
    await loadSampleData(server);
  } finally {
    await server.close();
  }
  return true;
}
