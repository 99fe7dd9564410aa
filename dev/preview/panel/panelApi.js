import { createApi, fetchBaseQuery } from '@reduxjs/toolkit/query/react';

export const POLLING_OPTIONS = { pollingInterval: 1500 };

export const panelApi = createApi({
  baseQuery: fetchBaseQuery({ baseUrl: '/panel-api' }),
  tagTypes: ['Orders', 'Conversations'],
  endpoints: build => ({
    getCodes: build.query({ query: () => '/codes' }),
    getLogins: build.query({ query: () => '/logins' }),
    createSession: build.mutation({
      query: email => ({ url: '/sessions', method: 'POST', body: { email } }),
    }),
    getOrders: build.query({
      query: () => '/orders',
      providesTags: ['Orders'],
    }),
    advanceOrder: build.mutation({
      query: orderId => ({ url: `/orders/${orderId}/advance`, method: 'POST' }),
      invalidatesTags: ['Orders'],
    }),
    getConversations: build.query({
      query: () => '/conversations',
      providesTags: ['Conversations'],
    }),
    sendReply: build.mutation({
      query: ({ conversationId, text }) => ({
        url: `/conversations/${conversationId}/messages`,
        method: 'POST',
        body: { text },
      }),
      invalidatesTags: ['Conversations'],
    }),
  }),
});

export const {
  useGetCodesQuery,
  useGetLoginsQuery,
  useCreateSessionMutation,
  useGetOrdersQuery,
  useAdvanceOrderMutation,
  useGetConversationsQuery,
  useSendReplyMutation,
} = panelApi;
