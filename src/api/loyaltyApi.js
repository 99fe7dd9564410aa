import { CURSOR_PAGINATION } from '@calendula/domain/client/pagination.js';
import { createPageSchema } from '@calendula/domain/schemas/common.js';
import {
  bonusTransactionSchema,
  loyaltyCardSchema,
} from '@calendula/domain/schemas/loyalty.js';
import { baseApi } from './baseApi';

const transactionPageSchema = createPageSchema(bonusTransactionSchema);

const loyaltyApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['LoyaltyCard', 'BonusTransactions'] })
  .injectEndpoints({
    endpoints: build => ({
      getLoyaltyCard: build.query({
        query: () => ({ url: '/loyalty/card', schema: loyaltyCardSchema }),
        providesTags: ['LoyaltyCard'],
        extraOptions: { storage: 'pinned' },
      }),

      getBonusTransactions: build.infiniteQuery({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ pageParam }) => ({
          url: '/loyalty/transactions',
          params: { cursor: pageParam },
          schema: transactionPageSchema,
        }),
        providesTags: ['BonusTransactions'],
      }),
    }),
  });

export const { useGetLoyaltyCardQuery, useGetBonusTransactionsInfiniteQuery } =
  loyaltyApi;
