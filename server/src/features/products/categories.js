import { insertCategory, listCategoryPaths } from './categoryQueries.js';

function createPathKey(path) {
  return path.join('\0').toLowerCase();
}

/**
 * Creates the missing categories of `paths` (arrays of names, compared in any case).
 * Returns the id of each path, null for an empty one, and the path of every stored category.
 */
export async function saveCategories(client, paths) {
  const rows = await listCategoryPaths(client);
  const pathsById = new Map(rows.map(({ id, names }) => [id, names]));
  const idsByKey = new Map(
    rows.map(({ id, names }) => [createPathKey(names), id]),
  );
  idsByKey.set(createPathKey([]), null);

  async function savePath(path) {
    const key = createPathKey(path);

    if (!idsByKey.has(key)) {
      const { id } = await insertCategory(client, {
        parentId: await savePath(path.slice(0, -1)),
        name: path.at(-1),
      });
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
