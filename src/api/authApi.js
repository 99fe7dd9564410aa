import {
  codeSentSchema,
  signInResultSchema,
} from '@calendula/domain/schemas/auth.js';
import { signedIn } from '../redux/slices/sessionSlice';
import { baseApi } from './baseApi';

export const authApi = baseApi.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation({
      query: ({ email }) => ({
        url: '/auth/request-code',
        method: 'POST',
        body: { email },
        schema: codeSentSchema,
      }),
    }),

    verifyCode: build.mutation({
      // Only the user is returned, so that no action or state holds a token.
      async queryFn({ email, code }, { dispatch, extra }, _options, sendQuery) {
        const { data, error } = await sendQuery({
          url: '/auth/verify',
          method: 'POST',
          body: { email, code },
          schema: signInResultSchema,
        });
        if (error) {
          return { error };
        }

        const { user, ...tokens } = data;
        await extra.apiClient.startSession(tokens);
        dispatch(signedIn(user));

        return { data: user };
      },
    }),
  }),
});

export const { useRequestCodeMutation, useVerifyCodeMutation } = authApi;
