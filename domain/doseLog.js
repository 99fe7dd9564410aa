import { getDatePart, getTimePart, joinDateTime } from './localTime.js';

// A dose log holds dose events (`{courseId, scheduledAt, state, updatedAt, isSynced}`) as
// `log[date][courseId][time] = [state, updatedAtMs, isSynced]`. A day is read without a scan, and
// the tuples take a third of the space of objects: the device stores the log as one value.

function createDoseEvent(
  courseId,
  scheduledAt,
  [state, updatedAtMs, isSynced],
) {
  const updatedAt = new Date(updatedAtMs).toISOString();

  return { courseId, scheduledAt, state, updatedAt, isSynced };
}

function getEntries(doseLog, courseId, date) {
  return doseLog[date]?.[courseId] ?? {};
}

export function findDoseEvent(doseLog, { courseId, scheduledAt }) {
  const entries = getEntries(doseLog, courseId, getDatePart(scheduledAt));
  const entry = entries[getTimePart(scheduledAt)];

  return entry ? createDoseEvent(courseId, scheduledAt, entry) : null;
}

/** Returns `{time, state}` for each dose of a course that is taken or skipped on `date`. */
export function listMarkedTimes(doseLog, courseId, date) {
  return Object.entries(getEntries(doseLog, courseId, date))
    .map(([time, [state]]) => ({ time, state }))
    .filter(({ state }) => state !== 'pending');
}

export function listUnsyncedDoseEvents(doseLog, maxCount = Infinity) {
  const events = [];

  for (const [date, entriesByCourseId] of Object.entries(doseLog)) {
    for (const [courseId, entries] of Object.entries(entriesByCourseId)) {
      events.push(
        ...Object.entries(entries)
          .filter(([, [, , isSynced]]) => !isSynced)
          .map(([time, entry]) =>
            createDoseEvent(courseId, joinDateTime(date, time), entry),
          ),
      );
    }
    if (events.length >= maxCount) {
      break;
    }
  }
  return events.slice(0, maxCount);
}

/** Mutates `doseLog`. */
export function writeDoseEvent(
  doseLog,
  { courseId, scheduledAt, state, updatedAt, isSynced = false },
) {
  const date = getDatePart(scheduledAt);

  doseLog[date] = {
    ...doseLog[date],
    [courseId]: {
      ...getEntries(doseLog, courseId, date),
      [getTimePart(scheduledAt)]: [state, Date.parse(updatedAt), isSynced],
    },
  };
}
