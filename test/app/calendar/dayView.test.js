import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { doseRemindersToggled } from '../../../src/redux/slices/settingsSlice';
import { selectCartQty } from '../../../src/redux/slices/cartSlice';
import { buildCourse } from '../../support/calendarData';
import {
  addCourses,
  returnToForeground,
  setDeviceTime,
  setUpCalendarServer,
  waitForReminders,
} from '../support/calendar';
import { renderApp } from '../support/renderApp';
import { createErrorResponse, matchRequests } from '../support/requestHandlers';
import { pressButton } from '../support/userActions';

const DOSE_NAME = '09:00, Магне B6, 2 таблетки';
const REMINDER_TIMES = [
  '2027-01-14T09:00',
  '2027-01-15T09:00',
  '2027-01-16T09:00',
];

const server = setUpCalendarServer();

function renderCalendar({ courses, prepareApp, routeName = 'Calendar' } = {}) {
  return renderApp({
    server,
    route: { name: routeName },
    async beforeRender(app) {
      app.services.notifications.setPermissionStatus('granted');
      addCourses(app, courses);
      await prepareApp?.(app);
    },
  });
}

test.each([
  ['Принять', 'Принято', 'всё принято'],
  ['Пропустить', 'Пропущено', 'есть пропущенные приёмы'],
])(
  '%s marks the dose and its day, and can be undone',
  async (action, doseStatus, dayStatus) => {
    await renderCalendar();

    await pressButton(`${action}: ${DOSE_NAME}`);
    expect(
      screen.getByLabelText(`${DOSE_NAME}, ${doseStatus}`),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText(`Сегодня, 14 января, ${dayStatus}`),
    ).toBeOnTheScreen();

    await pressButton(`Снять отметку: ${DOSE_NAME}`);
    expect(
      screen.getByLabelText('Сегодня, 14 января, есть приёмы'),
    ).toBeOnTheScreen();
  },
);

test('a mark made offline survives a restart', async () => {
  const app = await renderCalendar({
    prepareApp: ({ goOffline }) => goOffline(),
  });
  await pressButton(`Принять: ${DOSE_NAME}`);

  await app.restart({ route: { name: 'Calendar' } });

  expect(await screen.findByText('Принято 1 из 1')).toBeOnTheScreen();
  expect(
    await screen.findByText('Нет сети. Напоминания работают'),
  ).toBeOnTheScreen();
});

test('flags an overdue dose and its day', async () => {
  await renderCalendar({
    prepareApp: app => setDeviceTime(app, '2027-01-14T10:00'),
  });

  expect(
    await screen.findByLabelText(`${DOSE_NAME}, Не отмечено`),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Сегодня, 14 января, есть неотмеченные приёмы'),
  ).toBeOnTheScreen();
});

test('taking the morning dose does not offer the evening one', async () => {
  await renderCalendar({
    courses: [buildCourse({ timesOfDay: ['09:00', '21:00'] })],
  });

  await pressButton(`Принять: ${DOSE_NAME}`);

  expect(
    screen.getByRole('button', {
      name: '21:00, Магне B6, 2 таблетки, Через 13 ч',
    }),
  ).toBeCollapsed();
});

test("tomorrow's dose can be taken early", async () => {
  await renderCalendar();

  await pressButton('пятница, 15 января, есть приёмы');
  await pressButton(`${DOSE_NAME}, По плану`);
  await pressButton(`Принять: ${DOSE_NAME}`);

  expect(
    screen.getByLabelText('пятница, 15 января, всё принято'),
  ).toBeOnTheScreen();
});

test('moves to the next week and back to today', async () => {
  await renderCalendar();

  await pressButton('Следующая неделя');
  expect(screen.getByRole('heading', { name: '21 января' })).toBeOnTheScreen();
  expect(screen.getByText('В этот день приёмов нет')).toBeOnTheScreen();

  await pressButton('Сегодня');
  expect(
    screen.getByRole('heading', { name: 'Сегодня, 14 января' }),
  ).toBeOnTheScreen();
});

test('opens a day from the month sheet', async () => {
  await renderCalendar({ courses: [buildCourse({ days: 30 })] });

  await pressButton('Январь, Выбрать день');
  await pressButton('пятница, 29 января, есть приёмы');

  expect(
    await screen.findByRole('heading', { name: '29 января' }),
  ).toBeOnTheScreen();
});

