import { isConnectionError } from '@calendula/domain/client/apiErrors.js';
import { useDispatch, useSelector } from 'react-redux';
import {
  COURSE_SYNC_CACHE_KEY,
  useSyncCoursesMutation,
} from '../../api/coursesApi';
import { selectHasSyncedCourses } from '../../redux/slices/coursesSlice';
import { selectIsOffline } from '../../redux/slices/networkSlice';
import { selectIsSignedIn } from '../../redux/slices/sessionSlice';
import { syncCourses } from '../../redux/thunks/courseThunks';

function selectIsAwaitingFirstSync(state) {
  return (
    selectIsSignedIn(state) &&
    !selectIsOffline(state) &&
    !selectHasSyncedCourses(state)
  );
}

/** `error` is absent for a lost connection, which the offline banner reports. */
export default function useCourseSync() {
  const dispatch = useDispatch();
  const [, { error }] = useSyncCoursesMutation({
    fixedCacheKey: COURSE_SYNC_CACHE_KEY,
  });

  return {
    error: isConnectionError(error) ? undefined : error,
    isAwaitingFirstSync: useSelector(selectIsAwaitingFirstSync),
    startSync: () => dispatch(syncCourses()),
  };
}
