import { getLocalDateTime, joinDateTime } from './localTime.js';
import { addDays, countDaysBetween } from './moscowTime.js';
import { MAX_PAST_SCHEDULE_COUNT } from './schemas/courses.js';

// A schedule is `{dose, timesOfDay, startDate, days}`. A course holds its current schedule, and in
// `pastSchedules` those that it replaced, oldest first. Each of them applies up to its `replacedAt`.
// `replacedAt` and `deletedAt` are local date-times, as doses are; `updatedAt` is an instant.

export function getEndDate({ startDate, days }) {
  return addDays(startDate, days - 1);
}

/** A change must be later than the version that it replaces, also on a device whose clock is behind. */
export function getNextUpdatedAt(previousVersion, now) {
  const minTimestamp = previousVersion
    ? Date.parse(previousVersion.updatedAt) + 1
    : 0;

  return new Date(Math.max(now.getTime(), minTimestamp)).toISOString();
}

/** `fields` are those of courseFieldsSchema. `product` is absent for a free-text course. */
export function createCourse({ id, product, ...fields }, now) {
  return {
    id,
    productId: product?.id ?? null,
    product: product ? { form: product.form, images: product.images } : null,
    ...fields,
    pastSchedules: [],
    deletedAt: null,
    updatedAt: now.toISOString(),
  };
}

/** Lowers each `replacedAt` and `deletedAt` that is after `maxDateTime`, as a wrong clock leaves them. */
export function clampCourseHistory(course, maxDateTime) {
  const clampDateTime = dateTime =>
    dateTime > maxDateTime ? maxDateTime : dateTime;

  return {
    ...course,
    pastSchedules: course.pastSchedules.map(schedule => ({
      ...schedule,
      replacedAt: clampDateTime(schedule.replacedAt),
    })),
    deletedAt: course.deletedAt && clampDateTime(course.deletedAt),
  };
}

function getSchedule({ dose, timesOfDay, startDate, days }) {
  return { dose, timesOfDay, startDate, days };
}

function listPastSchedulesAfterEdit(course, fields, editedAt) {
  const { pastSchedules } = clampCourseHistory(course, editedAt);
  const schedule = getSchedule(course);
  const isScheduleChanged =
    JSON.stringify(schedule) !==
    JSON.stringify(getSchedule({ ...course, ...fields }));
  const hasPastDoses =
    pastSchedules.length > 0 ||
    joinDateTime(course.startDate, course.timesOfDay[0]) <= editedAt;

  return isScheduleChanged && hasPastDoses
    ? [...pastSchedules, { ...schedule, replacedAt: editedAt }].slice(
        -MAX_PAST_SCHEDULE_COUNT,
      )
    : pastSchedules;
}

/** The new schedule applies to the doses after `now`. */
export function editCourse(course, fields, now) {
  return {
    ...course,
    ...fields,
    pastSchedules: listPastSchedulesAfterEdit(
      course,
      fields,
      getLocalDateTime(now),
    ),
    updatedAt: getNextUpdatedAt(course, now),
  };
}

/** The course keeps its doses up to `now`. */
export function markCourseDeleted(course, now) {
  return {
    ...course,
    deletedAt: getLocalDateTime(now),
    updatedAt: getNextUpdatedAt(course, now),
  };
}

/** Returns `{status, dayNumber}`. `dayNumber` is 0 before the course and `days` after it. */
export function getCourseProgress({ startDate, days }, today) {
  const dayNumber = countDaysBetween(startDate, today) + 1;

  if (dayNumber < 1) {
    return { status: 'upcoming', dayNumber: 0 };
  }
  return dayNumber > days
    ? { status: 'finished', dayNumber: days }
    : { status: 'active', dayNumber };
}
