import { courseSyncResponseSchema } from '@calendula/domain/schemas/courses.js';
import {
  hasChanges,
  selectSyncRequest,
  syncResponseReceived,
} from '../redux/slices/coursesSlice';
import { baseApi } from './baseApi';

/** The `fixedCacheKey` under which the store runs the sync and a screen reads its status. */
export const COURSE_SYNC_CACHE_KEY = 'courseSync';

export const coursesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    // Exchanges batches until neither side has more. Start it through the syncCourses thunk.
    syncCourses: build.mutation({
      async queryFn(_, { dispatch, getState }, _options, sendQuery) {
        let request = selectSyncRequest(getState());
        let isComplete = false;

        while (!isComplete) {
          const { data: response, error } = await sendQuery({
            url: '/courses/sync',
            method: 'POST',
            body: request,
            schema: courseSyncResponseSchema,
          });
          if (error) {
            return { error };
          }

          dispatch(syncResponseReceived({ request, response }));
          request = selectSyncRequest(getState());
          isComplete = !response.hasMore && !hasChanges(request);
        }
        return { data: null };
      },
    }),
  }),
});

export const { useSyncCoursesMutation } = coursesApi;
