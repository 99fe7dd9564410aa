import { screen, waitFor } from '@testing-library/react-native';
import { buildCourse } from '../../support/calendarData';
import { addCourses, returnToForeground } from '../support/calendar';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { startStore } from '../support/startStore';

const { DateTimeFormat } = Intl;

const server = setUpTestServer();

/** As in Hermes, Intl reports the new zone while Date keeps the zone of the process. */
function setDeviceTimeZone(timeZone) {
  Intl.DateTimeFormat = jest.fn(
    (locale, options) => new DateTimeFormat(locale, { timeZone, ...options }),
  );
}

function waitForReminderAt(app, expectedTime) {
  return waitFor(() =>
    expect(
      app.services.notifications.getScheduledNotifications(),
    ).toMatchObject([{ timestamp: Date.parse(expectedTime) }]),
  );
}

beforeEach(() => setDeviceTimeZone('Europe/Moscow'));

test.each([
  ['Asia/Vladivostok', '2027-01-16T09:00+10:00'],
  ['Asia/Kathmandu', '2027-01-16T09:00+05:45'],
  ['Pacific/Honolulu', '2027-01-16T09:00-10:00'],
  ['Pacific/Kiritimati', '2027-01-16T09:00+14:00'],
])(
  'a reminder stays at 09:00 after a flight to %s',
  async (timeZone, expectedTime) => {
    const app = await startStore({ server });
    addCourses(app, [buildCourse({ startDate: '2027-01-16', days: 1 })]);
    await waitForReminderAt(app, '2027-01-16T09:00+03:00');

    setDeviceTimeZone(timeZone);
    returnToForeground(app);

    await waitForReminderAt(app, expectedTime);
  },
);

test('the day view shows the date of the new time zone', async () => {
  const app = await renderApp({
    server,
    route: { name: 'Calendar' },
    beforeRender: addCourses,
  });

  setDeviceTimeZone('Pacific/Auckland');
  returnToForeground(app);

  expect(
    await screen.findByRole('heading', { name: 'Сегодня, 15 января' }),
  ).toBeOnTheScreen();
});