test('opens a day of the next month from the month sheet', async () => {
  await renderCalendar({ courses: [buildCourse({ days: 30 })] });

  await pressButton('Январь, Выбрать день');
  fireEvent(await screen.findByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await pressButton('пятница, 5 февраля, есть приёмы');

  expect(
    await screen.findByRole('heading', { name: '5 февраля' }),
  ).toBeOnTheScreen();
});

test('a pressed reminder shows today instead of the selected day', async () => {
  const app = await renderCalendar();
  const { notifications } = app.services;
  await pressButton('Следующая неделя');
  await setDeviceTime(app, '2027-01-14T09:00');

  await notifications.pressNotification(
    notifications.getDisplayedNotifications()[0].id,
  );

  expect(
    await screen.findByRole('heading', { name: 'Сегодня, 14 января' }),
  ).toBeOnTheScreen();
});

test('lists the progress of current, upcoming and finished courses', async () => {
  await renderCalendar({
    courses: [
      buildCourse({ id: 'finished', startDate: '2027-01-01' }),
      buildCourse({ id: 'upcoming', startDate: '2027-03-01' }),
      buildCourse({ id: 'current', startDate: '2027-01-05', days: 30 }),
    ],
  });

  const labels = await screen.findAllByText(/^(День \d|С \d|Завершён)/);

  expect(labels.map(label => label.props.children)).toEqual([
    'День 10 из 30',
    'С 1\u00a0марта',
    'Завершён',
  ]);
});

test('"Order again" puts the product of a course into the cart', async () => {
  const { product } = await server.createPickupFixture();
  const app = await renderCalendar({
    courses: [buildCourse({ productId: product.id })],
  });

  await pressButton('Заказать снова: Магне B6');

  await waitFor(() => expect(app.getRoute().name).toBe('Cart'));
  expect(app.select(selectCartQty, product.id)).toBe(1);
});

test('"Order again" says that a product is no longer sold', async () => {
  const product = await server.createTestProduct({ active: false });
  await renderCalendar({ courses: [buildCourse({ productId: product.id })] });

  await pressButton('Заказать снова: Магне B6');

  expect(
    await screen.findByText('Этот товар больше не продаётся'),
  ).toBeOnTheScreen();
});

test('the denied-permission banner opens the settings and disappears once it is granted', async () => {
  const app = await renderCalendar({
    prepareApp: ({ services }) =>
      services.notifications.setPermissionStatus('denied'),
  });

  await pressButton('Открыть настройки');
  expect(app.services.systemSettings.getSettingsOpenCount()).toBe(1);

  app.services.notifications.setPermissionStatus('granted');
  returnToForeground(app);
  await waitFor(() =>
    expect(screen.queryByText('Уведомления выключены')).not.toBeOnTheScreen(),
  );
});

test('without the exact-alarm permission it offers to open the alarm settings', async () => {
  await renderCalendar({
    prepareApp: ({ services }) =>
      services.notifications.setExactAlarmStatus('denied'),
  });
  expect(
    await screen.findByText('Напоминания могут опаздывать'),
  ).toBeOnTheScreen();

  await pressButton('Разрешить в настройках');

  await waitFor(() =>
    expect(
      screen.queryByText('Напоминания могут опаздывать'),
    ).not.toBeOnTheScreen(),
  );
});

test('reminders that are off in the profile can be turned on here', async () => {
  const app = await renderCalendar({
    prepareApp: ({ dispatch }) => dispatch(doseRemindersToggled(false)),
  });

  await pressButton('Включить напоминания');

  await waitForReminders(app, REMINDER_TIMES);
});

test('a failed first sync shows its reason and can be retried', async () => {
  const customer = await server.createTestCustomer();
  await server.syncTestCourses({ customer, courses: [buildCourse()] });
  const app = await renderApp({
    server,
    customer,
    route: { name: 'Calendar' },
    handleRequest: matchRequests('POST /courses/sync', () =>
      createErrorResponse(429, 'RATE_LIMITED', 'Слишком часто'),
    ),
    beforeRender: ({ waitForSocket }) => waitForSocket(),
  });
  expect(await screen.findByText('Слишком часто')).toBeOnTheScreen();

  app.interceptRequests();
  await pressButton('Повторить');

  expect(await screen.findByText('День 1 из 3')).toBeOnTheScreen();
});

test('Home shows the next dose and opens the calendar', async () => {
  const app = await renderCalendar({ routeName: 'HomeTab' });

  await pressButton('Следующий приём, в 09:00, Магне B6, 2 таблетки');

  expect(app.getRoute().name).toBe('Calendar');
});

test('Home invites to add a course when there is none', async () => {
  const app = await renderCalendar({ routeName: 'HomeTab', courses: [] });

  await pressButton('Календарь приёма, Добавить курс, Напомним вовремя');

  expect(app.getRoute().name).toBe('CourseForm');
});
