import {
  calculateCorrectionCost,
  getMaxEditCount,
} from '@calendula/domain/search/spelling.js';
import { isNumber } from '@calendula/domain/search/words.js';
import {
  listMatchingSearches,
  listSimilarPhrases,
} from './correctionQueries.js';

const MAX_RESPELLED_WORD_COUNT = 8;
const MAX_REPLACEMENT_COUNT = 4;
const MAX_CANDIDATE_COUNT = 12;

/** Returns the words that match no product even alone. */
async function findUnknownWords(client, readings) {
  const words = new Set(readings.flat().filter(word => !isNumber(word)));
  const searches = [...words].map(word => ({ words: [word] }));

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

    return selectLowestCostCandidates(replacements, MAX_REPLACEMENT_COUNT);
  };
}

function selectLowestCostCandidates(candidates, count) {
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

  return selectLowestCostCandidates(combinations, MAX_CANDIDATE_COUNT);
}

/**
 * Returns respellings of `readings` (arrays of words), the most likely first.
 * A reading is compared with whole names, and each of its unknown words with single words.
 */
export async function listRespellings(client, readings) {
  const shortReadings = readings.filter(
    words => words.length <= MAX_RESPELLED_WORD_COUNT,
  );
  const unknownWords = await findUnknownWords(client, shortReadings);
  const wholePhrases = readings
    .filter(words => words.length > 1)
    .map(words => words.join(' '));
  const listReplacements = await loadReplacements(client, [
    ...wholePhrases,
    ...unknownWords,
  ]);

  const listWordReplacements = word =>
    unknownWords.has(word)
      ? listReplacements(word)
      : [{ words: [word], cost: 0 }];
  const candidates = [
    ...shortReadings.flatMap(words =>
      words.map(listWordReplacements).reduce(appendReplacements),
    ),
    ...wholePhrases.flatMap(listReplacements),
  ];

  return selectLowestCostCandidates(candidates, MAX_CANDIDATE_COUNT).map(
    ({ words }) => words,
  );
}
