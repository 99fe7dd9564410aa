import { queryRow, queryRows } from '../../platform/database.js';
import {
  buildFinalPriceSql,
  listPricingValues,
  PRICING_JOINS,
  PRODUCT_COLUMNS,
  PROMO_PRICE,
  USER_ID,
} from './productSql.js';

const MAX_PURCHASED_PRODUCT_COUNT = 20;
const RECENT_ORDER_COUNT = 30;

export function listCategories(client) {
  return queryRows(
    client,
    `SELECT id::text, name, parent_id::text AS "parentId", product_count AS "productCount"
     FROM categories
     WHERE product_count > 0`,
  );
}

export async function listCategorySubtreeIds(client, categoryId) {
  const rows = await queryRows(
    client,
    `WITH RECURSIVE subtree AS (
       SELECT $1::integer AS id
       UNION ALL
       SELECT categories.id FROM categories JOIN subtree ON categories.parent_id = subtree.id
     )
     SELECT id FROM subtree`,
    [categoryId],
  );

  return rows.map(row => row.id);
}

export function findProduct(client, productId, pricing) {
  return queryRow(
    client,
    `SELECT ${PRODUCT_COLUMNS}
     FROM products ${PRICING_JOINS}
     WHERE products.id = $5 AND active`,
    [...listPricingValues(pricing), productId],
  );
}

export function findProductKeys(client, productId) {
  return queryRow(
    client,
    `SELECT form, dosage, pack_size AS "packSize",
            name_key AS "nameKey", analogue_key AS "analogueKey"
     FROM products
     WHERE id = $1 AND active`,
    [productId],
  );
}

export async function listProductIdsByCode(client, { barcodeQuery, sku }) {
  const rows = await queryRows(
    client,
    `SELECT id
     FROM products
     WHERE active AND (search_vector @@ (SELECT $1::tsquery) OR sku = $2)`,
    [barcodeQuery, sku],
  );

  return rows.map(row => row.id);
}

/** Of several products that share a barcode, returns the one that can be bought. */
export function findProductByBarcode(client, barcodeQuery, pricing) {
  return queryRow(
    client,
    `WITH matches AS MATERIALIZED (
       SELECT id FROM products WHERE active AND search_vector @@ (SELECT $5::tsquery)
     )
     SELECT ${PRODUCT_COLUMNS}
     FROM products ${PRICING_JOINS}
     WHERE products.id = ANY(ARRAY(SELECT id FROM matches))
     ORDER BY "availableQty" DESC, "inStockAnywhere" DESC, products.id
     LIMIT 1`,
    [...listPricingValues(pricing), barcodeQuery],
  );
}

export function listAnalogues(client, { productId, analogueKey }, pricing) {
  return queryRows(
    client,
    `SELECT ${PRODUCT_COLUMNS}
     FROM products ${PRICING_JOINS}
     WHERE active AND analogue_key = (SELECT $5::uuid) AND products.id <> $6
     ORDER BY "finalPriceKopecks", products.id`,
    [...listPricingValues(pricing), analogueKey, productId],
  );
}

/** Lists the products of one name, those that can be bought first and then the cheapest. */
export function listProductsByName(client, nameKey, pricing) {
  return queryRows(
    client,
    `SELECT ${PRODUCT_COLUMNS}
     FROM products ${PRICING_JOINS}
     WHERE active AND name_key = (SELECT $5::text)
     ORDER BY (stock.qty > 0) IS TRUE DESC, "inStockAnywhere" DESC, "finalPriceKopecks", products.id`,
    [...listPricingValues(pricing), nameKey],
  );
}

export function listProductStock(client, productId, pricing) {
  const [, ...customerValues] = listPricingValues(pricing);

  return queryRows(
    client,
    `SELECT pharmacy_id::text AS "pharmacyId", product_id::text AS "productId", qty,
            stock.price_kopecks AS "priceKopecks",
            ${buildFinalPriceSql()} AS "finalPriceKopecks",
            updated_at AS "updatedAt"
     FROM products
     LEFT JOIN ${PROMO_PRICE} AS promo ON true
     JOIN available_stock AS stock ON stock.product_id = products.id
     JOIN pharmacies ON pharmacies.id = stock.pharmacy_id AND pharmacies.active
     WHERE products.id = (SELECT $1::integer)
     ORDER BY pharmacy_id`,
    [productId, ...customerValues],
  );
}

export function listPurchasedProducts(client, pricing) {
  return queryRows(
    client,
    `WITH purchases AS (
       SELECT DISTINCT ON (product_id) product_id, number, line_index
       FROM (
         SELECT id, number
         FROM orders
         WHERE user_id = ${USER_ID} AND status = 'completed'
         ORDER BY number DESC
         LIMIT ${RECENT_ORDER_COUNT}
       ) AS recent_orders
       JOIN order_lines ON order_id = recent_orders.id
       ORDER BY product_id, number DESC
     )
     SELECT ${PRODUCT_COLUMNS}
     FROM purchases
     JOIN products ON products.id = purchases.product_id AND active ${PRICING_JOINS}
     ORDER BY number DESC, line_index
     LIMIT ${MAX_PURCHASED_PRODUCT_COUNT}`,
    listPricingValues(pricing),
  );
}
