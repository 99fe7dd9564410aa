import {
  createLetterMask,
  createPhoneticKey,
  encodePhoneticKey,
} from '@calendula/domain/search/phoneticKeys.js';
import {
  getMaxEditCount,
  MIN_COMPLETION_LENGTH,
} from '@calendula/domain/search/spelling.js';
import { queryRows } from '../../platform/database.js';
import { buildTextQueries } from './textQuery.js';

// Two also for a short word, because levenshtein counts a transposition as two edits.
const MAX_KEY_DISTANCE = 2;
const MAX_COMPLETION_COUNT = 3;

/** Returns the first `limit` of the `searches` that match a product. Filters do not apply. */
export async function listMatchingSearches(
  client,
  searches,
  limit = searches.length,
) {
  if (searches.length === 0) {
    return [];
  }

  const queries = searches.map(buildTextQueries);
  const rows = await queryRows(
    client,
    `SELECT position::integer - 1 AS index
     FROM unnest((SELECT $1::tsquery[]), (SELECT $2::tsquery[]))
       WITH ORDINALITY AS search (indexed, all_terms, position)
     WHERE EXISTS (
       -- Otherwise the planner expects an early match, and scans the table.
       WITH matches AS MATERIALIZED (
         SELECT FROM products
         WHERE active AND search_vector @@ indexed AND (search_vector @@ all_terms) IS TRUE
       )
       SELECT FROM matches
     )
     ORDER BY position
     LIMIT (SELECT $3::integer)`,
    [
      queries.map(query => query.indexed),
      queries.map(query => query.allTerms),
      limit,
    ],
  );
  return rows.map(({ index }) => searches[index]);
}

/** Returns `{typedPhrase, phrase, isName}` for the vocabulary's phrases that are near: names first, then the most common. */
export function listSimilarPhrases(client, typedPhrases) {
  const keys = typedPhrases.map(createPhoneticKey);

  return queryRows(
    client,
    `SELECT typed.phrase AS "typedPhrase", near.phrase, is_name AS "isName"
     FROM unnest(
       (SELECT $1::text[]), (SELECT $2::text[]), (SELECT $3::bit(32)[]), (SELECT $4::integer[])
     ) AS typed (phrase, key, mask, max_edit_count),
     LATERAL (
       SELECT phrase, is_name, product_count
       FROM search_vocabulary
       WHERE key_length BETWEEN length(key) - max_edit_count AND length(key) + max_edit_count
         -- An edit adds at most one letter and removes at most one. This rejects most rows cheaply.
         AND CASE
           WHEN bit_count(letter_mask # mask) <= 2 * max_edit_count
           THEN levenshtein_less_equal(phonetic_key, key, ${MAX_KEY_DISTANCE}) <= ${MAX_KEY_DISTANCE}
         END
       UNION (
         SELECT phrase, is_name, product_count
         FROM search_vocabulary
         WHERE length(key) >= ${MIN_COMPLETION_LENGTH}
           AND phonetic_key > key AND phonetic_key < key || chr(127)
         ORDER BY product_count DESC, phrase
         LIMIT ${MAX_COMPLETION_COUNT}
       )
     ) AS near
     ORDER BY is_name DESC, product_count DESC, near.phrase`,
    [
      typedPhrases,
      keys.map(encodePhoneticKey),
      keys.map(createLetterMask),
      typedPhrases.map(getMaxEditCount),
    ],
  );
}
