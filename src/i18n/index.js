// Hermes has no Intl.PluralRules, which i18next needs at initialization.
import 'intl-pluralrules';
import { DEFAULT_LANGUAGE } from '@calendula/domain/schemas/users.js';
import i18n from 'i18next';
import moment from 'moment';
import 'moment/locale/ru';
import { initReactI18next } from 'react-i18next';
import en from './en/translation';
import ru from './ru/translation';

i18n.on('languageChanged', language => moment.locale(language));

// The default instance, because domain/client translates through it.
i18n.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  resources: { en: { translation: en }, ru: { translation: ru } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would be visible.
  interpolation: { escapeValue: false },
  react: { transSupportBasicHtmlNodes: false },
});

export default i18n;
