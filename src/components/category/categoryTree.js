export function findCategory(categories, categoryId) {
  return categories.find(({ id }) => id === categoryId);
}

export function listChildCategories(categories, parentId) {
  return categories.filter(category => category.parentId === parentId);
}

/** Returns the highest level that offers a choice: a single category is replaced by its children. */
export function listTopCategories(categories, parentId = null) {
  const level = listChildCategories(categories, parentId);
  const nextLevel =
    level.length === 1 ? listTopCategories(categories, level[0].id) : [];

  return nextLevel.length > 0 ? nextLevel : level;
}

/** Returns the ids from the root to `categoryId`, or [] if it is unknown. */
export function getCategoryPath(categories, categoryId) {
  const category = findCategory(categories, categoryId);

  return category
    ? [...getCategoryPath(categories, category.parentId), category.id]
    : [];
}
