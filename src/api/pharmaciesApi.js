import { getListItems } from '@calendula/domain/client/pagination.js';
import { createListSchema } from '@calendula/domain/schemas/common.js';
import {
  pharmacySchema,
  serviceAreaSchema,
} from '@calendula/domain/schemas/pharmacies.js';
import { baseApi } from './baseApi';

const pharmaciesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getPharmacies: build.query({
      query: () => ({
        url: '/pharmacies',
        schema: createListSchema(pharmacySchema),
      }),
      transformResponse: getListItems,
      extraOptions: { storage: 'public' },
    }),
    getServiceArea: build.query({
      query: () => ({ url: '/delivery/area', schema: serviceAreaSchema }),
      extraOptions: { storage: 'public' },
    }),
  }),
});

export const { useGetPharmaciesQuery, useGetServiceAreaQuery } = pharmaciesApi;
