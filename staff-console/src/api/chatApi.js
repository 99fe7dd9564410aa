import { CURSOR_PAGINATION } from '@calendula/domain/client/pagination.js';
import {
  chatMessageSchema,
  messagePageSchema,
  uploadedAttachmentSchema,
} from '@calendula/domain/schemas/chat.js';
import {
  staffConversationPageSchema,
  staffConversationSchema,
} from '@calendula/domain/schemas/staffResources.js';
import { baseApi } from './baseApi';
import { createUploadRequest } from './createUploadRequest';

const CONVERSATIONS_URL = '/staff/chat/conversations';
const MESSAGE_PAGE_SIZE = 50;

function getConversationUrl(conversationId) {
  return `${CONVERSATIONS_URL}/${encodeURIComponent(conversationId)}`;
}

export const chatApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getConversations: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({
        url: CONVERSATIONS_URL,
        params: { cursor: pageParam },
        schema: staffConversationPageSchema,
      }),
      providesTags: ['Chat'],
    }),
    getUnansweredCount: build.query({
      query: () => ({
        url: CONVERSATIONS_URL,
        params: { limit: 1 },
        schema: staffConversationPageSchema,
      }),
      transformResponse: page => page.waitingCount,
      providesTags: ['Chat'],
    }),
    getConversation: build.query({
      query: conversationId => ({
        url: getConversationUrl(conversationId),
        schema: staffConversationSchema,
      }),
      providesTags: ['Chat'],
    }),
    getMessages: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: `${getConversationUrl(queryArg)}/messages`,
        params: { cursor: pageParam, limit: MESSAGE_PAGE_SIZE },
        schema: messagePageSchema,
      }),
      providesTags: ['Chat'],
    }),
    // An attachment needs the bearer token, which an <img> cannot send.
    getAttachmentUrl: build.query({
      query: ({ attachment, size }) => ({
        url: `/staff${attachment}`,
        params: { size },
        responseType: 'blob',
      }),
      transformResponse: blob => URL.createObjectURL(blob),
      async onCacheEntryAdded(_, { cacheDataLoaded, cacheEntryRemoved }) {
        const { data: objectUrl } = await cacheDataLoaded;
        await cacheEntryRemoved;
        URL.revokeObjectURL(objectUrl);
      },
    }),
    sendReply: build.mutation({
      query: ({ conversationId, ...body }) => ({
        url: `${getConversationUrl(conversationId)}/messages`,
        method: 'POST',
        body,
        schema: chatMessageSchema,
      }),
      invalidatesTags: ['Chat'],
    }),
    uploadAttachment: build.mutation({
      query: ({ conversationId, file }) =>
        createUploadRequest({
          url: `${getConversationUrl(conversationId)}/attachments`,
          file,
          schema: uploadedAttachmentSchema,
        }),
    }),
    resolveConversation: build.mutation({
      query: ({ conversationId, ...body }) => ({
        url: `${getConversationUrl(conversationId)}/resolve`,
        method: 'POST',
        body,
        schema: staffConversationSchema,
      }),
      invalidatesTags: ['Chat'],
    }),
  }),
});

export const {
  useGetConversationsInfiniteQuery,
  useGetUnansweredCountQuery,
  useGetConversationQuery,
  useGetMessagesInfiniteQuery,
  useGetAttachmentUrlQuery,
  useSendReplyMutation,
  useUploadAttachmentMutation,
  useResolveConversationMutation,
} = chatApi;
