import { getPageItems } from '@calendula/domain/client/pagination.js';
import { isAnyOf } from '@reduxjs/toolkit';
import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query/react';
import {
  ORDER_ACCOUNT_TAGS,
  ORDER_CHANGE_TAGS,
  ordersApi,
} from '../../api/ordersApi';
import i18n from '../../i18n';
import { appStarted, socketConnected } from '../lifecycleActions';
import { recentReadStored, selectStoredReads } from '../slices/readCacheSlice';
import { selectIsSignedIn, signedIn } from '../slices/sessionSlice';
import { selectAreOrderNotificationsEnabled } from '../slices/settingsSlice';
import { showStoredData } from './readCacheListeners';

const { getActiveOrders, getOrder, createOrder, cancelOrder } =
  ordersApi.endpoints;
const { invalidateTags } = ordersApi.util;

const ORDER_EXTRACTORS = {
  getActiveOrders: orders => orders,
  getOrders: getPageItems,
  getOrder: order => [order],
};

// An order that was seen only in a list opens offline too. Every status change
// adds a history row, so the longest history marks the newest copy.
function restoreOrder({ meta: { arg: query } }, { dispatch, getState }) {
  const [newestOrder] = selectStoredReads(getState())
    .flatMap(
      ({ endpointName, data }) => ORDER_EXTRACTORS[endpointName]?.(data) ?? [],
    )
    .filter(order => order.id === query.originalArgs)
    .sort((first, second) => second.history.length - first.history.length);

  if (newestOrder) {
    dispatch(showStoredData(query, newestOrder));
  }
}

function storeChangedOrder({ payload: order }, { dispatch }) {
  const endpointName = getOrder.name;
  const cacheKey = defaultSerializeQueryArgs({
    endpointName,
    queryArgs: order.id,
  });

  dispatch(recentReadStored({ cacheKey, endpointName, data: order }));
  dispatch(showStoredData({ endpointName, originalArgs: order.id }, order));
}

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

// The subscription lasts until sign-out, so pickup codes are stored whichever screen is open.
function subscribeToActiveOrders(_, { dispatch, getState }) {
  if (selectIsSignedIn(getState())) {
    dispatch(getActiveOrders.initiate());
  }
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

export function startOrderListeners(startListening) {
  startListening({
    matcher: createOrder.matchFulfilled,
    effect: requestNotificationPermission,
  });
  startListening({ actionCreator: appStarted, effect: subscribeToPush });
  startListening({
    matcher: isAnyOf(appStarted, signedIn),
    effect: subscribeToActiveOrders,
  });
  startListening({ matcher: getOrder.matchPending, effect: restoreOrder });
  startListening({
    matcher: isAnyOf(createOrder.matchFulfilled, cancelOrder.matchFulfilled),
    effect: storeChangedOrder,
  });

  // The server does not replay the events that were sent while the socket was closed.
  startListening({
    actionCreator: socketConnected,
    effect: (_, { dispatch }) => dispatch(invalidateTags(ORDER_ACCOUNT_TAGS)),
  });
}
