import {
  createCourse,
  editCourse,
  getNextUpdatedAt,
  markCourseDeleted,
} from '@calendula/domain/courses.js';
import { findDoseEvent } from '@calendula/domain/doseLog.js';
import { COURSE_SYNC_CACHE_KEY, coursesApi } from '../../api/coursesApi';
import {
  courseChanged,
  doseStatesChanged,
  selectCalendar,
  selectCourse,
} from '../slices/coursesSlice';
import { selectIsSignedIn } from '../slices/sessionSlice';

/** Edits the course with `id`, or creates it, for `product` if that is given. */
export function saveCourse({ id, product, ...fields }) {
  return (dispatch, getState, { clock }) => {
    const course = selectCourse(getState(), id);
    const now = clock.getNow();

    dispatch(
      courseChanged(
        course
          ? editCourse(course, fields, now)
          : createCourse({ id, product, ...fields }, now),
      ),
    );
  };
}

export function deleteCourse(courseId) {
  return (dispatch, getState, { clock }) => {
    const course = selectCourse(getState(), courseId);

    dispatch(courseChanged(markCourseDeleted(course, clock.getNow())));
  };
}

/** Each of `doseKeys` is `{courseId, scheduledAt}`. The `state` `pending` undoes a mark. */
export function markDoses(doseKeys, state) {
  return (dispatch, getState, { clock }) => {
    const { doseLog } = selectCalendar(getState());
    const doseEvents = doseKeys.map(doseKey => ({
      courseId: doseKey.courseId,
      scheduledAt: doseKey.scheduledAt,
      state,
      updatedAt: getNextUpdatedAt(
        findDoseEvent(doseLog, doseKey),
        clock.getNow(),
      ),
    }));

    dispatch(doseStatesChanged(doseEvents));
  };
}

/** Resolves with `{data}` or `{error}` after a sync that started after this call. Syncs never overlap. */
export function syncCourses() {
  const { endpoints, util } = coursesApi;
  const getRunningSync = util.getRunningMutationThunk(
    'syncCourses',
    COURSE_SYNC_CACHE_KEY,
  );
  const startSync = endpoints.syncCourses.initiate(undefined, {
    fixedCacheKey: COURSE_SYNC_CACHE_KEY,
  });

  return async (dispatch, getState) => {
    await dispatch(getRunningSync);
    if (!selectIsSignedIn(getState())) {
      return { data: null };
    }

    // The callers that have waited for the same sync share the next one.
    return dispatch(getRunningSync) ?? dispatch(startSync);
  };
}
