import englishValidation from '@calendula/domain/locales/en/validation.js';
import russianValidation from '@calendula/domain/locales/ru/validation.js';
import { DEFAULT_LANGUAGE } from '@calendula/domain/schemas/users.js';
import i18n from 'i18next';
import moment from 'moment';
import 'moment/locale/ru';
import { initReactI18next } from 'react-i18next';
import en from './en.json';
import ru from './ru.json';

i18n.on('languageChanged', language => {
  moment.locale(language);
  document.documentElement.lang = language;
});

// The default instance, because domain/client translates through it.
i18n.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  resources: {
    en: { translation: { ...en, validation: englishValidation } },
    ru: { translation: { ...ru, validation: russianValidation } },
  },
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});
