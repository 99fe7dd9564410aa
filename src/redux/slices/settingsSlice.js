import { DEFAULT_LANGUAGE } from '@calendula/domain/schemas/users.js';
import { createSlice } from '@reduxjs/toolkit';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    language: DEFAULT_LANGUAGE,
    isOnboarded: false,
    areOrderNotificationsEnabled: true,
    areDoseRemindersEnabled: true,
  },
  reducers: {
    languageChanged(state, { payload: language }) {
      state.language = language;
    },
    onboardingCompleted(state) {
      state.isOnboarded = true;
    },
    orderNotificationsToggled(state, { payload: isEnabled }) {
      state.areOrderNotificationsEnabled = isEnabled;
    },
    doseRemindersToggled(state, { payload: isEnabled }) {
      state.areDoseRemindersEnabled = isEnabled;
    },
  },
  selectors: {
    selectLanguage: state => state.language,
    selectIsOnboarded: state => state.isOnboarded,
    selectAreOrderNotificationsEnabled: state =>
      state.areOrderNotificationsEnabled,
    selectAreDoseRemindersEnabled: state => state.areDoseRemindersEnabled,
  },
});

export const {
  languageChanged,
  onboardingCompleted,
  orderNotificationsToggled,
  doseRemindersToggled,
} = settingsSlice.actions;

export const {
  selectLanguage,
  selectIsOnboarded,
  selectAreOrderNotificationsEnabled,
  selectAreDoseRemindersEnabled,
} = settingsSlice.selectors;

export default settingsSlice.reducer;
