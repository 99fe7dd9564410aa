import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { parseNotifeeNotification } from './notifeeNotifications';

const DUPLICATE_PRESS_WINDOW_MS = 5000;
const EVENT_TYPES = {
  [EventType.PRESS]: 'press',
  [EventType.ACTION_PRESS]: 'action',
  [EventType.DELIVERED]: 'delivered',
};

/** Passes foreground, background and launch events to `emit`, once each. */
export function forwardNotifeeEvents({ clock, emit }) {
  let lastPress = null;

  /** Android may report the launch press both as an event and as the initial notification. */
  function recordPress(id) {
    const timestamp = clock.getNow().getTime();
    const isDuplicate =
      lastPress?.id === id &&
      timestamp - lastPress.timestamp < DUPLICATE_PRESS_WINDOW_MS;
    lastPress = { id, timestamp };

    return { isDuplicate };
  }

  async function handleEvent({ type: notifeeType, detail }) {
    const type = EVENT_TYPES[notifeeType];
    if (
      !type ||
      (type === 'press' && recordPress(detail.notification.id).isDuplicate)
    ) {
      return;
    }

    await emit({
      type,
      actionId: type === 'action' ? detail.pressAction.id : null,
      notification: parseNotifeeNotification(detail.notification),
    });
  }

  async function forwardLaunchPress() {
    const detail = await notifee.getInitialNotification();
    if (detail) {
      await handleEvent({ type: EventType.PRESS, detail });
    }
  }

  notifee.onForegroundEvent(handleEvent);
  // Android keeps the headless task alive until the returned promise settles.
  notifee.onBackgroundEvent(handleEvent);

  // iOS replays the launch press as a foreground event.
  if (Platform.OS === 'android') {
    forwardLaunchPress();
  }
}
