import { isAnyOf } from '@reduxjs/toolkit';
import i18n from '../../i18n/i18n';
import { appForegrounded, appStarted } from '../lifecycleActions';
import { refreshLocation } from '../slices/locationSlice';
import { languageChanged, selectLanguage } from '../slices/settingsSlice';

export function startDeviceListeners(startListening) {
  startListening({
    matcher: isAnyOf(appStarted, languageChanged),
    effect: (_, { getState }) =>
      i18n.changeLanguage(selectLanguage(getState())),
  });

  startListening({
    actionCreator: appStarted,
    effect: (_, { dispatch, extra }) => {
      extra.appState.subscribe(isActive => {
        if (isActive) {
          dispatch(appForegrounded());
        }
      });
    },
  });

  startListening({
    matcher: isAnyOf(appStarted, appForegrounded),
    effect: (_, { dispatch }) => dispatch(refreshLocation()),
  });
}
