import { getPageItems } from '@calendula/domain/client/pagination.js';
import { isAnyOf } from '@reduxjs/toolkit';
import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query/react';
import { ordersApi } from '../../api/ordersApi';
import { appStarted } from '../lifecycleActions';
import { recentReadStored, selectStoredReads } from '../slices/readCacheSlice';
import { selectIsSignedIn, signedIn } from '../slices/sessionSlice';
import { showStoredData } from './readCacheListeners';

const { getActiveOrders, getOrder, createOrder, cancelOrder } =
  ordersApi.endpoints;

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

// The subscription lasts until sign-out, so pickup codes are stored whichever screen is open.
function subscribeToActiveOrders(_, { dispatch, getState }) {
  if (selectIsSignedIn(getState())) {
    dispatch(getActiveOrders.initiate());
  }
}

export function startOrderListeners(startListening) {
  startListening({
    matcher: isAnyOf(appStarted, signedIn),
    effect: subscribeToActiveOrders,
  });
  startListening({ matcher: getOrder.matchPending, effect: restoreOrder });
  startListening({
    matcher: isAnyOf(createOrder.matchFulfilled, cancelOrder.matchFulfilled),
    effect: storeChangedOrder,
  });
}
