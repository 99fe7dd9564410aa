import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { createNotificationEmitter } from './createNotificationEmitter';
import { createPermission } from './createPermission';
import { forwardNotifeeEvents } from './forwardNotifeeEvents';
import {
  createNotifeeNotification,
  parseNotifeeNotification,
} from './notifeeNotifications';

const PERMISSION_STATUSES = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

async function getSystemStatus() {
  const { authorizationStatus } = await notifee.getNotificationSettings();

  return PERMISSION_STATUSES[authorizationStatus];
}

/** Always `granted` on iOS and before Android 12. */
async function getExactAlarmStatus() {
  const { android } = await notifee.getNotificationSettings();

  return android.alarm === AndroidNotificationSetting.DISABLED
    ? 'denied'
    : 'granted';
}

/** `timestamp` is in epoch milliseconds and must be in the future. An existing `id` is replaced. */
async function scheduleNotification({ timestamp, ...notification }) {
  const alarmType =
    (await getExactAlarmStatus()) === 'granted'
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

  await notifee.createTriggerNotification(
    createNotifeeNotification(notification),
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      alarmManager: { type: alarmType },
    },
  );
}

async function listScheduledNotifications() {
  const entries = await notifee.getTriggerNotifications();

  return entries.map(({ notification, trigger }) => ({
    ...parseNotifeeNotification(notification),
    timestamp: trigger.timestamp,
    isExact: trigger.alarmManager?.type !== AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  }));
}

async function displayNotification(notification) {
  await notifee.displayNotification(createNotifeeNotification(notification));
}

export function createNotificationService({ clock, keyValueStorage }) {
  const categories = new Map();
  const emitter = createNotificationEmitter();
  forwardNotifeeEvents({ clock, emit: emitter.emit });

  /** Creates or renames the Android channel and the iOS category; each call is a no-op on the other system. */
  async function configureChannel({ id, name, actions }) {
    await notifee.createChannel({
      id,
      name,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });

    if (actions) {
      // iOS replaces the whole set of categories.
      categories.set(id, { id, actions });
      await notifee.setNotificationCategories([...categories.values()]);
    }
  }

  return {
    ...createPermission({
      name: 'notifications',
      keyValueStorage,
      getSystemStatus,
      showSystemPrompt: () => notifee.requestPermission(),
    }),
    getExactAlarmStatus,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    configureChannel,
    displayNotification,
    scheduleNotification,
    listScheduledNotifications,
    cancelNotification: id => notifee.cancelNotification(id),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    subscribe: emitter.subscribe,
  };
}
