import {
  CURSOR_PAGINATION,
  getListItems,
} from '@calendula/domain/client/pagination.js';
import {
  createPageSchema,
  MAX_PAGE_SIZE,
} from '@calendula/domain/schemas/common.js';
import { orderSchema } from '@calendula/domain/schemas/orders.js';
import { baseApi } from './baseApi';

const orderPageSchema = createPageSchema(orderSchema);

export const {
  useGetOrdersInfiniteQuery,
  useGetNewOrdersQuery,
  useGetOrderQuery,
  useChangeOrderStatusMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getOrders: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: '/staff/orders',
        params: { ...queryArg, cursor: pageParam },
        schema: orderPageSchema,
      }),
      providesTags: ['Orders'],
    }),
    getNewOrders: build.query({
      query: pharmacyId => ({
        url: '/staff/orders',
        params: {
          pharmacyId,
          status: 'placed',
          sort: 'newest',
          limit: MAX_PAGE_SIZE,
        },
        schema: orderPageSchema,
      }),
      transformResponse: getListItems,
      providesTags: ['Orders'],
    }),
    getOrder: build.query({
      query: orderId => ({
        url: `/staff/orders/${encodeURIComponent(orderId)}`,
        schema: orderSchema,
      }),
      providesTags: ['Orders'],
    }),
    changeOrderStatus: build.mutation({
      query: ({ orderId, ...body }) => ({
        url: `/staff/orders/${orderId}/status`,
        method: 'POST',
        body,
        schema: orderSchema,
      }),
      invalidatesTags: ['Orders'],
    }),
  }),
});
