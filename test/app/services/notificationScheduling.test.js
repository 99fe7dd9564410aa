import { createNotifications } from './support/createNotifications';
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';

const ACTIONS = [{ id: 'taken', title: 'Принято' }];
const REMINDER = {
  id: 'dose-1',
  channelId: 'reminders',
  timestamp: 1_900_000_000_000,
  title: 'Время принять лекарство',
  body: 'Аспирин',
  data: { courseId: '1' },
  actions: ACTIONS,
};

async function scheduleReminder({
  platform,
  alarm = AndroidNotificationSetting.ENABLED,
  ...overrides
} = {}) {
  notifee.getNotificationSettings.mockResolvedValue({ android: { alarm } });
  const notifications = createNotifications({ platform });
  await notifications.scheduleNotification({ ...REMINDER, ...overrides });

  const [notification, trigger] =
    notifee.createTriggerNotification.mock.lastCall;
  notifee.getTriggerNotifications.mockResolvedValue([
    { notification, trigger },
  ]);

  return { notifications, notification, trigger };
}

test('schedules an exact alarm that fires while the device is idle', async () => {
  const { trigger } = await scheduleReminder();

  expect(trigger).toMatchObject({
    timestamp: 1_900_000_000_000,
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
});

test('schedules an inexact alarm without the exact-alarm permission', async () => {
  const { trigger } = await scheduleReminder({
    alarm: AndroidNotificationSetting.DISABLED,
  });

  expect(trigger.alarmManager).toEqual({
    type: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  });
});

test('gives Android actions that do not open the app', async () => {
  const { notification } = await scheduleReminder();

  expect(notification.android.actions).toEqual([
    { title: 'Принято', pressAction: { id: 'taken' } },
  ]);
});

test.each([
  [ACTIONS, 'reminders'],
  [[], undefined],
])(
  'with actions %j, sets the iOS category to %s',
  async (actions, expected) => {
    const { notification } = await scheduleReminder({
      platform: 'ios',
      actions,
    });

    expect(notification.ios.categoryId).toBe(expected);
  },
);

test.each([
  ['android', 'A&amp;D &lt;b>5<br>Йод'],
  ['ios', 'A&D <b>5\nЙод'],
])(
  'shows markup in a course title as text on %s',
  async (platform, expected) => {
    const { notification } = await scheduleReminder({
      platform,
      body: 'A&D <b>5\nЙод',
    });

    expect(notification.body).toBe(expected);
  },
);

test('lists a scheduled notification as it was given', async () => {
  const { notifications } = await scheduleReminder({
    body: '&lt; <br>\n&',
    alarm: AndroidNotificationSetting.DISABLED,
  });

  expect(await notifications.listScheduledNotifications()).toEqual([
    {
      id: 'dose-1',
      timestamp: 1_900_000_000_000,
      title: 'Время принять лекарство',
      body: '&lt; <br>\n&',
      data: { courseId: '1' },
      isExact: false,
    },
  ]);
});

test('keeps the reminder actions on iOS when another channel is configured', async () => {
  const notifications = createNotifications({ platform: 'ios' });

  await notifications.configureChannel({
    id: 'reminders',
    name: 'Напоминания',
    actions: ACTIONS,
  });
  await notifications.configureChannel({ id: 'orders', name: 'Заказы' });

  expect(notifee.setNotificationCategories).toHaveBeenLastCalledWith([
    { id: 'reminders', actions: [{ id: 'taken', title: 'Принято' }] },
  ]);
});

test.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('reports the iOS authorization status %s as %s', async (name, expected) => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[name],
  });

  expect(
    await createNotifications({ platform: 'ios' }).getPermissionStatus(),
  ).toBe(expected);
});
