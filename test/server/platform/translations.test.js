import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import englishValidation from '@calendula/domain/locales/en/validation.js';
import russianValidation from '@calendula/domain/locales/ru/validation.js';
import { LANGUAGES } from '@calendula/domain/schemas/users.js';

// Every other upper-case string literal in the server and the domain is an error code.
const NON_CODE_PATTERN =
  /^(BEGIN|COMMIT|ROLLBACK|SIG.*|ENOENT|ERR_.*|GTIN|DESC|LIMIT_FILE_SIZE|[ABC]+|DATABASE_.*|.*_URL|MAIL_FROM|MEDIA_DIRECTORY|HOST|PORT|TRUST_PROXY)$/;

function readFiles(directory, extensionPattern) {
  return readdirSync(directory, { recursive: true })
    .filter(
      name =>
        extensionPattern.test(name) && !/^(client|node_modules)\b/.test(name),
    )
    .map(name => readFileSync(path.join(directory, name), 'utf8'));
}

function sortDistinctValues(values) {
  return [...new Set(values)].sort();
}

/** Returns `[dotted key, text]` pairs. */
function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTexts(value, `${prefix}${key}.`),
  );
}

/** Lists the keys without their plural suffixes. */
function listTextKeys(language) {
  return sortDistinctValues(
    readFiles(`server/locales/${language}`, /\.json$/)
      .flatMap(json => flattenTexts(JSON.parse(json)))
      .map(([key]) => key.replace(/_(one|few|many|other)$/, '')),
  );
}

function readSourceCode(directories) {
  return directories
    .flatMap(directory => readFiles(directory, /\.jsx?$/))
    .join('\n');
}

for (const language of LANGUAGES) {
  test(`has a text in ${language} for exactly the error codes that the server uses`, () => {
    const usedCodes = readSourceCode(['server/src', 'domain'])
      .match(/(?<=')[A-Z_]{4,}(?=')/g)
      .filter(literal => !NON_CODE_PATTERN.test(literal));
    const translatedCodes = listTextKeys(language).flatMap(
      key => /^errors\.([A-Z_]*[A-Z])/.exec(key)?.[1] ?? [],
    );

    assert.deepEqual(
      sortDistinctValues(translatedCodes),
      sortDistinctValues(usedCodes),
    );
  });
}

test('has the same server text keys in both languages', () => {
  assert.deepEqual(listTextKeys('en'), listTextKeys('ru'));
});

test('has the same validation keys in both languages', () => {
  assert.deepEqual(
    Object.keys(englishValidation).sort(),
    Object.keys(russianValidation).sort(),
  );
});

test('has no validation text that no schema uses', () => {
  const sourceCode = readSourceCode(['domain', 'src', 'staff-console/src']);

  const unusedKeys = Object.keys(russianValidation).filter(
    key => !sourceCode.includes(`'${key}'`),
  );

  assert.deepEqual(unusedKeys, []);
});
