import { getListItems } from '@calendula/domain/client/pagination.js';
import { createListSchema } from '@calendula/domain/schemas/common.js';
import { pharmacySchema } from '@calendula/domain/schemas/pharmacies.js';
import { staffSpecialHoursSchema } from '@calendula/domain/schemas/staffResources.js';
import { baseApi } from './baseApi';

export const {
  useGetPharmaciesQuery,
  useGetSpecialHoursQuery,
  useSaveSpecialHoursMutation,
  useDeleteSpecialHoursMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getPharmacies: build.query({
      query: () => ({
        url: '/staff/pharmacies',
        schema: createListSchema(pharmacySchema),
      }),
      transformResponse: getListItems,
    }),
    getSpecialHours: build.query({
      query: () => ({
        url: '/staff/special-hours',
        schema: createListSchema(staffSpecialHoursSchema),
      }),
      transformResponse: getListItems,
      providesTags: ['SpecialHours'],
    }),
    saveSpecialHours: build.mutation({
      query: body => ({
        url: '/staff/special-hours',
        method: 'PUT',
        body,
        schema: staffSpecialHoursSchema,
      }),
      invalidatesTags: ['SpecialHours'],
    }),
    deleteSpecialHours: build.mutation({
      query: id => ({
        url: `/staff/special-hours/${id}`,
        method: 'DELETE',
        schema: staffSpecialHoursSchema,
      }),
      invalidatesTags: ['SpecialHours'],
    }),
  }),
});
