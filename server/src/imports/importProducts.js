import { saveProducts } from '../features/products/saveProducts.js';
import { getProductIdsBySku } from '../features/stock/importQueries.js';
import { checkLeadingZeros } from './checkLeadingZeros.js';
import { PRODUCT_LAYOUT } from './layouts.js';
import { openTable } from './table/openTable.js';
import { readRecordGroups } from './table/readRecordGroups.js';
import { runImportTransaction, vacuumTable } from './transactions.js';

/** 1C exports a product with several barcodes as several rows. */
function mergeBarcodes(table, records) {
  const gtins = new Set();

  for (const record of records) {
    const { barcodes } = record.values;
    barcodes?.gtins.forEach(gtin => gtins.add(gtin));
    barcodes?.invalidBarcodes.forEach(barcode =>
      table.addWarning(
        record,
        'barcodes',
        `barcode ${barcode} has a wrong check digit or length and is dropped`,
      ),
    );
  }
  return [...gtins];
}

function createProduct(table, records) {
  const { values } = records[0];
  if (values.price === 0) {
    table.addError(records[0], 'price', 'must be greater than 0');
  }

  return {
    sku: values.sku,
    name: values.name,
    priceKopecks: values.price,
    rx: values.rx,
    manufacturer: values.manufacturer,
    activeIngredient: values.activeIngredient,
    form: values.form,
    dosage: values.dosage,
    packSize: values.packSize,
    categoryPath: values.category,
    pickupOnly: values.pickupOnly,
    barcodes:
      values.barcodes === undefined ? undefined : mergeBarcodes(table, records),
    description: values.description,
    images: values.images === undefined ? undefined : [],
    active: values.active,
  };
}

async function attachImages(products, { groups, ...options }) {
  const records = [...groups.values()]
    .map(([record]) => record)
    .filter(record => record.values.images);
  if (records.length === 0) {
    return;
  }

  // Loaded on demand, because sharp is slow to load.
  const { saveProductImages } = await import('./saveProductImages.js');
  const imagesBySku = await saveProductImages({ ...options, records });

  for (const product of products) {
    product.images = imagesBySku.get(product.sku) ?? [];
  }
}

export async function importProducts({ pool, config }, options) {
  const { isForced, report, onProgress } = options;
  const table = await openTable(PRODUCT_LAYOUT, options);
  const groups = await readRecordGroups(table, 'sku', ['barcodes']);

  const products = [...groups.values()].map(records =>
    createProduct(table, records),
  );
  if (!isForced) {
    const storedIdsByKey = await getProductIdsBySku(pool);
    checkLeadingZeros(table, { groups, keyFieldName: 'sku', storedIdsByKey });
  }
  report.assertNoErrors();

  await attachImages(products, { ...options, config, table, groups });
  report.assertNoErrors();

  onProgress({ stage: 'saving', count: products.length });
  const counts = await runImportTransaction(pool, client =>
    saveProducts(client, products),
  );
  // saveProducts has already analyzed the columns that search filters on.
  await vacuumTable(pool, {
    tableName: 'products',
    changedRowCount: counts.createdCount + counts.updatedCount,
    shouldAnalyze: false,
  });

  return counts;
}
