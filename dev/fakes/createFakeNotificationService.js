import { createEmitter } from '../../src/services/createEmitter';
import { createNotificationEmitter } from '../../src/services/createNotificationEmitter';
import { createFakePermission } from './createFakePermission';

const MAX_SCHEDULED_COUNT = 50;

/** Rejects the input that notifee rejects or that a phone silently drops. */
export function createFakeNotificationService(
  clock,
  permission = createFakePermission(),
) {
  const emitter = createNotificationEmitter();
  const displayEmitter = createEmitter();
  const channels = new Map();
  const scheduled = new Map();
  let displayed = [];
  let exactAlarmStatus = 'granted';

  function parseNotification({
    id,
    channelId,
    title,
    body,
    data = {},
    actions = [],
  }) {
    if (!channels.has(channelId)) {
      throw new Error(
        `configureChannel was not called for channelId ${channelId}`,
      );
    }
    if (Object.values(data).some(value => typeof value !== 'string')) {
      throw new Error(
        `data values must be strings, received ${JSON.stringify(data)}`,
      );
    }

    return { id, channelId, title, body, data, actions };
  }

  function setDisplayed(notifications) {
    displayed = notifications;
    displayEmitter.emit();
  }

  function dismissNotification(id) {
    setDisplayed(displayed.filter(notification => notification.id !== id));
  }

  function emitEvent(type, { id, title, body, data }, actionId = null) {
    return emitter.emit({
      type,
      actionId,
      notification: { id, title, body, data },
    });
  }

  async function addDisplayed(notification) {
    const isGranted = (await permission.getPermissionStatus()) === 'granted';
    if (isGranted) {
      setDisplayed([
        ...displayed.filter(({ id }) => id !== notification.id),
        notification,
      ]);
    }

    return isGranted;
  }

  async function fireDueNotifications() {
    const dueNotifications = [...scheduled.values()]
      .filter(({ timestamp }) => timestamp <= clock.getNow().getTime())
      .sort((first, second) => first.timestamp - second.timestamp);
    dueNotifications.forEach(({ id }) => scheduled.delete(id));

    for (const notification of dueNotifications) {
      if (await addDisplayed(notification)) {
        // Not awaited: the event stays pending until a listener subscribes.
        emitEvent('delivered', notification);
      }
    }
  }

  async function emitInteraction(type, id, actionId) {
    const notification = displayed.find(candidate => candidate.id === id);
    if (!notification) {
      throw new Error(`No displayed notification has id ${id}`);
    }

    dismissNotification(id);
    await emitEvent(type, notification, actionId);
  }

  clock.subscribeToOffset(fireDueNotifications);

  return {
    ...permission,
    subscribe: emitter.subscribe,

    getExactAlarmStatus: async () => exactAlarmStatus,
    async openExactAlarmSettings() {
      exactAlarmStatus = 'granted';
    },
    async configureChannel({ id, name, actions = [] }) {
      if (!name) {
        throw new Error(`name is required for channel ${id}`);
      }

      channels.set(id, { id, name, actions });
    },
    async displayNotification(input) {
      const notification = parseNotification(input);
      if (await addDisplayed(notification)) {
        emitEvent('delivered', notification);
      }
    },
    async scheduleNotification({ timestamp, ...input }) {
      if (!(timestamp > clock.getNow().getTime())) {
        throw new Error(
          `timestamp must be in the future, received ${timestamp}`,
        );
      }
      if (scheduled.size >= MAX_SCHEDULED_COUNT && !scheduled.has(input.id)) {
        throw new Error(
          `At most ${MAX_SCHEDULED_COUNT} notifications can be scheduled`,
        );
      }

      scheduled.set(input.id, {
        ...parseNotification(input),
        timestamp,
        isExact: exactAlarmStatus === 'granted',
      });
    },
    listScheduledNotifications: async () =>
      [...scheduled.values()].map(
        ({ channelId, actions, ...notification }) => notification,
      ),
    async cancelNotification(id) {
      scheduled.delete(id);
      dismissNotification(id);
    },
    async cancelAllNotifications() {
      scheduled.clear();
      setDisplayed([]);
    },

    setExactAlarmStatus(status) {
      exactAlarmStatus = status;
    },
    getChannels: () => [...channels.values()],
    getScheduledNotifications: () => [...scheduled.values()],
    getDisplayedNotifications: () => displayed,
    subscribeToDisplayed: displayEmitter.subscribe,
    fireDueNotifications,
    dismissNotification,
    pressNotification: id => emitInteraction('press', id),
    pressAction: (id, actionId) => emitInteraction('action', id, actionId),
  };
}
