import { findDose, listDayDoses, listUpcomingDoses } from './doses.js';
import { getLocalDate, parseLocalDateTime } from './localTime.js';
import { MS_PER_MINUTE, addDays } from './moscowTime.js';

// Here a calendar also has `snoozes`: `[{courseId, scheduledAt, timestamp}]`. A reminder is
// `{timestamp, doses}` and holds every pending dose of its minute. Timestamps are epoch milliseconds.

export const SNOOZE_MINUTES = 15;

// notifee keeps 50 scheduled notifications on Android, and iOS keeps 64.
const MAX_NOTIFICATION_COUNT = 50;
/** Reserved for inexact alarms that are past their time and have not fired yet. */
export const MAX_DELAYED_REMINDER_COUNT = 5;
const MAX_PLANNED_REMINDER_COUNT =
  MAX_NOTIFICATION_COUNT - MAX_DELAYED_REMINDER_COUNT;

export function calculateSnoozeTimestamp(now) {
  return (Math.round(now / MS_PER_MINUTE) + SNOOZE_MINUTES) * MS_PER_MINUTE;
}

/** Returns the reminders of `doses` and of the snoozed doses, by time. */
function createReminders(calendar, doses) {
  const entries = [
    ...calendar.snoozes.map(snooze => ({
      timestamp: snooze.timestamp,
      dose: findDose(calendar, snooze),
    })),
    ...doses.map(dose => ({
      timestamp: parseLocalDateTime(dose.scheduledAt).getTime(),
      dose,
    })),
  ].filter(({ dose }) => dose?.state === 'pending' && !dose.course.deletedAt);

  const reminders = new Map();
  for (const { timestamp, dose } of entries) {
    const reminder = reminders.get(timestamp) ?? { timestamp, doses: [] };

    reminder.doses.push(dose);
    reminders.set(timestamp, reminder);
  }

  return [...reminders.values()].sort(
    (first, second) => first.timestamp - second.timestamp,
  );
}

/** Returns the nearest reminders after `now`. If later ones do not fit, the last has `isPlanTruncated`. */
export function planReminders(calendar, now) {
  const doses = listUpcomingDoses(calendar, now, MAX_NOTIFICATION_COUNT);
  const reminders = createReminders(calendar, doses).filter(
    ({ timestamp }) => timestamp > now.getTime(),
  );
  const plannedReminders = reminders.slice(0, MAX_PLANNED_REMINDER_COUNT);

  return plannedReminders.map(reminder => ({
    ...reminder,
    isPlanTruncated:
      reminder === plannedReminders.at(-1) && reminder !== reminders.at(-1),
  }));
}

/** Returns the reminders from yesterday up to `now` that still have a pending dose. */
export function listDueReminders(calendar, now) {
  const today = getLocalDate(now);
  const doses = [addDays(today, -1), today].flatMap(date =>
    listDayDoses(calendar, date),
  );

  return createReminders(calendar, doses).filter(
    ({ timestamp }) => timestamp <= now.getTime(),
  );
}
