import {
  CURSOR_PAGINATION,
  getListItems,
} from '@calendula/domain/client/pagination.js';
import { createListSchema } from '@calendula/domain/schemas/common.js';
import {
  productPageSchema,
  productSchema,
  productStockSchema,
} from '@calendula/domain/schemas/products.js';
import { baseApi } from './baseApi';

const productListSchema = createListSchema(productSchema);
const stockListSchema = createListSchema(productStockSchema);

// `pharmacyId` selects the pharmacy whose price and available quantity a product carries.
const productsApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Orders', 'Stock'] })
  .injectEndpoints({
    endpoints: build => ({
      getProducts: build.infiniteQuery({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg, pageParam }) => ({
          url: '/products',
          params: { ...queryArg, cursor: pageParam },
          schema: productPageSchema,
        }),
        providesTags: ['Stock'],
      }),

      getProduct: build.query({
        query: ({ productId, pharmacyId }) => ({
          url: `/products/${productId}`,
          params: { pharmacyId },
          schema: productSchema,
        }),
        providesTags: ['Stock'],
      }),

      getProductByBarcode: build.query({
        query: ({ code, pharmacyId }) => ({
          url: '/products/by-barcode',
          params: { code, pharmacyId },
          schema: productSchema,
        }),
      }),

      getAnalogues: build.query({
        query: ({ productId, pharmacyId }) => ({
          url: `/products/${productId}/analogues`,
          params: { pharmacyId },
          schema: productListSchema,
        }),
        transformResponse: getListItems,
        providesTags: ['Stock'],
      }),

      getVariants: build.query({
        query: ({ productId, pharmacyId }) => ({
          url: `/products/${productId}/variants`,
          params: { pharmacyId },
          schema: productListSchema,
        }),
        transformResponse: getListItems,
        providesTags: ['Stock'],
      }),

      getProductStock: build.query({
        query: productId => ({
          url: `/products/${productId}/stock`,
          schema: stockListSchema,
        }),
        transformResponse: getListItems,
        providesTags: ['Stock'],
      }),

      getPurchasedProducts: build.query({
        query: ({ pharmacyId }) => ({
          url: '/me/purchased-products',
          params: { pharmacyId },
          schema: productListSchema,
        }),
        transformResponse: getListItems,
        providesTags: ['Orders', 'Stock'],
      }),
    }),
  });

export const {
  useGetProductsInfiniteQuery,
  useGetProductQuery,
  useGetProductByBarcodeQuery,
  useGetAnaloguesQuery,
  useGetVariantsQuery,
  useGetProductStockQuery,
  useGetPurchasedProductsQuery,
} = productsApi;
