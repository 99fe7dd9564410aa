import { COLLOQUIAL_WORDS } from '@calendula/domain/search/colloquialNames.js';
import {
  createLetterMask,
  createPhoneticKey,
} from '@calendula/domain/search/phoneticKeys.js';
import { isNumber, splitWords } from '@calendula/domain/search/words.js';
import { copyRows } from './copyRows.js';

const MIN_WORD_LENGTH = 3;

// Manufacturers are left out: their words attract corrections that were meant for drugs.
async function listSourceTexts(client) {
  const { rows } = await client.query(
    `SELECT coalesce(name, active_ingredient, form, '') AS text,
            name IS NOT NULL AS "isName", count(*) AS "productCount"
     FROM products
     WHERE active
     GROUP BY GROUPING SETS (name, active_ingredient, form)
     UNION ALL
     SELECT name, false, product_count FROM categories WHERE product_count > 0`,
  );

  return rows;
}

function listEntries(sourceTexts) {
  const productCounts = new Map(COLLOQUIAL_WORDS.map(word => [word, 0]));
  const names = new Set();

  for (const { text, isName, productCount } of sourceTexts) {
    const words = splitWords(text);
    const phrases = new Set(
      words.filter(word => word.length >= MIN_WORD_LENGTH && !isNumber(word)),
    );
    if (isName) {
      phrases.add(words.join(' '));
      names.add(words.join(' '));
    }

    for (const phrase of phrases) {
      productCounts.set(
        phrase,
        (productCounts.get(phrase) ?? 0) + productCount,
      );
    }
  }

  return [...productCounts].map(([phrase, productCount]) => ({
    phrase,
    productCount,
    isName: names.has(phrase),
    key: createPhoneticKey(phrase),
  }));
}

export async function rebuildVocabulary(client) {
  const entries = listEntries(await listSourceTexts(client));
  // A look-up reads a range of lengths, which this order keeps on adjacent pages.
  entries.sort((first, second) => first.key.length - second.key.length);

  // TRUNCATE would block searches until the import commits.
  await client.query('DELETE FROM search_vocabulary');
  await copyRows(client, {
    table: 'search_vocabulary',
    columns: [
      'phrase',
      'product_count',
      'is_name',
      'phonetic_key',
      'key_length',
      'letter_mask',
    ],
    rows: entries,
    getValues: ({ phrase, productCount, isName, key }) => [
      phrase,
      productCount,
      isName,
      key,
      key.length,
      createLetterMask(key),
    ],
  });
}
