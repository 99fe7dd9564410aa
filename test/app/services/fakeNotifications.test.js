import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import NotificationBanner from '../../../dev/fakes/browser/NotificationBanner';
import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { createFakeNotificationService } from '../../../dev/fakes/createFakeNotificationService';

async function scheduleReminder() {
  const clock = createFakeClock();
  await clock.setNow('2030-03-01T08:00:00Z');

  const notifications = createFakeNotificationService(clock);
  await notifications.requestPermission();
  await notifications.configureChannel({
    id: 'reminders',
    name: 'Напоминания',
  });
  await notifications.scheduleNotification({
    id: 'dose-1',
    channelId: 'reminders',
    timestamp: Date.parse('2030-03-01T09:00:00Z'),
    title: 'Аспирин',
    body: '1 таблетка',
    actions: [{ id: 'taken', title: 'Принято' }],
  });

  return { clock, notifications };
}

test.each([
  ['2030-03-01T08:59:00Z', 0],
  ['2030-03-01T09:00:00Z', 1],
])(
  'at %s, displays %d of the reminders due at 09:00',
  async (now, expectedCount) => {
    const { clock, notifications } = await scheduleReminder();

    await clock.setNow(now);

    expect(notifications.getDisplayedNotifications()).toHaveLength(
      expectedCount,
    );
  },
);

test('delivers the action pressed on the preview banner', async () => {
  const { clock, notifications } = await scheduleReminder();
  const listener = jest.fn();
  notifications.subscribe(listener, ['action']);
  await clock.setNow('2030-03-01T09:00:00Z');
  render(<NotificationBanner notifications={notifications} />);

  fireEvent.press(screen.getByRole('button', { name: 'Принято' }));

  await waitFor(() =>
    expect(listener.mock.calls).toMatchObject([
      [{ actionId: 'taken', notification: { id: 'dose-1' } }],
    ]),
  );
});
