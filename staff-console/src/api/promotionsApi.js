import { CURSOR_PAGINATION } from '@calendula/domain/client/pagination.js';
import { createPageSchema } from '@calendula/domain/schemas/common.js';
import {
  staffPromotionSchema,
  staffPromotionSummarySchema,
  uploadedBannerSchema,
} from '@calendula/domain/schemas/staffResources.js';
import { baseApi } from './baseApi';
import { createUploadRequest } from './createUploadRequest';

export const {
  useGetPromotionsInfiniteQuery,
  useGetPromotionQuery,
  useCreatePromotionMutation,
  useUpdatePromotionMutation,
  useDeletePromotionMutation,
  useUploadBannerMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getPromotions: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({
        url: '/staff/promotions',
        params: { cursor: pageParam },
        schema: createPageSchema(staffPromotionSummarySchema),
      }),
      providesTags: ['Promotions'],
    }),
    getPromotion: build.query({
      query: id => ({
        url: `/staff/promotions/${id}`,
        schema: staffPromotionSchema,
      }),
      // A form must not start from a cached copy.
      keepUnusedDataFor: 0,
    }),
    createPromotion: build.mutation({
      query: body => ({
        url: '/staff/promotions',
        method: 'POST',
        body,
        schema: staffPromotionSchema,
      }),
      invalidatesTags: ['Promotions'],
    }),
    updatePromotion: build.mutation({
      query: ({ id, ...body }) => ({
        url: `/staff/promotions/${id}`,
        method: 'PATCH',
        body,
        schema: staffPromotionSchema,
      }),
      invalidatesTags: ['Promotions'],
    }),
    deletePromotion: build.mutation({
      query: id => ({
        url: `/staff/promotions/${id}`,
        method: 'DELETE',
        schema: staffPromotionSummarySchema,
      }),
      invalidatesTags: ['Promotions'],
    }),
    uploadBanner: build.mutation({
      query: file =>
        createUploadRequest({
          url: '/staff/promotions/banners',
          file,
          schema: uploadedBannerSchema,
        }),
    }),
  }),
});
