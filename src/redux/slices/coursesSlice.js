import {
  findDoseEvent,
  listUnsyncedDoseEvents,
  writeDoseEvent,
} from '@calendula/domain/doseLog.js';
import { MS_PER_DAY } from '@calendula/domain/moscowTime.js';
import {
  MAX_SYNC_COURSE_COUNT,
  MAX_SYNC_DOSE_EVENT_COUNT,
} from '@calendula/domain/schemas/courses.js';
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { signedIn } from './sessionSlice';

const initialState = {
  // A course or a dose event has `isSynced: false` until the server has received that version.
  courses: [],
  doseLog: {},
  snoozes: [],
  cursor: null,
  // `{userId, courses, doseEvents}`: what an expired session had not sent. It is never displayed.
  retainedChanges: null,
};

function findCourse(state, courseId) {
  return state.courses.find(course => course.id === courseId);
}

function writeCourse(state, course) {
  const index = state.courses.findIndex(({ id }) => id === course.id);

  state.courses[index === -1 ? state.courses.length : index] = course;
}

function listUnsyncedCourses(state) {
  return state.courses.filter(course => !course.isSynced);
}

// A version that was changed again during the request stays unsynced.
function markChangesSynced(state, { courses, doseEvents }) {
  for (const course of courses) {
    if (findCourse(state, course.id).updatedAt === course.updatedAt) {
      writeCourse(state, { ...course, isSynced: true });
    }
  }
  for (const event of doseEvents) {
    if (findDoseEvent(state.doseLog, event).updatedAt === event.updatedAt) {
      writeDoseEvent(state.doseLog, { ...event, isSynced: true });
    }
  }
}

// Only the server resolves conflicts. An unsynced version is kept and sent, and the
// response to that request holds the version that the server has kept.
function applyServerChanges(state, { courses, doseEvents }) {
  const isReplaceable = version => !version || version.isSynced;

  for (const course of courses) {
    if (isReplaceable(findCourse(state, course.id))) {
      writeCourse(state, { ...course, isSynced: true });
    }
  }
  for (const event of doseEvents) {
    if (isReplaceable(findDoseEvent(state.doseLog, event))) {
      writeDoseEvent(state.doseLog, { ...event, isSynced: true });
    }
  }
}

function isSameDose(first, second) {
  return (
    first.courseId === second.courseId &&
    first.scheduledAt === second.scheduledAt
  );
}

const coursesSlice = createSlice({
  name: 'courses',
  initialState,
  reducers: {
    courseChanged(state, { payload: course }) {
      writeCourse(state, { ...course, isSynced: false });
    },
    doseStatesChanged(state, { payload: doseEvents }) {
      doseEvents.forEach(event => writeDoseEvent(state.doseLog, event));
    },
    dosesSnoozed(state, { payload: { doseKeys, timestamp } }) {
      const otherSnoozes = state.snoozes.filter(
        snooze =>
          snooze.timestamp > timestamp - MS_PER_DAY &&
          !doseKeys.some(doseKey => isSameDose(doseKey, snooze)),
      );

      state.snoozes = [
        ...otherSnoozes,
        ...doseKeys.map(doseKey => ({ ...doseKey, timestamp })),
      ];
    },
    syncResponseReceived(state, { payload: { request, response } }) {
      markChangesSynced(state, request);
      applyServerChanges(state, response);
      state.cursor = response.cursor;
    },
    unsyncedChangesRetained(state, { payload: changes }) {
      state.retainedChanges = changes;
    },
  },
  extraReducers: builder => {
    builder.addCase(signedIn, (state, { payload: user }) => {
      if (state.retainedChanges?.userId === user.id) {
        const { courses, doseEvents } = state.retainedChanges;

        courses.forEach(course => writeCourse(state, course));
        doseEvents.forEach(event => writeDoseEvent(state.doseLog, event));
      }
      state.retainedChanges = null;
    });
  },
  selectors: {
    selectCalendar: createSelector(
      [state => state.courses, state => state.doseLog, state => state.snoozes],
      (courses, doseLog, snoozes) => ({ courses, doseLog, snoozes }),
    ),
    selectCourse: findCourse,
    selectHasSyncedCourses: state => state.cursor !== null,
    selectUnsyncedChanges: state => ({
      courses: listUnsyncedCourses(state),
      doseEvents: listUnsyncedDoseEvents(state.doseLog),
    }),
    selectSyncRequest(state) {
      const courses = listUnsyncedCourses(state);

      return {
        cursor: state.cursor,
        courses: courses.slice(0, MAX_SYNC_COURSE_COUNT),
        // The server ignores a dose event whose course it has not received.
        doseEvents:
          courses.length > MAX_SYNC_COURSE_COUNT
            ? []
            : listUnsyncedDoseEvents(state.doseLog, MAX_SYNC_DOSE_EVENT_COUNT),
      };
    },
  },
});

export function hasChanges({ courses, doseEvents }) {
  return courses.length > 0 || doseEvents.length > 0;
}

export const {
  courseChanged,
  doseStatesChanged,
  dosesSnoozed,
  syncResponseReceived,
  unsyncedChangesRetained,
} = coursesSlice.actions;

export const {
  selectCalendar,
  selectCourse,
  selectHasSyncedCourses,
  selectUnsyncedChanges,
  selectSyncRequest,
} = coursesSlice.selectors;

export default coursesSlice.reducer;
