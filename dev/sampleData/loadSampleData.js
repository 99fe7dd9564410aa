import { createSampleContext } from './createSampleContext.js';
import { markLoadFinished, markLoadStarted } from './databaseState.js';
import { importSampleFiles } from './importSampleFiles.js';
import { loadSampleAccounts } from './loadSampleAccounts.js';
import { loadSampleChat } from './loadSampleChat.js';
import { loadSampleCourses } from './loadSampleCourses.js';
import { loadSampleHoliday } from './loadSampleHoliday.js';
import { loadSampleLoyalty } from './loadSampleLoyalty.js';
import { loadSampleOrders } from './loadSampleOrders.js';
import { loadSamplePromotions } from './loadSamplePromotions.js';

const LOADERS = [
  loadSampleAccounts,
  loadSampleLoyalty,
  loadSampleOrders,
  loadSamplePromotions,
  loadSampleHoliday,
  loadSampleCourses,
  loadSampleChat,
];

/** Fills the empty database of `server`, which has a manual clock and no jobs. The history ends at the clock's time. */
export async function loadSampleData(server) {
  const { pool, clock } = server.context;
  await markLoadStarted(pool);
  await importSampleFiles(server.context);

  const sampleContext = await createSampleContext(server);
  for (const runLoader of LOADERS) {
    await runLoader(sampleContext);
    clock.setNow(sampleContext.now);
  }

  // Mail about past orders would otherwise arrive at the first start.
  await pool.query('DELETE FROM mail_outbox');
  await markLoadFinished(pool);
}
