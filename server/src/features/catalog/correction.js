import {
  switchKeyboardLayout,
  transliterateText,
} from '@calendula/domain/search/alphabets.js';
import { replaceColloquialName } from '@calendula/domain/search/colloquialNames.js';
import {
  getStem,
  isDosageFormWord,
  removeFormPrepositions,
} from '@calendula/domain/search/wordForms.js';
import { isNumber, splitWords } from '@calendula/domain/search/words.js';
import { listMatchingSearches } from './correctionQueries.js';
import { listRespellings } from './spellingCorrection.js';

const MAX_JOINED_PAIR_COUNT = 3;

function removeDuplicates(wordLists) {
  const texts = new Set(wordLists.map(words => words.join(' ')));

  return [...texts].filter(Boolean).map(text => text.split(' '));
}

function addCatalogNames(wordLists) {
  return removeDuplicates(
    wordLists.flatMap(words => [words, replaceColloquialName(words)]),
  );
}

/** The words as typed, transliterated, and in the other keyboard layout. */
function listReadings(query) {
  const words = splitWords(query);

  return addCatalogNames([
    words,
    words.map(transliterateText),
    splitWords(switchKeyboardLayout(query)),
  ]);
}

function listJoinedSpellings(words) {
  return words
    .slice(1, MAX_JOINED_PAIR_COUNT + 1)
    .flatMap((word, index) =>
      isNumber(word) || isNumber(words[index])
        ? []
        : [words.toSpliced(index, 2, words[index] + word)],
    );
}

function toSearches(wordLists) {
  return removeDuplicates(wordLists).map(words => ({ words }));
}

function dropFormWords({ words }) {
  const ignoredWords = words.filter(isDosageFormWord);
  const keptWords = removeFormPrepositions(words).filter(
    word => !ignoredWords.includes(word),
  );
  const hasName = keptWords.some(word => /^\p{L}{3}/u.test(word));

  return ignoredWords.length > 0 && hasName
    ? [{ words: keptWords, ignoredWords }]
    : [];
}

async function findMatchingSearch(client, searches) {
  const [search] = await listMatchingSearches(
    client,
    [...searches, ...searches.flatMap(dropFormWords)],
    1,
  );

  return search;
}

/**
 * Returns the nearest search `{words, isLoose, ignoredWords}` that matches a product, if any.
 * The query as typed comes first, so one that only the filters left empty is never corrected.
 */
export async function correctQuery(client, query) {
  const readings = listReadings(query);
  const [words] = readings;

  const rewrittenSearch = await findMatchingSearch(client, [
    { words },
    { words, isLoose: true },
    ...toSearches([...listJoinedSpellings(words), ...readings]),
  ]);
  if (rewrittenSearch) {
    return rewrittenSearch;
  }

  // A Russian query read in the Latin layout is noise, which respelling would turn into some name.
  const respellings = await listRespellings(
    client,
    /[a-z]/i.test(query) ? readings : addCatalogNames([words]),
  );
  return findMatchingSearch(
    client,
    toSearches([...addCatalogNames(respellings), words.map(getStem)]),
  );
}
