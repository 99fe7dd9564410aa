import { waitFor } from '@testing-library/react-native';
import {
  doseRemindersToggled,
  languageChanged,
} from '../../../src/redux/slices/settingsSlice';
import {
  deleteCourse,
  markDoses,
  saveCourse,
} from '../../../src/redux/thunks/courseThunks';
import { signOut } from '../../../src/redux/thunks/sessionThunks';
import {
  buildCourse,
  buildDoseEvent,
  buildYearLongCourses,
} from '../../support/calendarData';
import {
  addCourses,
  listReminderTimes,
  returnToForeground,
  selectFirstDayStates,
  setDeviceTime,
  setUpCalendarServer,
  waitForReminders,
} from '../support/calendar';
import { startStore } from '../support/startStore';

const FIRST_DOSE = { courseId: 'magne', scheduledAt: '2027-01-14T09:00' };
const LATER_TIMES = ['2027-01-15T09:00', '2027-01-16T09:00'];
const ALL_TIMES = ['2027-01-14T09:00', ...LATER_TIMES];
const TWO_COURSES = [
  buildCourse(),
  buildCourse({ id: 'zinc', title: 'Цинк', dose: '' }),
];

const server = setUpCalendarServer();

async function startWithReminders({
  courses,
  reminderCount = 3,
  ...options
} = {}) {
  const app = await startStore({ server, ...options });
  const { notifications } = app.services;
  notifications.setPermissionStatus('granted');

  addCourses(app, courses);
  await waitFor(() =>
    expect(notifications.getScheduledNotifications()).toHaveLength(
      reminderCount,
    ),
  );

  return { app, notifications };
}

function pressReminderAction(notifications, actionId) {
  return notifications.pressAction(
    notifications.getDisplayedNotifications()[0].id,
    actionId,
  );
}

test('one notification names all doses of its minute', async () => {
  const { notifications } = await startWithReminders({ courses: TWO_COURSES });

  expect(notifications.getScheduledNotifications()[0]).toMatchObject({
    title: 'Пора принять лекарства',
    body: 'Магне B6, 2 таблетки\nЦинк',
    actions: [
      { title: 'Принято' },
      { title: 'Пропустить' },
      { title: 'Через 15 минут' },
    ],
  });
});

test('the last notification of a truncated plan asks to open the app', async () => {
  const { notifications } = await startWithReminders({
    courses: buildYearLongCourses(10),
    reminderCount: 45,
  });

  expect(
    notifications
      .getScheduledNotifications()
      .slice(-2)
      .map(({ body }) => body),
  ).toEqual([
    'Магне B6, 2 таблетки',
    'Откройте приложение, чтобы напоминания продолжились.\nМагне B6, 2 таблетки',
  ]);
});

test('each delivery extends a truncated plan', async () => {
  const { app, notifications } = await startWithReminders({
    courses: buildYearLongCourses(10),
    reminderCount: 45,
  });

  await setDeviceTime(app, '2027-01-14T08:03');

  await waitFor(async () =>
    expect((await listReminderTimes(app)).at(-1)).toBe('2027-01-15T08:08'),
  );
  expect(
    notifications
      .getScheduledNotifications()
      .filter(({ body }) => body.startsWith('Откройте')),
  ).toHaveLength(1);
});

test.each([
  ['a dose is taken early', markDoses([FIRST_DOSE], 'taken'), LATER_TIMES],
  [
    'the course is edited',
    saveCourse({ id: 'magne', timesOfDay: ['10:30'], days: 1 }),
    ['2027-01-14T10:30'],
  ],
  ['the course is deleted', deleteCourse('magne'), []],
  ['reminders are turned off', doseRemindersToggled(false), []],
])(
  'cancels the obsolete reminders when %s',
  async (_title, action, expectedTimes) => {
    const { app, notifications } = await startWithReminders();

    app.dispatch(action);
    await waitForReminders(app, expectedTimes);
    await setDeviceTime(app, '2027-01-14T09:00');

    expect(notifications.getDisplayedNotifications()).toEqual([]);
  },
);

