import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';

/** Returns i18next's `t` over the app's translation files for `language`. */
export function createTranslator(language) {
  const directory = path.resolve(
    import.meta.dirname,
    '../../src/i18n',
    language,
  );
  const translation = Object.fromEntries(
    readdirSync(directory)
      .filter(fileName => fileName.endsWith('.json'))
      .map(fileName => [
        path.basename(fileName, '.json'),
        JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
      ]),
  );

  return createInstance().init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
  });
}
