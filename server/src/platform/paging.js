/** Builds a page from `rows`, which a query read with `LIMIT limit + 1`. */
export function createPage(rows, limit, getCursor) {
  const items = rows.slice(0, limit);

  return {
    items,
    nextCursor: rows.length > limit ? getCursor(items.at(-1)) : null,
  };
}
