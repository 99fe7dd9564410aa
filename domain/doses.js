import { getEndDate } from './courses.js';
import { listMarkedTimes } from './doseLog.js';
import {
  getDatePart,
  getLocalDate,
  joinDateTime,
  parseLocalDateTime,
} from './localTime.js';
import {
  MS_PER_HOUR,
  addDays,
  addMilliseconds,
  countDaysBetween,
} from './moscowTime.js';

// A calendar is `{courses, doseLog}`. A dose is `{course, courseId, scheduledAt, amount, state}`:
// `scheduledAt` is a local date-time, and `amount` is the `dose` text of its schedule.

const OVERDUE_AFTER_MS = MS_PER_HOUR;

function coversDate({ startDate, days }, date) {
  return date >= startDate && countDaysBetween(startDate, date) < days;
}

function getScheduleAt(course, scheduledAt) {
  return (
    course.pastSchedules.find(({ replacedAt }) => scheduledAt <= replacedAt) ??
    course
  );
}

function listScheduledTimes(course, date) {
  return [...course.pastSchedules, course]
    .filter(schedule => coversDate(schedule, date))
    .flatMap(schedule =>
      schedule.timesOfDay.filter(
        time => getScheduleAt(course, joinDateTime(date, time)) === schedule,
      ),
    )
    .filter(
      time => !course.deletedAt || joinDateTime(date, time) <= course.deletedAt,
    );
}

function compareText(first, second) {
  return Number(first > second) - Number(first < second);
}

function compareDoses(first, second) {
  return (
    compareText(first.scheduledAt, second.scheduledAt) ||
    compareText(first.course.title, second.course.title)
  );
}

// A marked dose is listed even if it is no longer scheduled: it was taken early, or on
// a device that had not yet received the edit.
function listCourseDoses(course, doseLog, date) {
  const stateByTime = new Map(
    listScheduledTimes(course, date).map(time => [time, 'pending']),
  );
  for (const { time, state } of listMarkedTimes(doseLog, course.id, date)) {
    stateByTime.set(time, state);
  }

  return [...stateByTime].map(([time, state]) => {
    const scheduledAt = joinDateTime(date, time);
    const amount = getScheduleAt(course, scheduledAt).dose;

    return { course, courseId: course.id, scheduledAt, amount, state };
  });
}

/** Returns the doses of a `YYYY-MM-DD` date, by time. */
export function listDayDoses({ courses, doseLog }, date) {
  return courses
    .flatMap(course => listCourseDoses(course, doseLog, date))
    .sort(compareDoses);
}

export function findDose({ courses, doseLog }, { courseId, scheduledAt }) {
  return courses
    .filter(course => course.id === courseId)
    .flatMap(course =>
      listCourseDoses(course, doseLog, getDatePart(scheduledAt)),
    )
    .find(dose => dose.scheduledAt === scheduledAt);
}

/** Returns the first pending doses after the Date `after`, by time: at least `minCount` of each course that has as many. */
export function listUpcomingDoses({ courses, doseLog }, after, minCount) {
  const firstDate = getLocalDate(after);
  const isUpcoming = ({ state, scheduledAt }) =>
    state === 'pending' &&
    (getDatePart(scheduledAt) > firstDate ||
      parseLocalDateTime(scheduledAt) > after);

  function listUpcomingCourseDoses(course) {
    const endDate = getEndDate(course);
    const doses = [];

    let date = course.startDate > firstDate ? course.startDate : firstDate;
    while (date <= endDate && doses.length < minCount) {
      doses.push(...listCourseDoses(course, doseLog, date).filter(isUpcoming));
      date = addDays(date, 1);
    }
    return doses;
  }

  return courses
    .filter(course => !course.deletedAt)
    .flatMap(listUpcomingCourseDoses)
    .sort(compareDoses);
}

/** Returns the pending doses of the earliest minute that is not overdue. */
export function listNextDoses(calendar, now) {
  const after = addMilliseconds(now, -OVERDUE_AFTER_MS);
  const doses = listUpcomingDoses(calendar, after, 1);

  return doses.filter(dose => dose.scheduledAt === doses[0].scheduledAt);
}

/** Returns `taken`, `skipped`, `upcoming`, `due` or `overdue`. */
export function getDoseStatus({ state, scheduledAt }, now) {
  if (state !== 'pending') {
    return state;
  }

  const delayMs = now - parseLocalDateTime(scheduledAt);
  if (delayMs < 0) {
    return 'upcoming';
  }
  return delayMs < OVERDUE_AFTER_MS ? 'due' : 'overdue';
}

/** Returns `empty`, `overdue`, `pending`, `partial`, `skipped` (all marked, not all taken) or `taken`. */
export function getDayStatus(doses, now) {
  const pendingDoses = doses.filter(dose => dose.state === 'pending');

  if (doses.length === 0) {
    return 'empty';
  }
  if (pendingDoses.some(dose => getDoseStatus(dose, now) === 'overdue')) {
    return 'overdue';
  }
  if (pendingDoses.length > 0) {
    return pendingDoses.length === doses.length ? 'pending' : 'partial';
  }
  return doses.every(dose => dose.state === 'taken') ? 'taken' : 'skipped';
}
