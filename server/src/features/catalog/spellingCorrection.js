import {
  calculateCorrectionCost,
  getMaxEditCount,
} from '@calendula/domain/search/spelling.js';
import { isNumber } from '@calendula/domain/search/words.js';
import {
  listMatchingSearches,
  listSimilarPhrases,
} from './correctionQueries.js';

const MAX_UNKNOWN_WORD_COUNT = 3;
const MAX_REPLACEMENT_COUNT = 4;
const MAX_CANDIDATE_COUNT = 12;

/** Returns the words that match no product even alone. */
async function findUnknownWords(client, readings) {
  const words = new Set(readings.flat().filter(word => !isNumber(word)));
  // A reading of one word has been searched for already.
  const uncheckedWords = new Set(
    readings.filter(reading => reading.length > 1).flat(),
  );
  const searches = [...uncheckedWords]
    .filter(word => words.has(word))
    .map(word => ({ words: [word] }));

  for (const search of await listMatchingSearches(client, searches)) {
    words.delete(search.words[0]);
  }
  return words;
}

/** Returns a function that lists a typed phrase's replacements as `{words, cost}`. */
async function loadReplacements(client, typedPhrases) {
  const rows = await listSimilarPhrases(
    client,
    [...new Set(typedPhrases)].filter(phrase => getMaxEditCount(phrase) > 0),
  );

  return function listReplacements(typedPhrase) {
    const replacements = rows
      .filter(row => row.typedPhrase === typedPhrase)
      .map(row => ({
        words: row.phrase.split(' '),
        cost: calculateCorrectionCost(row),
      }))
      .filter(({ cost }) => cost !== null);

    return selectCheapest(replacements, MAX_REPLACEMENT_COUNT);
  };
}

function selectCheapest(candidates, count) {
  return candidates
    .toSorted((first, second) => first.cost - second.cost)
    .slice(0, count);
}

function appendReplacements(candidates, replacements) {
  const combinations = candidates.flatMap(candidate =>
    replacements.map(({ words, cost }) => ({
      words: [...candidate.words, ...words],
      cost: candidate.cost + cost,
    })),
  );

  return selectCheapest(combinations, MAX_CANDIDATE_COUNT);
}

/**
 * Returns respellings of `readings` (arrays of words), the most likely first.
 * A reading is compared with whole names, and each of its unknown words with single words.
 */
export async function listRespellings(client, readings) {
  const unknownWords = await findUnknownWords(client, readings);
  const correctableWords = readings
    .map(words => words.filter(word => unknownWords.has(word)))
    .filter(words => words.length <= MAX_UNKNOWN_WORD_COUNT)
    .flat();
  const listReplacements = await loadReplacements(client, [
    ...readings.map(words => words.join(' ')),
    ...correctableWords,
  ]);

  const candidates = readings.flatMap(words => [
    ...words
      .map(word =>
        unknownWords.has(word)
          ? listReplacements(word)
          : [{ words: [word], cost: 0 }],
      )
      .reduce(appendReplacements),
    ...(words.length > 1 ? listReplacements(words.join(' ')) : []),
  ]);
  return selectCheapest(candidates, MAX_CANDIDATE_COUNT).map(
    ({ words }) => words,
  );
}
