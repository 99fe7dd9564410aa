import { clampCourseHistory } from '@calendula/domain/courses.js';
import { getLocalDateTime } from '@calendula/domain/localTime.js';
import { runInTransaction } from '../../platform/database.js';
import { ApiError } from '../../platform/errors.js';
import { lockUser } from '../users/queries.js';
import {
  countCourses,
  listChanges,
  renewCourseRevisions,
  upsertCourses,
  upsertDoseEvents,
} from './queries.js';

const CHANGE_PAGE_SIZE = 1000;
const INITIAL_CURSOR = '0';
const MAX_COURSE_COUNT = 1000;
const MAX_UTC_OFFSET_MINUTES = 14 * 60;
const UPLOAD_LIMIT = {
  name: 'courseUpload',
  maxCount: 1000,
  windowSeconds: 3600,
};

async function saveCourses(client, { userId, courses, now }) {
  const maxDateTime = getLocalDateTime(now, MAX_UTC_OFFSET_MINUTES);

  await upsertCourses(client, {
    userId,
    courses: courses.map(course => clampCourseHistory(course, maxDateTime)),
    now,
  });
  // Also where the stored version has won, so that the device receives it.
  await renewCourseRevisions(client, {
    userId,
    courseIds: courses.map(course => course.id),
  });

  if ((await countCourses(client, userId)) > MAX_COURSE_COUNT) {
    throw new ApiError(
      422,
      'TOO_MANY_COURSES',
      `An account may have at most ${MAX_COURSE_COUNT} courses`,
      { maxCount: MAX_COURSE_COUNT },
    );
  }
}

async function saveChanges(
  { pool, clock, rateLimiter, realtime },
  { userId, courses, doseEvents },
) {
  await rateLimiter.countAttempt(UPLOAD_LIMIT, userId);

  await runInTransaction(pool, async client => {
    // An account's revisions must be committed in order, or a cursor could pass an uncommitted one.
    await lockUser(client, userId);
    const now = clock.getNow();

    if (courses.length > 0) {
      await saveCourses(client, { userId, courses, now });
    }
    await upsertDoseEvents(client, { userId, doseEvents, now });
  });

  realtime.emitToUser(userId, 'courses:changed');
}

async function readChangePage(pool, { userId, cursor }) {
  const rows = await listChanges(pool, {
    userId,
    cursor,
    limit: CHANGE_PAGE_SIZE + 1,
  });
  const pageRows = rows.slice(0, CHANGE_PAGE_SIZE);

  return {
    cursor: String(pageRows.at(-1)?.revision ?? cursor),
    hasMore: rows.length > CHANGE_PAGE_SIZE,
    courses: pageRows.flatMap(row => row.course ?? []),
    doseEvents: pageRows.flatMap(row => row.doseEvent ?? []),
  };
}

/** Saves a device's changes, and returns the rows changed after `cursor`, the sent ones included. */
export async function syncCourses(
  context,
  { userId, cursor, courses, doseEvents },
) {
  if (courses.length > 0 || doseEvents.length > 0) {
    await saveChanges(context, { userId, courses, doseEvents });
  }

  return readChangePage(context.pool, {
    userId,
    cursor: cursor ?? INITIAL_CURSOR,
  });
}
