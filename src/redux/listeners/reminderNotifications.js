import {
  MAX_DELAYED_REMINDER_COUNT,
  SNOOZE_MINUTES,
  listDueReminders,
  planReminders,
} from '@calendula/domain/reminders.js';
import i18n from '../../i18n';
import { formatDose } from '../../utils/formatDose';

const CHANNEL_ID = 'doses';
const ID_PREFIX = 'dose-';
const SESSION_EXPIRY_NOTIFICATION_ID = 'reminders-stopped';
// notifee rejects a timestamp that has passed by the time of the call.
const MIN_LEAD_TIME_MS = 500;

function getNotificationId(reminder) {
  return `${ID_PREFIX}${reminder.timestamp}`;
}

export function isReminderNotification({ id }) {
  return id.startsWith(ID_PREFIX);
}

/** Returns `{courseId, scheduledAt}` for each dose of a reminder's notification. */
export function parseDoseKeys({ data }) {
  return JSON.parse(data.doseKeys);
}

export function listDueNotificationIds(calendar, now) {
  return listDueReminders(calendar, now).map(getNotificationId);
}

// The id of an action is `snooze` or the dose state that it sets.
function createActions() {
  return [
    { id: 'taken', title: i18n.t('calendar.reminder.taken') },
    { id: 'skipped', title: i18n.t('calendar.reminder.skipped') },
    {
      id: 'snooze',
      title: i18n.t('calendar.reminder.snooze', { minutes: SNOOZE_MINUTES }),
    },
  ];
}

function configureChannel(notifications) {
  return notifications.configureChannel({
    id: CHANNEL_ID,
    name: i18n.t('calendar.reminder.channelName'),
    actions: createActions(),
  });
}

function createNotification(reminder) {
  const { timestamp, doses, isPlanTruncated } = reminder;
  const doseKeys = doses.map(({ courseId, scheduledAt }) => ({
    courseId,
    scheduledAt,
  }));
  // The request comes first: a collapsed notification shows only the start of its body.
  const lines = [
    ...(isPlanTruncated ? [i18n.t('calendar.reminder.openApp')] : []),
    ...doses.map(formatDose),
  ];

  return {
    id: getNotificationId(reminder),
    channelId: CHANNEL_ID,
    timestamp,
    title: i18n.t(
      doses.length > 1
        ? 'calendar.reminder.mergedTitle'
        : 'calendar.reminder.title',
    ),
    body: lines.join('\n'),
    data: { doseKeys: JSON.stringify(doseKeys) },
    actions: createActions(),
  };
}

function createSignature({ id, title, body, data, isExact }) {
  return JSON.stringify([id, title, body, data.doseKeys, isExact]);
}

// An inexact alarm fires late. Cancelling it because its time has passed would lose the reminder.
function listDelayedNotifications(scheduled, calendar, now) {
  const dueIds = listDueNotificationIds(calendar, now);

  return scheduled
    .filter(({ id }) => dueIds.includes(id))
    .sort((first, second) => second.timestamp - first.timestamp)
    .slice(0, MAX_DELAYED_REMINDER_COUNT);
}

/** Applies the difference between the plan for `calendar` and the scheduled notifications. `isForced` also schedules the unchanged ones. */
export async function applyReminderPlan(
  { clock, notifications },
  { calendar, isForced },
) {
  const [allScheduled, exactAlarmStatus] = await Promise.all([
    notifications.listScheduledNotifications(),
    notifications.getExactAlarmStatus(),
  ]);
  const now = clock.getNow();
  const scheduled = allScheduled.filter(isReminderNotification);
  const planned = planReminders(calendar, now).map(createNotification);

  // Cancellation comes first, so that the count stays within the system's limit.
  const delayed = listDelayedNotifications(scheduled, calendar, now);
  const validIds = new Set([...planned, ...delayed].map(({ id }) => id));
  for (const { id } of scheduled.filter(entry => !validIds.has(entry.id))) {
    await notifications.cancelNotification(id);
  }

  const isExact = exactAlarmStatus === 'granted';
  const signatures = new Set(isForced ? [] : scheduled.map(createSignature));
  const changed = planned.filter(
    entry => !signatures.has(createSignature({ ...entry, isExact })),
  );
  if (changed.length > 0) {
    await configureChannel(notifications);
  }
  for (const notification of changed) {
    if (notification.timestamp - clock.getNow() >= MIN_LEAD_TIME_MS) {
      await notifications.scheduleNotification(notification);
    }
  }
}

export async function displaySessionExpiryNotification(notifications) {
  await configureChannel(notifications);
  await notifications.displayNotification({
    id: SESSION_EXPIRY_NOTIFICATION_ID,
    channelId: CHANNEL_ID,
    title: i18n.t('calendar.reminder.stoppedTitle'),
    body: i18n.t('calendar.reminder.stoppedBody'),
  });
}

export function cancelSessionExpiryNotification(notifications) {
  return notifications.cancelNotification(SESSION_EXPIRY_NOTIFICATION_ID);
}
