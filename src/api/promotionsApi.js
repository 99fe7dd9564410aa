import { getListItems } from '@calendula/domain/client/pagination.js';
import { createListSchema } from '@calendula/domain/schemas/common.js';
import { promotionSchema } from '@calendula/domain/schemas/promotions.js';
import { baseApi } from './baseApi';

const promotionListSchema = createListSchema(promotionSchema);

const promotionsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getPromotions: build.query({
      query: () => ({ url: '/promotions', schema: promotionListSchema }),
      transformResponse: getListItems,
      extraOptions: { storage: 'pinned' },
    }),

    getPromotion: build.query({
      query: promotionId => ({
        url: `/promotions/${promotionId}`,
        schema: promotionSchema,
      }),
    }),
  }),
});

export const { useGetPromotionsQuery, useGetPromotionQuery } = promotionsApi;
