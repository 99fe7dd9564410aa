import { CURSOR_PAGINATION } from '@calendula/domain/client/pagination.js';
import { createPageSchema } from '@calendula/domain/schemas/common.js';
import { staffCouponSchema } from '@calendula/domain/schemas/staffResources.js';
import { baseApi } from './baseApi';

function getCouponUrl(code) {
  return `/staff/coupons/${encodeURIComponent(code)}`;
}

export const {
  useGetCouponsInfiniteQuery,
  useCreateCouponMutation,
  useUpdateCouponMutation,
  useDeleteCouponMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getCoupons: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: '/staff/coupons',
        params: { query: queryArg, cursor: pageParam },
        schema: createPageSchema(staffCouponSchema),
      }),
      providesTags: ['Coupons'],
    }),
    createCoupon: build.mutation({
      query: body => ({
        url: '/staff/coupons',
        method: 'POST',
        body,
        schema: staffCouponSchema,
      }),
      invalidatesTags: ['Coupons'],
    }),
    updateCoupon: build.mutation({
      query: ({ code, ...body }) => ({
        url: getCouponUrl(code),
        method: 'PATCH',
        body,
        schema: staffCouponSchema,
      }),
      invalidatesTags: ['Coupons'],
    }),
    deleteCoupon: build.mutation({
      query: code => ({
        url: getCouponUrl(code),
        method: 'DELETE',
        schema: staffCouponSchema,
      }),
      invalidatesTags: ['Coupons'],
    }),
  }),
});
