import englishValidation from '@calendula/domain/locales/en/validation.js';
import russianValidation from '@calendula/domain/locales/ru/validation.js';
import englishApp from '../../../src/i18n/en/translation';
import russianApp from '../../../src/i18n/ru/translation';
import englishConsole from '../../../staff-console/src/i18n/en.json';
import russianConsole from '../../../staff-console/src/i18n/ru.json';
import {
  APP_DYNAMIC_KEYS,
  CONSOLE_DYNAMIC_KEYS,
  expandDynamicKeys,
} from './support/dynamicKeys';
import {
  findKeyUsages,
  listSourceNodes,
  listStrings,
  listZodMessages,
} from './support/findKeyUsages';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
// A plural form may omit {{count}}, so it is not compared.
const PLACEHOLDER_PATTERN = /{{(?!count}})[^}]+}}|<\/?\w+>/g;

const clientNodes = listSourceNodes(['domain/client']);
const appNodes = listSourceNodes(['src']);
const consoleNodes = listSourceNodes(['staff-console/src']);

/** Returns `{key, pluralForm, text}` for each text of a translation tree. */
function listEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) => {
    const [key, pluralForm] = `${prefix}${name}`.split(PLURAL_SUFFIX_PATTERN);

    return typeof value === 'string'
      ? { key, pluralForm, text: value }
      : listEntries(value, `${key}.`);
  });
}

function listKeys(entries) {
  return entries.map(({ key }) => key);
}

function describePlaceholders({ key, text }) {
  return `${key}: ${[...new Set(text.match(PLACEHOLDER_PATTERN))].sort().join(' ')}`;
}

function subtractValues(values, excludedValues) {
  return [...new Set(values)].filter(value => !excludedValues.includes(value));
}

function listDifferences(russianValues, englishValues) {
  return [
    ...subtractValues(russianValues, englishValues).map(
      value => `ru: ${value}`,
    ),
    ...subtractValues(englishValues, russianValues).map(
      value => `en: ${value}`,
    ),
  ];
}

// The app, the console and the server share the validation keys, which have their own tests.
function excludeValidation(keys) {
  return keys.filter(key => !key.startsWith('validation.'));
}

describe.each([
  {
    program: 'app',
    ru: russianApp,
    en: englishApp,
    nodes: appNodes,
    dynamicKeys: APP_DYNAMIC_KEYS,
  },
  {
    program: 'console',
    ru: { ...russianConsole, validation: russianValidation },
    en: { ...englishConsole, validation: englishValidation },
    nodes: consoleNodes,
    dynamicKeys: CONSOLE_DYNAMIC_KEYS,
  },
])('the $program', ({ ru, en, nodes, dynamicKeys }) => {
  const entries = { ru: listEntries(ru), en: listEntries(en) };
  const definedKeys = listKeys(entries.ru);
  const { keys, patterns } = findKeyUsages(
    [...nodes, ...clientNodes],
    Object.keys(ru),
  );
  const usedKeys = [...keys, ...expandDynamicKeys(dynamicKeys)];

  test('has the same keys in both languages', () => {
    expect(listDifferences(definedKeys, listKeys(entries.en))).toEqual([]);
  });

  test('has the same placeholders and tags in both languages', () => {
    expect(
      listDifferences(
        entries.ru.map(describePlaceholders),
        entries.en.map(describePlaceholders),
      ),
    ).toEqual([]);
  });

  test.each([
    ['ru', ['one', 'few', 'many', 'other']],
    ['en', ['one', 'other']],
  ])('has every plural form of %s', (language, pluralForms) => {
    const pluralEntries = entries[language].filter(entry => entry.pluralForm);
    const expectedKeys = pluralEntries.flatMap(({ key }) =>
      pluralForms.map(pluralForm => `${key}_${pluralForm}`),
    );
    const actualKeys = pluralEntries.map(
      ({ key, pluralForm }) => `${key}_${pluralForm}`,
    );

    expect(subtractValues(expectedKeys, actualKeys)).toEqual([]);
  });

  test('builds at run time exactly the keys in dynamicKeys.js', () => {
    expect(excludeValidation(patterns).sort()).toEqual(
      Object.keys(dynamicKeys).sort(),
    );
  });

  test('defines every key that its code uses', () => {
    expect(subtractValues(usedKeys, definedKeys)).toEqual([]);
  });

  test('uses every key that it defines', () => {
    expect(subtractValues(excludeValidation(definedKeys), usedKeys)).toEqual(
      [],
    );
  });
});

describe('the validation keys', () => {
  const nodes = [
    ...listSourceNodes(['domain/schemas']),
    ...appNodes,
    ...consoleNodes,
  ];
  const definedKeys = Object.keys(russianValidation);

  test('include the message of every zod rule', () => {
    expect(subtractValues(listZodMessages(nodes), definedKeys)).toEqual([]);
  });

  test('are all used', () => {
    expect(subtractValues(definedKeys, listStrings(nodes))).toEqual([]);
  });
});
