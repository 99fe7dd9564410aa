import { getListItems } from '@calendula/domain/client/pagination.js';
import {
  cartCoverageSchema,
  quoteSchema,
} from '@calendula/domain/schemas/cart.js';
import { createListSchema } from '@calendula/domain/schemas/common.js';
import { baseApi } from './baseApi';

// The customer orders by these figures, so an earlier response is never reused.
const UNCACHED_READ = {
  keepUnusedDataFor: 0,
  extraOptions: { storage: 'none' },
};

export const cartApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Stock', 'Addresses'] })
  .injectEndpoints({
    endpoints: build => ({
      getQuote: build.query({
        ...UNCACHED_READ,
        query: cart => ({
          url: '/cart/quote',
          method: 'POST',
          body: cart,
          schema: quoteSchema,
        }),
        providesTags: ['Stock', 'Addresses'],
      }),

      getCartCoverage: build.query({
        ...UNCACHED_READ,
        query: lines => ({
          url: '/cart/pharmacies',
          method: 'POST',
          body: { lines },
          schema: createListSchema(cartCoverageSchema),
        }),
        transformResponse: getListItems,
        providesTags: ['Stock'],
      }),
    }),
  });

export const { useGetQuoteQuery, useGetCartCoverageQuery } = cartApi;
