import {
  CURSOR_PAGINATION,
  getListItems,
} from '@calendula/domain/client/pagination.js';
import { MAX_ACTIVE_ORDER_COUNT } from '@calendula/domain/orderStatus.js';
import { createPageSchema } from '@calendula/domain/schemas/common.js';
import { orderSchema } from '@calendula/domain/schemas/orders.js';
import { baseApi } from './baseApi';

// What a new order or a status change makes stale: the customer's own data, and stock.
export const ORDER_ACCOUNT_TAGS = [
  'Orders',
  'LoyaltyCard',
  'BonusTransactions',
  'Coupons',
];
export const ORDER_CHANGE_TAGS = [...ORDER_ACCOUNT_TAGS, 'Stock'];

const orderPageSchema = createPageSchema(orderSchema);

export const ordersApi = baseApi
  .enhanceEndpoints({ addTagTypes: ORDER_CHANGE_TAGS })
  .injectEndpoints({
    endpoints: build => ({
      getOrders: build.infiniteQuery({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ pageParam }) => ({
          url: '/orders',
          params: { cursor: pageParam },
          schema: orderPageSchema,
        }),
        providesTags: ['Orders'],
      }),

      getActiveOrders: build.query({
        query: () => ({
          url: '/orders',
          params: { active: true, limit: MAX_ACTIVE_ORDER_COUNT },
          schema: orderPageSchema,
        }),
        transformResponse: getListItems,
        providesTags: ['Orders'],
        extraOptions: { storage: 'pinned' },
      }),

      getOrder: build.query({
        query: orderId => ({ url: `/orders/${orderId}`, schema: orderSchema }),
        providesTags: ['Orders'],
      }),

      createOrder: build.mutation({
        query: ({ idempotencyKey, ...order }) => ({
          url: '/orders',
          method: 'POST',
          headers: { 'Idempotency-Key': idempotencyKey },
          body: order,
          schema: orderSchema,
        }),
        invalidatesTags: ORDER_CHANGE_TAGS,
      }),

      cancelOrder: build.mutation({
        query: orderId => ({
          url: `/orders/${orderId}/cancel`,
          method: 'POST',
          schema: orderSchema,
        }),
        invalidatesTags: ORDER_CHANGE_TAGS,
      }),
    }),
  });

export const {
  useGetOrdersInfiniteQuery,
  useGetActiveOrdersQuery,
  useGetOrderQuery,
  useCancelOrderMutation,
} = ordersApi;
