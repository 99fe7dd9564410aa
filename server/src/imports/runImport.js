import { createImportReport } from './createImportReport.js';
import { importPharmacies } from './importPharmacies.js';
import { importProducts } from './importProducts.js';
import { importServiceArea } from './importServiceArea.js';
import { importStock } from './importStock.js';
import { openImportFile } from './openImportFile.js';

const IMPORTERS = {
  products: { importFile: importProducts, maxMegabytes: 400 },
  pharmacies: { importFile: importPharmacies, maxMegabytes: 20 },
  stock: { importFile: importStock, maxMegabytes: 1024 },
  'service-area': { importFile: importServiceArea, maxMegabytes: 10 },
};

export const IMPORT_TYPES = Object.keys(IMPORTERS);

/**
 * Imports one file in one transaction. `options` are `columns` (`{field: header}`), `sheetName`,
 * `pharmacyCode` and `isForced`. `onProgress` receives `{stage, count}`.
 * A large file needs a `context.pool` with no statement timeout.
 * Returns `{counts, warnings, warningCount, notes}`; a rejected file throws a CommandError.
 */
export async function runImport(
  context,
  { type, filePath, onProgress = () => {}, ...options },
) {
  const { importFile, maxMegabytes } = IMPORTERS[type];
  const file = await openImportFile(filePath, maxMegabytes);
  const report = createImportReport();

  const counts = await importFile(context, {
    ...options,
    file,
    report,
    onProgress,
  });

  return { counts, ...report.getSummary() };
}
