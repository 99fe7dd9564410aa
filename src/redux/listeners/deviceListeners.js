import { isAnyOf } from '@reduxjs/toolkit';
import i18n from '../../i18n';
import { appForegrounded, appStarted } from '../lifecycleActions';
import { refreshLocation } from '../slices/locationSlice';
import { routeRequested } from '../slices/navigationSlice';
import { languageChanged, selectLanguage } from '../slices/settingsSlice';

function getNotificationRoute({ data: { orderId } }) {
  return orderId
    ? { name: 'OrderDetail', params: { orderId } }
    : { name: 'Calendar' };
}

function subscribeToDevice(
  _,
  { dispatch, extra: { appState, flushStorage, notifications } },
) {
  appState.subscribe(isActive => {
    if (isActive) {
      dispatch(appForegrounded());
    } else {
      // redux-persist writes from a timer, and the system stops timers in the background.
      flushStorage();
    }
  });

  notifications.subscribe(
    ({ notification }) =>
      dispatch(routeRequested(getNotificationRoute(notification))),
    ['press'],
  );
}

export function startDeviceListeners(startListening) {
  startListening({
    matcher: isAnyOf(appStarted, languageChanged),
    effect: (_, { getState }) =>
      i18n.changeLanguage(selectLanguage(getState())),
  });

  startListening({ actionCreator: appStarted, effect: subscribeToDevice });

  startListening({
    matcher: isAnyOf(appStarted, appForegrounded),
    effect: (_, { dispatch }) => dispatch(refreshLocation()),
  });
}
