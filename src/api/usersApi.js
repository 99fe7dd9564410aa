import { getListItems } from '@calendula/domain/client/pagination.js';
import { codeSentSchema } from '@calendula/domain/schemas/auth.js';
import { createListSchema } from '@calendula/domain/schemas/common.js';
import { addressSchema, userSchema } from '@calendula/domain/schemas/users.js';
import { z } from 'zod';
import { baseApi } from './baseApi';

// sessionListeners applies the results of getMe, updateMe and confirmDeletion to the session.
export const usersApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Addresses'] })
  .injectEndpoints({
    endpoints: build => ({
      getMe: build.query({
        query: () => ({ url: '/me', schema: userSchema }),
        extraOptions: { storage: 'none' },
      }),

      updateMe: build.mutation({
        query: changes => ({
          url: '/me',
          method: 'PATCH',
          body: changes,
          schema: userSchema,
        }),
      }),

      requestDeletion: build.mutation({
        query: () => ({
          url: '/me/delete-request',
          method: 'POST',
          schema: codeSentSchema,
        }),
      }),

      confirmDeletion: build.mutation({
        query: ({ code }) => ({
          url: '/me/delete-confirm',
          method: 'POST',
          body: { code },
          schema: z.unknown(),
        }),
      }),

      getAddresses: build.query({
        query: () => ({
          url: '/me/addresses',
          schema: createListSchema(addressSchema),
        }),
        transformResponse: getListItems,
        providesTags: ['Addresses'],
        extraOptions: { storage: 'pinned' },
      }),

      createAddress: build.mutation({
        query: address => ({
          url: '/me/addresses',
          method: 'POST',
          body: address,
          schema: addressSchema,
        }),
        invalidatesTags: ['Addresses'],
      }),

      updateAddress: build.mutation({
        query: ({ id, ...changes }) => ({
          url: `/me/addresses/${id}`,
          method: 'PATCH',
          body: changes,
          schema: addressSchema,
        }),
        invalidatesTags: ['Addresses'],
      }),

      deleteAddress: build.mutation({
        query: id => ({
          url: `/me/addresses/${id}`,
          method: 'DELETE',
          schema: z.unknown(),
        }),
        invalidatesTags: ['Addresses'],
      }),
    }),
  });

export const {
  useUpdateMeMutation,
  useRequestDeletionMutation,
  useConfirmDeletionMutation,
  useGetAddressesQuery,
  useCreateAddressMutation,
  useUpdateAddressMutation,
  useDeleteAddressMutation,
} = usersApi;
