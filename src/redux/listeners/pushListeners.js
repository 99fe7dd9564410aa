import {
  ORDER_ACCOUNT_TAGS,
  ORDER_CHANGE_TAGS,
  ordersApi,
} from '../../api/ordersApi';
import i18n from '../../i18n';
import { appStarted, socketConnected } from '../lifecycleActions';
import { selectAreOrderNotificationsEnabled } from '../slices/settingsSlice';

const { createOrder } = ordersApi.endpoints;
const { invalidateTags } = ordersApi.util;

function createStatusNotification({ number, status }) {
  return {
    title: i18n.t('orderNotifications.title', { number }),
    body: i18n.t(`orderNotifications.${status}`),
    channelName: i18n.t('orderNotifications.channelName'),
  };
}

function subscribeToPush(_, { dispatch, getState, extra: { push } }) {
  push.onMessage(() => dispatch(invalidateTags(ORDER_CHANGE_TAGS)));
  push.register({
    createNotification: event =>
      selectAreOrderNotificationsEnabled(getState())
        ? createStatusNotification(event)
        : null,
  });
}

// The prompt comes with the first order, when its purpose is evident.
async function requestNotificationPermission(
  _,
  { getState, extra: { notifications } },
) {
  if (
    selectAreOrderNotificationsEnabled(getState()) &&
    (await notifications.getPermissionStatus()) === 'undetermined'
  ) {
    await notifications.requestPermission();
  }
}

export function startPushListeners(startListening) {
  startListening({
    matcher: createOrder.matchFulfilled,
    effect: requestNotificationPermission,
  });
  startListening({ actionCreator: appStarted, effect: subscribeToPush });

  // The server does not replay the events that were sent while the socket was closed.
  startListening({
    actionCreator: socketConnected,
    effect: (_, { dispatch }) => dispatch(invalidateTags(ORDER_ACCOUNT_TAGS)),
  });
}
