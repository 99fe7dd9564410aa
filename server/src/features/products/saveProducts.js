import { isDeepStrictEqual } from 'node:util';
import { isMissingValue } from '@calendula/domain/productValues.js';
import { raiseWorkMemory } from '../../platform/database.js';
import { saveCategories } from './categories.js';
import { updateProductCounts } from './categoryQueries.js';
import {
  insertProducts,
  listStoredProducts,
  lockCatalog,
  optimizeSearchIndexes,
  updateProducts,
} from './queries.js';
import { createProductIndexer, INDEX_VERSION } from './searchIndex.js';
import { rebuildVocabulary } from './vocabulary.js';

const LOOKUP_BATCH_SIZE = 5000;

function mergeProduct(product, categoryId, storedProduct = {}) {
  const getValue = field =>
    product[field] === undefined ? storedProduct[field] : product[field];
  const getText = field =>
    isMissingValue(getValue(field)) ? null : getValue(field);

  return {
    sku: product.sku,
    name: getValue('name'),
    manufacturer: getText('manufacturer'),
    activeIngredient: getText('activeIngredient'),
    form: getText('form'),
    dosage: getText('dosage'),
    packSize: getText('packSize'),
    categoryId:
      product.categoryPath === undefined
        ? (storedProduct.categoryId ?? null)
        : categoryId,
    rx: getValue('rx'),
    pickupOnly: getValue('pickupOnly') ?? false,
    priceKopecks: getValue('priceKopecks'),
    barcodes: getValue('barcodes') ?? [],
    description: getText('description'),
    images: getValue('images') ?? [],
    active: getValue('active') ?? true,
    indexVersion: INDEX_VERSION,
  };
}

async function findChanges(client, products, categoryIds) {
  const newProducts = [];
  const changedProducts = [];

  for (let start = 0; start < products.length; start += LOOKUP_BATCH_SIZE) {
    const batch = products.slice(start, start + LOOKUP_BATCH_SIZE);
    const rows = await listStoredProducts(
      client,
      batch.map(product => product.sku),
    );
    const storedProducts = new Map(rows.map(row => [row.sku, row]));

    batch.forEach((product, index) => {
      const stored = storedProducts.get(product.sku);
      const merged = mergeProduct(product, categoryIds[start + index], stored);

      if (!stored) {
        newProducts.push(merged);
      } else if (!isDeepStrictEqual(merged, stored)) {
        changedProducts.push(merged);
      }
    });
  }
  return { newProducts, changedProducts };
}

/**
 * Upserts products by `sku`, which must be distinct, with their categories and search data.
 * An undefined field keeps the stored value, and null clears it. `client` must be in a transaction.
 */
export async function saveProducts(client, products) {
  await lockCatalog(client);

  const categories = await saveCategories(
    client,
    products.map(product => product.categoryPath ?? []),
  );
  const { newProducts, changedProducts } = await findChanges(
    client,
    products,
    categories.ids,
  );
  const unchangedCount =
    products.length - newProducts.length - changedProducts.length;

  if (unchangedCount < products.length) {
    const indexProduct = createProductIndexer(categories.pathsById);

    await raiseWorkMemory(client);
    await insertProducts(client, newProducts, indexProduct);
    await updateProducts(client, changedProducts, indexProduct);
    await updateProductCounts(client);
    await rebuildVocabulary(client);
    await optimizeSearchIndexes(client);
  }
  return {
    createdCount: newProducts.length,
    updatedCount: changedProducts.length,
    unchangedCount,
  };
}
