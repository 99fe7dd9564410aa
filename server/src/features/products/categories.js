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

function createPathKey(path) {
  return path.join('\0').toLowerCase();
}

/**
 * Creates the missing categories of `paths` (arrays of names, compared in any case).
 * Returns the id of each path, null for an empty one, and the path of every stored category.
 */
export async function saveCategories(client, paths) {
  const rows = await queryRows(
    client,
    `${CATEGORY_PATHS_SQL} SELECT id, names FROM paths`,
  );
  const pathsById = new Map(rows.map(({ id, names }) => [id, names]));
  const idsByKey = new Map(
    rows.map(({ id, names }) => [createPathKey(names), id]),
  );
  idsByKey.set(createPathKey([]), null);

  async function savePath(path) {
    const key = createPathKey(path);

    if (!idsByKey.has(key)) {
      const { id } = await queryRow(
        client,
        'INSERT INTO categories (parent_id, name) VALUES ($1, $2) RETURNING id',
        [await savePath(path.slice(0, -1)), path.at(-1)],
      );
      idsByKey.set(key, id);
      pathsById.set(id, path);
    }
    return idsByKey.get(key);
  }

  const ids = [];
  for (const path of paths) {
    ids.push(await savePath(path));
  }
  return { ids, pathsById };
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
