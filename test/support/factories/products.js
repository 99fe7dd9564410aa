import { randomUUID } from 'node:crypto';
import { saveProducts } from '../../../server/src/features/products/saveProducts.js';
import { runInTransaction } from '../../../server/src/platform/database.js';

export function saveTestProducts(server, { products }) {
  return runInTransaction(server.context.pool, client =>
    saveProducts(client, products),
  );
}

async function createTestProducts(server, fieldSets) {
  const products = fieldSets.map(fields => ({
    sku: `SKU-${randomUUID().slice(0, 8)}`,
    rx: false,
    active: true,
    images: [],
    priceKopecks: 50_000,
    ...fields,
  }));
  await saveTestProducts(server, { products });

  const rows = await server.queryRows(
    'SELECT id::text FROM products WHERE sku = ANY($1) ORDER BY array_position($1, sku)',
    [products.map(product => product.sku)],
  );
  return products.map((product, index) => ({ ...product, ...rows[index] }));
}

export async function createTestProduct(server, fields = {}) {
  const [product] = await createTestProducts(server, [
    {
      name: 'Нурофен Форте',
      form: 'Таблетки',
      dosage: '400 мг',
      packSize: '12 шт.',
      ...fields,
    },
  ]);

  return product;
}

/** Deactivates the products of earlier tests, and creates `products`, which need only a `name`. */
export async function replaceTestCatalog(server, { products }) {
  await server.queryRows('UPDATE products SET active = false WHERE active');

  return createTestProducts(server, products);
}

export async function setTestStock(
  server,
  { pharmacy, product, qty, priceKopecks = product.priceKopecks },
) {
  await server.queryRows(
    `INSERT INTO stock (pharmacy_id, product_id, qty, price_kopecks, updated_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (pharmacy_id, product_id) DO UPDATE SET qty = $3, price_kopecks = $4, updated_at = $5`,
    [pharmacy.id, product.id, qty, priceKopecks, server.clock.getNow()],
  );
}

export async function createStockedProduct(
  server,
  { pharmacy, qty = 100, ...fields },
) {
  const product = await createTestProduct(server, fields);
  await setTestStock(server, { pharmacy, product, qty });

  return product;
}

export async function getStockLevels(server, { pharmacy, product }) {
  const [levels] = await server.queryRows(
    `SELECT stock.qty AS "onHand", coalesce(stock_reservations.qty, 0) AS reserved
     FROM stock
     LEFT JOIN stock_reservations USING (pharmacy_id, product_id)
     WHERE pharmacy_id = $1 AND product_id = $2`,
    [pharmacy.id, product.id],
  );

  return levels;
}
