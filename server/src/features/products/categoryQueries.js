import { queryRow, queryRows } from '../../platform/database.js';

const CATEGORY_PATHS_SQL = `
  WITH RECURSIVE paths AS (
    SELECT id, ARRAY[id] AS ids, ARRAY[name] AS names
    FROM categories
    WHERE parent_id IS NULL
    UNION ALL
    SELECT categories.id, paths.ids || categories.id, paths.names || categories.name
    FROM categories
    JOIN paths ON paths.id = categories.parent_id
  )`;

export function listCategoryPaths(client) {
  return queryRows(client, `${CATEGORY_PATHS_SQL} SELECT id, names FROM paths`);
}

export function insertCategory(client, { parentId, name }) {
  return queryRow(
    client,
    'INSERT INTO categories (parent_id, name) VALUES ($1, $2) RETURNING id',
    [parentId, name],
  );
}

export async function updateProductCounts(client) {
  await client.query(
    `${CATEGORY_PATHS_SQL},
     direct_counts AS (
       SELECT category_id AS id, count(*) AS product_count
       FROM products
       WHERE active
       GROUP BY category_id
     ),
     total_counts AS (
       SELECT ancestor_id AS id, coalesce(sum(product_count), 0) AS product_count
       FROM paths
       LEFT JOIN direct_counts USING (id)
       CROSS JOIN unnest(paths.ids) AS ancestor_id
       GROUP BY ancestor_id
     )
     UPDATE categories
     SET product_count = total_counts.product_count
     FROM total_counts
     WHERE categories.id = total_counts.id
       AND categories.product_count <> total_counts.product_count`,
  );
}
