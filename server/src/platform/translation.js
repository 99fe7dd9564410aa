import { readdirSync, readFileSync } from 'node:fs';
import englishValidation from '@calendula/domain/locales/en/validation.js';
import russianValidation from '@calendula/domain/locales/ru/validation.js';
import { formatKopecks } from '@calendula/domain/money.js';
import {
  DEFAULT_LANGUAGE,
  LANGUAGES,
} from '@calendula/domain/schemas/users.js';
import i18next from 'i18next';

const i18n = i18next.createInstance();
await i18n.init({
  fallbackLng: DEFAULT_LANGUAGE,
  // Texts go into JSON and plain-text mail, never into markup.
  interpolation: { escapeValue: false },
  resources: {
    ru: { translation: { validation: russianValidation } },
    en: { translation: { validation: englishValidation } },
  },
});

i18n.services.formatter.add('kopecks', formatKopecks);
for (const [formatName, options] of Object.entries({
  date: {},
  dateAndTime: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
})) {
  i18n.services.formatter.add(formatName, (value, language) =>
    new Date(value).toLocaleString(language, {
      timeZone: 'Europe/Moscow',
      day: 'numeric',
      month: 'long',
      ...options,
    }),
  );
}

for (const language of LANGUAGES) {
  const directory = new URL(`../../locales/${language}/`, import.meta.url);
  for (const fileName of readdirSync(directory)) {
    const texts = JSON.parse(
      readFileSync(new URL(fileName, directory), 'utf8'),
    );
    i18n.addResourceBundle(language, 'translation', texts, true);
  }
}

/** `parameters.count` selects a plural form, and `parameters.status` the variant `<key>_<status>`. */
export function translateText(language, key, parameters) {
  return i18n.t(key, {
    lng: language,
    count: parameters?.count,
    context: parameters?.status,
    replace: parameters ?? {},
  });
}

export function translateError(language, { code, details }) {
  if (code !== 'VALIDATION_FAILED') {
    return translateText(language, `errors.${code}`, details);
  }

  const [issue] = details.issues;
  return translateText(
    language,
    [`validation.${issue.rule}`, 'errors.VALIDATION_FAILED'],
    issue,
  );
}

export function getRequestLanguage(request) {
  return request.acceptsLanguages(LANGUAGES) || DEFAULT_LANGUAGE;
}
