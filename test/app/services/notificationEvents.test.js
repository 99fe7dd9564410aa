import { createNotifications } from './support/createNotifications';
import { setImmediate as flushPromises } from 'node:timers/promises';
import notifee, { EventType } from '@notifee/react-native';
import { createFakeClock } from '../../../dev/fakes/createFakeClock';

const NOTIFICATION = {
  id: 'dose-1',
  title: 'Аспирин',
  body: '1 таблетка',
  data: { courseId: '1' },
};
const PRESS_EVENT = {
  type: EventType.PRESS,
  detail: { notification: NOTIFICATION },
};
const ACTION_EVENT = {
  type: EventType.ACTION_PRESS,
  detail: { notification: NOTIFICATION, pressAction: { id: 'taken' } },
};

const emitBackgroundEvent = event =>
  notifee.onBackgroundEvent.mock.lastCall[0](event);
const emitForegroundEvent = event =>
  notifee.onForegroundEvent.mock.lastCall[0](event);

function subscribeListener(notifications, types) {
  const listener = jest.fn();
  notifications.subscribe(listener, types);

  return listener;
}

test.each([
  ['foreground', emitForegroundEvent],
  ['background', emitBackgroundEvent],
])('delivers an action pressed in the %s', async (state, emitEvent) => {
  const listener = subscribeListener(createNotifications());

  await emitEvent(ACTION_EVENT);

  expect(listener.mock.calls).toEqual([
    [{ type: 'action', actionId: 'taken', notification: NOTIFICATION }],
  ]);
});

test('keeps the background task pending until a late subscriber has stored the action', async () => {
  const steps = [];
  const notifications = createNotifications();
  const task = emitBackgroundEvent(ACTION_EVENT).then(() =>
    steps.push('task finished'),
  );
  await flushPromises();

  notifications.subscribe(async () => {
    await flushPromises();
    steps.push('action stored');
  });
  await task;

  expect(steps).toEqual(['action stored', 'task finished']);
});

test('holds the launch press for a subscriber of that type', async () => {
  const notifications = createNotifications({
    launchDetail: PRESS_EVENT.detail,
  });
  subscribeListener(notifications, ['action', 'delivered']);
  await flushPromises();

  const listener = subscribeListener(notifications, ['press']);
  await flushPromises();

  expect(listener.mock.calls).toEqual([
    [{ type: 'press', actionId: null, notification: NOTIFICATION }],
  ]);
});

test.each(['android', 'ios'])(
  'delivers the launch press once when %s reports it twice',
  async platform => {
    const listener = subscribeListener(
      createNotifications({ platform, launchDetail: PRESS_EVENT.detail }),
    );

    await emitForegroundEvent(PRESS_EVENT);
    await flushPromises();

    expect(listener).toHaveBeenCalledTimes(1);
  },
);

test('delivers a later press of a notification with the same id', async () => {
  const clock = createFakeClock();
  const listener = subscribeListener(createNotifications({ clock }));

  await emitForegroundEvent(PRESS_EVENT);
  await clock.advanceTime(60_000);
  await emitForegroundEvent(PRESS_EVENT);

  expect(listener).toHaveBeenCalledTimes(2);
});

test('ignores an event that has no notification', async () => {
  const listener = subscribeListener(createNotifications());

  await emitBackgroundEvent({
    type: EventType.APP_BLOCKED,
    detail: { blocked: true },
  });

  expect(listener).not.toHaveBeenCalled();
});
