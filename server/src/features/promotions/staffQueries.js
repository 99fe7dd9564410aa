import { queryRow, queryRows } from '../../platform/database.js';
import { PROMOTION_COLUMNS } from './queries.js';

const SELECT_PROMOTIONS = `
  SELECT ${PROMOTION_COLUMNS}, loyalty_cards.barcode AS "cardBarcode",
         (SELECT count(*) FROM promotion_products WHERE promotion_id = promotions.id) AS "productCount"
  FROM promotions
  LEFT JOIN loyalty_cards USING (user_id)`;

function toPromotionParameters({
  title,
  description,
  image,
  startsAt,
  endsAt,
  userId,
}) {
  return [title, description, image, startsAt, endsAt, userId];
}

export function listStaffPromotions(client, { cursor, rowCount }) {
  return queryRows(
    client,
    `${SELECT_PROMOTIONS}
     WHERE promotions.id < $1::bigint
     ORDER BY promotions.id DESC
     LIMIT $2`,
    [cursor ?? Number.MAX_SAFE_INTEGER, rowCount],
  );
}

export function findStaffPromotion(client, promotionId) {
  return queryRow(client, `${SELECT_PROMOTIONS} WHERE promotions.id = $1`, [
    promotionId,
  ]);
}

export async function lockPromotion(client, promotionId) {
  await queryRows(client, 'SELECT FROM promotions WHERE id = $1 FOR UPDATE', [
    promotionId,
  ]);
}

export function listPromotionProducts(client, promotionId) {
  return queryRows(
    client,
    `SELECT products.id::text AS "productId", sku, name, dosage, pack_size AS "packSize",
            price_kopecks AS "priceKopecks", promo_price_kopecks AS "promoPriceKopecks"
     FROM promotion_products
     JOIN products ON products.id = promotion_products.product_id
     WHERE promotion_id = $1
     ORDER BY name, products.id`,
    [promotionId],
  );
}

/** Returns the id of each `{productId, sku}`, or null for an unknown one. `productId` takes precedence. */
export async function findProductIds(client, references) {
  const rows = await queryRows(
    client,
    `SELECT coalesce(by_id.id, by_sku.id)::text AS id
     FROM unnest($1::integer[], $2::text[]) WITH ORDINALITY AS reference (id, sku, index)
     LEFT JOIN products AS by_id ON by_id.id = reference.id
     LEFT JOIN products AS by_sku ON by_sku.sku = reference.sku AND reference.id IS NULL
     ORDER BY reference.index`,
    [
      references.map(({ productId }) => productId),
      references.map(({ sku }) => sku),
    ],
  );

  return rows.map(row => row.id);
}

export async function insertPromotion(client, promotion) {
  const { id } = await queryRow(
    client,
    `INSERT INTO promotions (title, description, image, starts_on, ends_on, user_id)
     VALUES ($1, $2, $3, $4, $5, $6)
     RETURNING id::text`,
    toPromotionParameters(promotion),
  );

  return id;
}

export async function updatePromotion(client, promotionId, promotion) {
  await queryRows(
    client,
    `UPDATE promotions
     SET title = $1, description = $2, image = $3, starts_on = $4, ends_on = $5, user_id = $6
     WHERE id = $7`,
    [...toPromotionParameters(promotion), promotionId],
  );
}

export async function replacePromotionProducts(client, promotionId, products) {
  await queryRows(
    client,
    'DELETE FROM promotion_products WHERE promotion_id = $1',
    [promotionId],
  );
  await queryRows(
    client,
    `INSERT INTO promotion_products (promotion_id, product_id, promo_price_kopecks)
     SELECT $1, product_id, promo_price_kopecks
     FROM unnest($2::integer[], $3::bigint[]) AS product (product_id, promo_price_kopecks)`,
    [
      promotionId,
      products.map(product => product.productId),
      products.map(product => product.promoPriceKopecks),
    ],
  );
}

export async function deletePromotion(client, promotionId) {
  await queryRows(client, 'DELETE FROM promotions WHERE id = $1', [
    promotionId,
  ]);
}
