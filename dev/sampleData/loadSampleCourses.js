import { createCourse } from '@calendula/domain/courses.js';
import { listDayDoses } from '@calendula/domain/doses.js';
import { getLocalDateTime } from '@calendula/domain/localTime.js';
import {
  MOSCOW_UTC_OFFSET_MINUTES,
  MS_PER_HOUR,
  addDays,
  addMilliseconds,
} from '@calendula/domain/moscowTime.js';
import { getSuccessBody } from '../createApiClient.js';
import { ANNA } from './testLogins.js';

const COURSES = [
  {
    id: 'magne',
    title: 'Магне B6',
    dose: '2 таблетки',
    timesOfDay: ['09:00', '15:00', '21:00'],
    startedDaysAgo: 9,
    days: 30,
  },
  {
    id: 'aquadetrim',
    title: 'Аквадетрим',
    dose: '2 капли',
    timesOfDay: ['09:00'],
    startedDaysAgo: 44,
    days: 60,
  },
];
// Every other past dose is taken.
const MISSED_DOSES = [
  { daysAgo: 2, time: '21:00', state: 'pending' },
  { daysAgo: 6, time: '15:00', state: 'skipped' },
];

function listPastDoseEvents(courses, { now, today }) {
  const dayCount =
    Math.max(...COURSES.map(course => course.startedDaysAgo)) + 1;
  const maxScheduledAt = getLocalDateTime(
    addMilliseconds(now, -MS_PER_HOUR),
    MOSCOW_UTC_OFFSET_MINUTES,
  );
  const missedStates = new Map(
    MISSED_DOSES.map(({ daysAgo, time, state }) => [
      `${addDays(today, -daysAgo)}T${time}`,
      state,
    ]),
  );

  return Array.from({ length: dayCount }, (_, daysAgo) =>
    addDays(today, -daysAgo),
  )
    .flatMap(date => listDayDoses({ courses, doseLog: {} }, date))
    .filter(({ scheduledAt }) => scheduledAt <= maxScheduledAt)
    .map(({ courseId, scheduledAt }) => ({
      courseId,
      scheduledAt,
      state: missedStates.get(scheduledAt) ?? 'taken',
      updatedAt: `${scheduledAt}:00+03:00`,
    }));
}

export async function loadSampleCourses(context) {
  const { now, today, setClock, signIn, getProductId } = context;
  const courses = COURSES.map(({ startedDaysAgo, ...fields }) =>
    createCourse(
      {
        ...fields,
        product: { id: getProductId(fields.title) },
        startDate: addDays(today, -startedDaysAgo),
      },
      now,
    ),
  );
  const doseEvents = listPastDoseEvents(courses, context);

  setClock({ minutesAgo: 0 });
  const { api } = await signIn(ANNA);
  getSuccessBody(await api.post('/courses/sync', { courses, doseEvents }));
}
