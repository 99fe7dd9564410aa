import { COLLOQUIAL_WORDS } from '@calendula/domain/search/colloquialNames.js';
import { createPhoneticKey } from '@calendula/domain/search/phoneticKeys.js';
import { isNumber, splitWords } from '@calendula/domain/search/words.js';
import { listSourceTexts, replaceVocabulary } from './vocabularyQueries.js';

const MIN_WORD_LENGTH = 3;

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

  await replaceVocabulary(client, entries);
}
