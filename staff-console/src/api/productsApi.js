import { CURSOR_PAGINATION } from '@calendula/domain/client/pagination.js';
import { productPageSchema } from '@calendula/domain/schemas/products.js';
import { baseApi } from './baseApi';

export const { useSearchProductsInfiniteQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    searchProducts: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: '/staff/products',
        params: { query: queryArg, cursor: pageParam },
        schema: productPageSchema,
      }),
    }),
  }),
});
