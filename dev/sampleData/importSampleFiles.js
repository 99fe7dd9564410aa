import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import Papa from 'papaparse';
import { runImport } from '../../server/src/imports/runImport.js';
import { createStockRows } from './createStockRows.js';
import { IMAGE_CACHE_DIRECTORY, SOURCE_DATA_DIRECTORY } from './directories.js';
import { renderPackImages } from './images/renderImages.js';
import { productRows } from './sampleTables.js';

function importSourceFile(context, type, fileName) {
  return runImport(context, {
    type,
    filePath: path.join(SOURCE_DATA_DIRECTORY, fileName),
  });
}

async function importRows(context, type, rows) {
  // The importer reads images only from the directory of the file that names them.
  const filePath = path.join(
    IMAGE_CACHE_DIRECTORY,
    `${type}-${randomUUID()}.csv`,
  );
  await writeFile(filePath, Papa.unparse(rows, { delimiter: ';' }));

  try {
    await runImport(context, { type, filePath });
  } finally {
    await rm(filePath);
  }
}

async function addImages(productRow) {
  const { packTemplates, packColor, ...importedFields } = productRow;
  const fileNames = await renderPackImages(productRow);

  return { ...importedFields, images: fileNames.join('|') };
}

export async function importSampleFiles(context) {
  await importSourceFile(context, 'pharmacies', 'pharmacies.csv');
  await importSourceFile(context, 'service-area', 'service-area.geojson');
  await importRows(
    context,
    'products',
    await Promise.all(productRows.map(addImages)),
  );
  await importRows(context, 'stock', createStockRows());
}