test('undoing an early mark restores the reminder', async () => {
  const { app } = await startWithReminders();
  app.dispatch(markDoses([FIRST_DOSE], 'taken'));
  await waitForReminders(app, LATER_TIMES);

  app.dispatch(markDoses([FIRST_DOSE], 'pending'));

  await waitForReminders(app, ALL_TIMES);
});

test('a return to the foreground corrects the plan after the clock is set back', async () => {
  const { app } = await startWithReminders();
  await setDeviceTime(app, '2027-01-20T12:00');
  await waitForReminders(app, []);
  await setDeviceTime(app, '2027-01-14T08:30');

  returnToForeground(app);

  await waitForReminders(app, ALL_TIMES);
});

test('a language change translates the scheduled reminders', async () => {
  const { app, notifications } = await startWithReminders();

  app.dispatch(languageChanged('en'));

  await waitFor(() =>
    expect(notifications.getScheduledNotifications().at(-1).title).toBe(
      'Time to take your medicine',
    ),
  );
});

test('"in 15 minutes" repeats the reminder, also after a restart', async () => {
  const { app, notifications } = await startWithReminders();
  await setDeviceTime(app, '2027-01-14T09:00');

  await pressReminderAction(notifications, 'snooze');
  const restartedApp = await app.restart();
  await waitForReminders(restartedApp, ['2027-01-14T09:15', ...LATER_TIMES]);
  await setDeviceTime(restartedApp, '2027-01-14T09:15');
  await pressReminderAction(notifications, 'taken');

  expect(restartedApp.select(selectFirstDayStates)).toEqual(['taken']);
});

test('an action leaves a dose that was marked in the app unchanged', async () => {
  const { app, notifications } = await startWithReminders({
    courses: TWO_COURSES,
  });
  await setDeviceTime(app, '2027-01-14T09:00');
  app.dispatch(markDoses([FIRST_DOSE], 'skipped'));

  await pressReminderAction(notifications, 'taken');

  expect(app.select(selectFirstDayStates)).toEqual(['skipped', 'taken']);
});

test('marking a dose in the app removes its displayed reminder', async () => {
  const { app, notifications } = await startWithReminders();
  await setDeviceTime(app, '2027-01-14T09:00');
  expect(notifications.getDisplayedNotifications()).toHaveLength(1);

  app.dispatch(markDoses([FIRST_DOSE], 'taken'));

  await waitFor(() =>
    expect(notifications.getDisplayedNotifications()).toEqual([]),
  );
});

test('a dose taken on another device fires no reminder here', async () => {
  const customer = await server.createTestCustomer();
  const { app } = await startWithReminders({ customer });
  await app.waitForSocket();

  await server.syncTestCourses({
    customer,
    courses: [buildCourse()],
    doseEvents: [buildDoseEvent()],
  });

  await waitForReminders(app, LATER_TIMES);
});

test('a sign-out during scheduling leaves no reminder', async () => {
  const app = await startStore({
    server,
    customer: await server.createTestCustomer(),
  });
  const { notifications } = app.services;
  const schedule = jest
    .spyOn(notifications, 'scheduleNotification')
    .mockImplementationOnce(() => app.dispatch(signOut()));

  addCourses(app);
  await waitFor(() => expect(schedule).toHaveBeenCalledTimes(3));

  await waitForReminders(app, []);
});

test('an expired session says that the reminders have stopped', async () => {
  const customer = await server.createTestCustomer();
  const { app, notifications } = await startWithReminders({ customer });

  await customer.api.post('/auth/sign-out');
  returnToForeground(app);

  await waitFor(() =>
    expect(notifications.getDisplayedNotifications()).toMatchObject([
      { title: 'Напоминания о приёме остановлены' },
    ]),
  );
  expect(notifications.getScheduledNotifications()).toEqual([]);
});
