import { queryRow } from '../../platform/database.js';
import { copyRows } from './copyRows.js';

const STORED_COLUMNS = Object.entries({
  sku: 'sku',
  name: 'name',
  manufacturer: 'manufacturer',
  activeIngredient: 'active_ingredient',
  form: 'form',
  dosage: 'dosage',
  packSize: 'pack_size',
  categoryId: 'category_id',
  rx: 'rx',
  pickupOnly: 'pickup_only',
  priceKopecks: 'price_kopecks',
  barcodes: 'barcodes',
  description: 'description',
  images: 'images',
  active: 'active',
  indexVersion: 'index_version',
});
const DERIVED_COLUMNS = Object.entries({
  sortName: 'sort_name',
  nameKey: 'name_key',
  analogueKey: 'analogue_key',
  searchVector: 'search_vector',
});
const COLUMN_NAMES = [...STORED_COLUMNS, ...DERIVED_COLUMNS].map(
  ([, column]) => column,
);
const CATALOG_LOCK_KEY_SQL = "'products'::regclass::bigint";

/** Serializes the writers of products until the transaction ends. Readers and checkout do not wait. */
export async function lockCatalog(client) {
  await client.query(`SELECT pg_advisory_xact_lock(${CATALOG_LOCK_KEY_SQL})`);
}

/** Returns false if an import is running. It would overwrite a change made after it read the row. */
export async function tryLockCatalogShared(client) {
  const { isLocked } = await queryRow(
    client,
    `SELECT pg_try_advisory_xact_lock_shared(${CATALOG_LOCK_KEY_SQL}) AS "isLocked"`,
  );

  return isLocked;
}

export async function listStoredProducts(client, skus) {
  const { rows } = await client.query(
    `SELECT ${STORED_COLUMNS.map(([field, column]) => `${column} AS "${field}"`)}
     FROM json_array_elements_text($1) AS requested (sku)
     JOIN products USING (sku)`,
    [JSON.stringify(skus)],
  );

  return rows;
}

function copyProducts(client, { table, products, indexProduct }) {
  return copyRows(client, {
    table,
    columns: COLUMN_NAMES,
    rows: products,
    getValues(product) {
      const derivedValues = indexProduct(product);

      return [
        ...STORED_COLUMNS.map(([field]) => product[field]),
        ...DERIVED_COLUMNS.map(([field]) => derivedValues[field]),
      ];
    },
  });
}

export function insertProducts(client, products, indexProduct) {
  return copyProducts(client, { table: 'products', products, indexProduct });
}

export async function updateProducts(client, products, indexProduct) {
  if (products.length === 0) {
    return;
  }

  await client.query(
    `CREATE TEMPORARY TABLE changed_products AS
     SELECT ${COLUMN_NAMES} FROM products WITH NO DATA`,
  );
  await copyProducts(client, {
    table: 'changed_products',
    products,
    indexProduct,
  });

  // No key column changes, so the row locks are compatible with checkout's FOR KEY SHARE.
  const assignments = COLUMN_NAMES.filter(column => column !== 'sku').map(
    column => `${column} = changed_products.${column}`,
  );
  await client.query(
    `UPDATE products SET ${assignments}
     FROM changed_products
     WHERE products.sku = changed_products.sku`,
  );
  await client.query('DROP TABLE changed_products');
}

/** Without this, searches scan the GIN pending list and use stale plans until autovacuum runs. */
export async function optimizeSearchIndexes(client) {
  await client.query("SELECT gin_clean_pending_list('products_search_index')");
  await client.query(
    `ANALYZE products (id, category_id, active, rx, analogue_key),
             search_vocabulary (key_length)`,
  );
}

export async function lockProductImages(client, productId) {
  const product = await queryRow(
    client,
    'SELECT images FROM products WHERE id = $1 AND active FOR NO KEY UPDATE',
    [productId],
  );

  return product?.images;
}

export async function updateProductImages(client, productId, images) {
  await queryRow(client, 'UPDATE products SET images = $2 WHERE id = $1', [
    productId,
    images,
  ]);
}
