import { getMoscowDate } from '@calendula/domain/moscowTime.js';
import { queryRows } from '../../platform/database.js';

function toPricingParameters({ lines, user, now }) {
  return [
    lines.map(line => line.productId),
    lines.map(line => line.qty),
    user?.id,
    user?.discountPercent ?? 0,
    getMoscowDate(now),
  ];
}

/** Prices the lines at a pharmacy, or by the catalog if `pharmacyId` is null. Omits unknown products. */
export function listPricedLines(client, { pharmacyId, ...pricing }) {
  return queryRows(
    client,
    `SELECT products.id::text AS "productId", line.qty,
            sku, name, form, dosage, pack_size AS "packSize", images,
            rx, pickup_only AS "pickupOnly", active,
            CASE WHEN active THEN coalesce(stock.qty, 0) ELSE 0 END AS "availableQty",
            coalesce(stock.price_kopecks, products.price_kopecks) AS "regularPriceKopecks",
            calculate_line_price(
              coalesce(stock.price_kopecks, products.price_kopecks), $4, promo.price_kopecks
            ) AS "priceKopecks"
     FROM unnest($1::integer[], $2::integer[]) WITH ORDINALITY AS line (product_id, qty, index)
     JOIN products ON products.id = line.product_id
     LEFT JOIN available_stock AS stock ON stock.pharmacy_id = $6 AND stock.product_id = products.id
     LEFT JOIN find_promo_price(products.id, $3, $5) AS promo ON true
     ORDER BY line.index`,
    [...toPricingParameters(pricing), pharmacyId],
  );
}

/** For each active pharmacy: its available quantities by product id, and the price of the packs it has. */
export function listCartAvailability(
  client,
  { isDeliveryHubOnly, ...pricing },
) {
  return queryRows(
    client,
    `WITH line AS MATERIALIZED (
       SELECT requested.product_id, requested.qty, promo.price_kopecks AS promo_price_kopecks
       FROM unnest($1::integer[], $2::integer[]) AS requested (product_id, qty)
       JOIN products ON products.id = requested.product_id AND products.active
       LEFT JOIN find_promo_price(products.id, $3, $5) AS promo ON true
     ), candidates AS (
       SELECT id FROM pharmacies WHERE active AND (delivery_hub OR NOT $6)
     ), availability AS (
       SELECT pharmacy_id,
              json_object_agg(product_id, stock.qty) AS quantities,
              sum(
                least(line.qty, stock.qty)
                * calculate_line_price(stock.price_kopecks, $4, line.promo_price_kopecks)
              )::bigint AS total_kopecks
       FROM line
       JOIN available_stock AS stock USING (product_id)
       WHERE pharmacy_id IN (SELECT id FROM candidates)
       GROUP BY pharmacy_id
     )
     SELECT id::text AS "pharmacyId",
            coalesce(quantities, '{}') AS quantities,
            coalesce(total_kopecks, 0) AS "totalKopecks"
     FROM candidates
     LEFT JOIN availability ON pharmacy_id = candidates.id
     ORDER BY candidates.id`,
    [...toPricingParameters(pricing), isDeliveryHubOnly],
  );
}
