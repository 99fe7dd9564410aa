import { createNotifications } from '../services/support/createNotifications';
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  EventType,
} from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { markDoses } from '../../../src/redux/thunks/courseThunks';
import {
  addCourses,
  listReminderTimes,
  returnToForeground,
  setDeviceTime,
  setUpCalendarServer,
  waitForReminders,
} from '../support/calendar';
import { startStore } from '../support/startStore';

const { ENABLED, DISABLED } = AndroidNotificationSetting;
const LATER_TIMES = ['2027-01-15T09:00', '2027-01-16T09:00'];
const ALL_TIMES = ['2027-01-14T09:00', ...LATER_TIMES];

const server = setUpCalendarServer();

function setExactAlarmSetting(alarm) {
  notifee.getNotificationSettings.mockResolvedValue({ android: { alarm } });
}

/** Starts the store on the real adapter, over a notifee mock that keeps its triggers, and adds a course. */
async function startWithNotifee({ alarmSetting = ENABLED } = {}) {
  const triggers = new Map();
  notifee.createTriggerNotification.mockImplementation(
    async (notification, trigger) =>
      triggers.set(notification.id, { notification, trigger }),
  );
  notifee.getTriggerNotifications.mockImplementation(async () => [
    ...triggers.values(),
  ]);
  notifee.cancelNotification.mockImplementation(async id =>
    triggers.delete(id),
  );
  setExactAlarmSetting(alarmSetting);

  const app = await startStore({
    server,
    services: { notifications: createNotifications() },
  });
  addCourses(app);
  await waitForReminders(app, ALL_TIMES);
  notifee.createTriggerNotification.mockClear();

  return { app, listTriggers: () => [...triggers.values()] };
}

function emitBackgroundEvent(type, detail) {
  return notifee.onBackgroundEvent.mock.lastCall[0]({ type, detail });
}

/** Sends an action before the store exists, as a headless start does. Resolves when notifee's handler does. */
async function pressActionWithAppClosed(app, notification, actionId) {
  let handlerResult;
  const restartedApp = await app.restart({
    services: { notifications: createNotifications() },
    beforeStart() {
      handlerResult = emitBackgroundEvent(EventType.ACTION_PRESS, {
        notification,
        pressAction: { id: actionId },
      });
    },
  });
  await handlerResult;

  return restartedApp;
}

test.each(['taken', 'skipped'])(
  'the state %s is stored before the background handler resolves',
  async state => {
    const { app, listTriggers } = await startWithNotifee();

    await pressActionWithAppClosed(app, listTriggers()[0].notification, state);

    const { doseLog } = JSON.parse(
      app.services.keyValueStorage.getEntries()['persist:courses'],
    );
    expect(JSON.parse(doseLog)['2027-01-14'].magne['09:00'][0]).toBe(state);
  },
);

test('a snooze is scheduled before the background handler resolves', async () => {
  const { app, listTriggers } = await startWithNotifee();
  await setDeviceTime(app, '2027-01-14T09:05');

  const restartedApp = await pressActionWithAppClosed(
    app,
    listTriggers()[0].notification,
    'snooze',
  );

  expect(await listReminderTimes(restartedApp)).toEqual([
    '2027-01-14T09:20',
    ...LATER_TIMES,
  ]);
});

test('a start sets the alarms that notifee still lists again', async () => {
  const { app } = await startWithNotifee();

  await app.restart({ services: { notifications: createNotifications() } });

  await waitFor(() =>
    expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(3),
  );
});

test('a change does not reschedule the unaffected alarms', async () => {
  const { app } = await startWithNotifee();

  app.dispatch(
    markDoses(
      [{ courseId: 'magne', scheduledAt: '2027-01-14T09:00' }],
      'taken',
    ),
  );
  await waitForReminders(app, LATER_TIMES);

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test('alarms are inexact until the exact-alarm permission is granted', async () => {
  const { app, listTriggers } = await startWithNotifee({
    alarmSetting: DISABLED,
  });
  const listAlarmTypes = () =>
    listTriggers().map(({ trigger }) => trigger.alarmManager.type);
  expect(listAlarmTypes()).toEqual(
    Array(3).fill(AlarmType.SET_AND_ALLOW_WHILE_IDLE),
  );

  setExactAlarmSetting(ENABLED);
  returnToForeground(app);

  await waitFor(() =>
    expect(listAlarmTypes()).toEqual(
      Array(3).fill(AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE),
    ),
  );
});

test('rescheduling keeps an inexact alarm that is late', async () => {
  const { app } = await startWithNotifee({ alarmSetting: DISABLED });
  await setDeviceTime(app, '2027-01-14T09:05');

  await emitBackgroundEvent(EventType.DELIVERED, {
    notification: { id: 'order-1', title: 'Заказ', body: 'Готов' },
  });

  expect(await listReminderTimes(app)).toEqual(ALL_TIMES);
});
