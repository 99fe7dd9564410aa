import {
  createLetterMask,
  encodePhoneticKey,
} from '@calendula/domain/search/phoneticKeys.js';
import { copyRows } from './copyRows.js';

// Manufacturers are left out: their words attract corrections that were meant for drugs.
export async function listSourceTexts(client) {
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

export async function replaceVocabulary(client, entries) {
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
      encodePhoneticKey(key),
      key.length,
      createLetterMask(key),
    ],
  });
}
