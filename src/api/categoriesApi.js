import { getListItems } from '@calendula/domain/client/pagination.js';
import { createListSchema } from '@calendula/domain/schemas/common.js';
import { categorySchema } from '@calendula/domain/schemas/products.js';
import { baseApi } from './baseApi';

const categoryListSchema = createListSchema(categorySchema);

const categoriesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getCategories: build.query({
      query: () => ({ url: '/categories', schema: categoryListSchema }),
      transformResponse: getListItems,
      extraOptions: { storage: 'public' },
    }),
  }),
});

export const { useGetCategoriesQuery } = categoriesApi;
