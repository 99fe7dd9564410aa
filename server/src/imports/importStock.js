import {
  applyStockChanges,
  computeStockChanges,
  listMostlyZeroedPharmacies,
  stageStockBatches,
} from '../features/stock/importQueries.js';
import { CommandError } from '../platform/command.js';
import { formatIssue } from './createImportReport.js';
import { createStockResolver } from './createStockResolver.js';
import { createStockLayout } from './layouts.js';
import { openTable } from './table/openTable.js';
import { runImportTransaction, vacuumTable } from './transactions.js';

const MAX_EXAMPLE_COUNT = 10;

function createSuspectFileError(reason, detailLines) {
  return new CommandError(
    `${[reason, ...detailLines].join('\n  ')}\nThe file is probably damaged or incomplete. If it is correct, repeat with --force.`,
  );
}

function assertMostRowsKnown({ rowCount, skippedCount }, report) {
  if (skippedCount > rowCount / 2) {
    throw createSuspectFileError(
      `${skippedCount} of ${rowCount} rows name an unknown product or pharmacy, such as:`,
      report.getSummary().warnings.slice(0, MAX_EXAMPLE_COUNT).map(formatIssue),
    );
  }
}

async function assertMostStockKept(client) {
  const pharmacies = await listMostlyZeroedPharmacies(client);

  if (pharmacies.length > 0) {
    throw createSuspectFileError(
      "The file would zero over half of a pharmacy's stocked products:",
      pharmacies.map(
        ({ code, zeroedCount, stockedCount }) =>
          `pharmacy ${code}: ${zeroedCount} of ${stockedCount}`,
      ),
    );
  }
}

async function stageTable(client, table, resolveRecord) {
  let rowCount = 0;

  async function* resolveRecords() {
    for await (const records of table.readBatches()) {
      rowCount += records.length;
      yield records.map(resolveRecord).filter(Boolean);
    }
  }

  const stagedCount = await stageStockBatches(client, resolveRecords());
  return { rowCount, skippedCount: rowCount - stagedCount };
}

export async function importStock({ pool, clock }, options) {
  const { pharmacyCode, isForced, report, onProgress } = options;
  const table = await openTable(
    createStockLayout({ isPharmacyRequired: pharmacyCode === undefined }),
    options,
  );

  const counts = await runImportTransaction(pool, async client => {
    const now = clock.getNow();
    const { resolveRecord, namedPharmacyIds } = await createStockResolver(
      client,
      table,
      pharmacyCode,
    );
    const rowCounts = await stageTable(client, table, resolveRecord);
    report.assertNoErrors();

    onProgress({
      stage: 'comparing',
      count: rowCounts.rowCount - rowCounts.skippedCount,
    });
    const pharmacyIds = [...namedPharmacyIds];
    const changeCounts = await computeStockChanges(client, pharmacyIds);
    if (!isForced) {
      assertMostRowsKnown(rowCounts, report);
      await assertMostStockKept(client);
    }

    onProgress({ stage: 'saving', count: changeCounts.changedCount });
    await applyStockChanges(client, pharmacyIds, now);
    return { ...rowCounts, pharmacyCount: pharmacyIds.length, ...changeCounts };
  });
  await vacuumTable(pool, {
    tableName: 'stock',
    changedRowCount: counts.changedCount,
    shouldAnalyze: true,
  });

  return counts;
}
