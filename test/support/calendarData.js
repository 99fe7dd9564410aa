import { createCourse } from '@calendula/domain/courses.js';
import { writeDoseEvent } from '@calendula/domain/doseLog.js';

const CREATED_AT = new Date('2027-01-10T12:00:00Z');

/** Returns a three-day course at 09:00 from 14 January 2027, with `overrides`. */
export function buildCourse(overrides) {
  const course = createCourse(
    {
      id: 'magne',
      title: 'Магне B6',
      dose: '2 таблетки',
      timesOfDay: ['09:00'],
      startDate: '2027-01-14',
      days: 3,
    },
    CREATED_AT,
  );

  return { ...course, ...overrides };
}

/** Returns year-long courses of four doses a day. No two doses share a minute. */
export function buildYearLongCourses(count) {
  return Array.from({ length: count }, (_, index) =>
    buildCourse({
      id: `course-${index}`,
      days: 365,
      timesOfDay: ['08', '12', '16', '20'].map(
        hour => `${hour}:${String(index + 1).padStart(2, '0')}`,
      ),
    }),
  );
}

/** Returns the event that marks the first dose of `buildCourse()` as taken, with `overrides`. */
export function buildDoseEvent(overrides) {
  return {
    courseId: 'magne',
    scheduledAt: '2027-01-14T09:00',
    state: 'taken',
    updatedAt: CREATED_AT.toISOString(),
    ...overrides,
  };
}

export function buildCalendar({
  courses = [buildCourse()],
  doseEvents = [],
  snoozes = [],
} = {}) {
  const doseLog = {};
  doseEvents.forEach(event => writeDoseEvent(doseLog, event));

  return { courses, doseLog, snoozes };
}
