import { createApi } from '@reduxjs/toolkit/query/react';

/** An endpoint's query is `{url, schema, method, params, body}`. */
export const baseApi = createApi({
  baseQuery: (request, { extra }) => extra.apiClient.sendRequest(request),
  refetchOnMountOrArgChange: true,
  tagTypes: [
    'StaffMember',
    'Orders',
    'Chat',
    'Promotions',
    'Coupons',
    'SpecialHours',
  ],
  endpoints: () => ({}),
});
