import { screen } from '@testing-library/react-native';
import {
  pickDateTime,
  setDeviceTime,
  setUpCalendarServer,
  waitForReminders,
} from '../support/calendar';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton } from '../support/userActions';

const server = setUpCalendarServer();

test('Medication reminder', async () => {
  const app = await renderApp({
    server,
    language: 'en',
    route: { name: 'Calendar' },
    beforeRender: ({ services }) =>
      services.notifications.setPermissionStatus('granted'),
  });

  await pressButton('Add course');
  await fillField('Name', 'Vitamin D');
  await fillField('Dose', '2 drops');
  await pickDateTime('Start date, 14 January 2027', '2027-01-15T12:00');
  await fillField('Number of days', '3');
  await pressButton('Save');

  expect(
    await screen.findAllByRole('button', { name: /doses planned$/ }),
  ).toHaveLength(3);
  for (const day of ['Friday, 15', 'Saturday, 16', 'Sunday, 17']) {
    await pressButton(`${day} January, doses planned`);
    expect(
      screen.getByLabelText('09:00, Vitamin D, 2 drops, Pending'),
    ).toBeOnTheScreen();
  }
  await waitForReminders(app, [
    '2027-01-15T09:00',
    '2027-01-16T09:00',
    '2027-01-17T09:00',
  ]);

  await setDeviceTime(app, '2027-01-15T08:59');
  expect(app.services.notifications.getDisplayedNotifications()).toEqual([]);
  await setDeviceTime(app, '2027-01-15T09:00');
  expect(app.services.notifications.getDisplayedNotifications()).toMatchObject([
    { title: 'Time to take your medicine', body: 'Vitamin D, 2 drops' },
  ]);
});
