/** The `infiniteQueryOptions` of a paged list. Its query sends `pageParam` as `cursor`. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: page => page.nextCursor,
};

/** Returns the items of an infinite query's `data`, which may be undefined. */
export function getPageItems(data) {
  return data?.pages.flatMap(page => page.items) ?? [];
}

/** The `transformResponse` of a list that is not paged. */
export function getListItems(list) {
  return list.items;
}
