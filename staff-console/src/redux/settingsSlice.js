import { DEFAULT_LANGUAGE } from '@calendula/domain/schemas/users.js';
import { createSlice } from '@reduxjs/toolkit';
import i18n from 'i18next';

const SETTINGS_KEY = 'calendula.console.settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: () => ({
    language: DEFAULT_LANGUAGE,
    isSoundEnabled: true,
    // An admin's filter; empty for every pharmacy. The server ignores it for a pharmacist.
    queuePharmacyId: '',
    ...JSON.parse(localStorage.getItem(SETTINGS_KEY)),
  }),
  reducers: {
    settingsChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const selectSettings = settingsSlice.selectSlice;

export function changeSettings(changes) {
  return (dispatch, getState) => {
    dispatch(settingsSlice.actions.settingsChanged(changes));

    const settings = selectSettings(getState());
    localStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
    i18n.changeLanguage(settings.language);
  };
}
