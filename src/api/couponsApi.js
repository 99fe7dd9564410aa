import { createListSchema } from '@calendula/domain/schemas/common.js';
import { couponSchema } from '@calendula/domain/schemas/coupons.js';
import { baseApi } from './baseApi';

const couponListSchema = createListSchema(couponSchema);

const couponsApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Coupons'] })
  .injectEndpoints({
    endpoints: build => ({
      getCoupons: build.query({
        query: () => ({ url: '/coupons', schema: couponListSchema }),
        transformResponse: ({ items }) => items.filter(coupon => !coupon.used),
        providesTags: ['Coupons'],
        extraOptions: { storage: 'pinned' },
      }),
    }),
  });

export const { useGetCouponsQuery } = couponsApi;
