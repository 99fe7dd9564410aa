import {
  getProductIdsByGtin,
  getPharmacyIdsByCode,
  getProductIdsBySku,
} from '../features/stock/importQueries.js';
import { CommandError } from '../platform/command.js';
import { quoteValue } from './createImportReport.js';
import { hasConflictingSeparators } from './values/numbers.js';

function checkValues(table, record) {
  const { sku, barcode, qty, price } = record.values;

  if (!sku && !barcode) {
    table.addError(
      record,
      sku === undefined ? 'barcode' : 'sku',
      'sku or barcode is required',
    );
  }
  if (qty > 0 && price === 0) {
    table.addError(
      record,
      'price',
      'must be greater than 0 for a product in stock',
    );
  }
  if (
    hasConflictingSeparators(
      table.getCellText(record, 'qty'),
      table.getCellText(record, 'price'),
    )
  ) {
    table.addWarning(
      record,
      'qty',
      `is read as ${qty}; write thousands with no separator or with a space`,
    );
  }
}

/** Returns `{productId}`, or the `problem` that keeps the row from naming exactly one product. */
function identifyProduct(
  { sku, barcode },
  { productIdsBySku, productIdsByGtin },
) {
  const skuProductId = productIdsBySku.get(sku);
  const barcodeProductIds =
    barcode?.gtins.flatMap(gtin => productIdsByGtin.get(gtin) ?? []) ?? [];

  if (skuProductId) {
    return barcodeProductIds.length === 0 ||
      barcodeProductIds.includes(skuProductId)
      ? { productId: skuProductId }
      : { problem: 'the sku and the barcode belong to different products' };
  }

  const [productId] = barcodeProductIds;
  if (!productId) {
    return {
      problem:
        !sku && barcode?.invalidBarcodes.length > 0
          ? 'the barcode has a wrong check digit or length'
          : 'unknown product',
    };
  }
  return barcodeProductIds.every(id => id === productId)
    ? { productId }
    : {
        problem:
          'several products have the barcode, and no known sku tells them apart',
      };
}

/**
 * Returns `resolveRecord(record)`, which gives a row's `{pharmacyId, productId, qty, priceKopecks}`,
 * or warns and gives null; and `namedPharmacyIds`, the set of pharmacies that it has met.
 */
export async function createStockResolver(client, table, fixedPharmacyCode) {
  const pharmacyIdsByCode = await getPharmacyIdsByCode(client);
  const catalog = {
    productIdsBySku: await getProductIdsBySku(client),
    productIdsByGtin: table.hasColumn('barcode')
      ? await getProductIdsByGtin(client)
      : new Map(),
  };
  const namedPharmacyIds = new Set();
  let firstPharmacyLabel;

  if (
    fixedPharmacyCode !== undefined &&
    !pharmacyIdsByCode.has(fixedPharmacyCode)
  ) {
    throw new CommandError(
      `--pharmacy names the unknown pharmacy ${quoteValue(fixedPharmacyCode)}.`,
    );
  }

  function getPharmacyCode(record) {
    const { pharmacyCode } = record.values;
    if (fixedPharmacyCode === undefined) {
      return pharmacyCode;
    }

    // With --pharmacy the column may hold that pharmacy's name, but never a second pharmacy.
    if (pharmacyCode && pharmacyCode !== fixedPharmacyCode) {
      firstPharmacyLabel ??= pharmacyCode;
      if (
        pharmacyCode !== firstPharmacyLabel ||
        pharmacyIdsByCode.has(pharmacyCode)
      ) {
        table.addError(
          record,
          'pharmacyCode',
          `contradicts --pharmacy ${fixedPharmacyCode}`,
        );
      }
    }
    return fixedPharmacyCode;
  }

  function resolveRecord(record) {
    const { sku, barcode, qty, price } = record.values;
    checkValues(table, record);

    const pharmacyId = pharmacyIdsByCode.get(getPharmacyCode(record));
    if (!pharmacyId) {
      table.addWarning(
        record,
        'pharmacyCode',
        'unknown pharmacy; the row is skipped',
      );
      return null;
    }
    namedPharmacyIds.add(pharmacyId);

    const { productId, problem } = identifyProduct(record.values, catalog);
    if (problem) {
      table.addWarning(
        record,
        sku || barcode === undefined ? 'sku' : 'barcode',
        `${problem}; the row is skipped`,
      );
      return null;
    }
    return { pharmacyId, productId, qty, priceKopecks: price };
  }

  return { resolveRecord, namedPharmacyIds };
}
