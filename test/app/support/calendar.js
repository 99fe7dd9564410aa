/* eslint-env jest */
import { listDayDoses } from '@calendula/domain/doses.js';
import {
  getLocalDateTime,
  parseLocalDateTime,
} from '@calendula/domain/localTime.js';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  courseChanged,
  selectCalendar,
} from '../../../src/redux/slices/coursesSlice';
import { buildCourse } from '../../support/calendarData';
import { setUpTestServer } from './setUpTestServer';
import { pressButton } from './userActions';

/** Doses follow the time zone of the device, so each test starts at 08:00 local time on 14 January 2027. */
export function setUpCalendarServer() {
  const server = setUpTestServer();
  beforeEach(() => server.clock.setNow(parseLocalDateTime('2027-01-14T08:00')));

  return server;
}

export function addCourses(app, courses = [buildCourse()]) {
  courses.forEach(course => app.dispatch(courseChanged(course)));
}

export function setDeviceTime(app, localDateTime) {
  return app.services.clock.setNow(parseLocalDateTime(localDateTime));
}

export function returnToForeground(app) {
  app.services.appState.setActive(false);
  app.services.appState.setActive(true);
}

export function selectFirstDayStates(state) {
  return listDayDoses(selectCalendar(state), '2027-01-14').map(
    dose => dose.state,
  );
}

export async function listReminderTimes(app) {
  const notifications =
    await app.services.notifications.listScheduledNotifications();

  return notifications
    .map(({ timestamp }) => getLocalDateTime(new Date(timestamp)))
    .sort();
}

export function waitForReminders(app, expectedTimes) {
  return waitFor(async () =>
    expect(await listReminderTimes(app)).toEqual(expectedTimes),
  );
}

/** Opens the date or time picker with the button `buttonName`, and confirms `localDateTime`. */
export async function pickDateTime(buttonName, localDateTime) {
  await pressButton(buttonName);
  fireEvent(
    screen.getByTestId('date-picker'),
    'confirm',
    parseLocalDateTime(localDateTime),
  );
}
