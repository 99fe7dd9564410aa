import {
  codeSentSchema,
  staffMemberSchema,
  tokensSchema,
} from '@calendula/domain/schemas/auth.js';
import { baseApi } from './baseApi';

export const authApi = baseApi.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation({
      query: body => ({
        url: '/auth/request-code',
        method: 'POST',
        body,
        schema: codeSentSchema,
      }),
    }),
    verifyCode: build.mutation({
      query: body => ({
        url: '/auth/verify',
        method: 'POST',
        body,
        schema: tokensSchema,
      }),
    }),
    getStaffMember: build.query({
      query: () => ({ url: '/staff/me', schema: staffMemberSchema }),
      providesTags: ['StaffMember'],
    }),
  }),
});

export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useGetStaffMemberQuery,
} = authApi;

const selectStaffMemberQuery = authApi.endpoints.getStaffMember.select();

export const selectStaffMember = state => selectStaffMemberQuery(state).data;
export const selectIsAdmin = state =>
  selectStaffMember(state)?.role === 'admin';
