import { groupTerms, isStopWord } from '@calendula/domain/search/terms.js';
import {
  getStem,
  isDosageFormWord,
  removeFormPrepositions,
} from '@calendula/domain/search/wordForms.js';
import {
  createTextKey,
  foldHomoglyphs,
  isNumber,
} from '@calendula/domain/search/words.js';
import { FIELD_TAGS } from '../products/searchIndex.js';

const MAX_TERM_COUNT = 12;
const MIN_SIGNIFICANT_LENGTH = 3;
const MIN_DETAILS_QUERY_LENGTH = 4;
const UNFINISHED_UNIT_PATTERN = /\d (м|мк|ш)$/;

const { name: NAME, ingredient: INGREDIENT, details: DETAILS } = FIELD_TAGS;
const ALL_TAGS = [NAME, INGREDIENT, DETAILS];

/** Filters `terms`, unless that would leave none. */
function preferTerms(terms, isPreferred) {
  const preferredTerms = terms.filter(isPreferred);

  return preferredTerms.length > 0 ? preferredTerms : terms;
}

function parseTerms(words) {
  const finishedWords = UNFINISHED_UNIT_PATTERN.test(words.join(' '))
    ? words.slice(0, -1)
    : words;
  const texts = groupTerms(removeFormPrepositions(finishedWords)).map(
    term => term.text,
  );

  const terms = texts.map((text, index) => {
    const isVitaminLetter = text.length === 1 && texts[index - 1] === 'витамин';

    return {
      text,
      pattern: isNumber(text) || isVitaminLetter ? text : `${text}:*`,
      isFormWord: isDosageFormWord(text),
      // The number in `б6` is part of a name.
      isDosage: isNumber(text) && !/^\p{L}$/u.test(texts[index - 1] ?? ''),
    };
  });
  return preferTerms(terms, ({ text }) => !isStopWord(text)).slice(
    0,
    MAX_TERM_COUNT,
  );
}

function listLexemePatterns({ text, pattern, isFormWord }, termCount) {
  // In the details, `та` alone would match every tablet.
  const isShortQuery =
    termCount === 1 && text.length < MIN_DETAILS_QUERY_LENGTH;
  const patterns = [
    NAME + pattern,
    INGREDIENT + pattern,
    DETAILS + (isShortQuery ? text : pattern),
  ];

  if (isFormWord && getStem(text).length >= MIN_DETAILS_QUERY_LENGTH) {
    return patterns.with(-1, `${DETAILS}${getStem(text)}:*`);
  }
  // Prescriptions give grams without a unit: `парацетамол 0,5`.
  if (/^0\.\d+$/.test(text)) {
    return [...patterns, DETAILS + groupTerms([text, 'г'])[0].text];
  }
  return patterns;
}

function listLoosePatterns({ text }, isLastTerm) {
  return isLastTerm
    ? ALL_TAGS.map(tag => `${tag}${text}:*`)
    : [`${DETAILS}${text}шт`];
}

// Without its last letter, `магний` is also the start of `Магния сульфат`.
function createPrefixKey(nameTerms) {
  return createTextKey(nameTerms.map(term => term.text)).replace(/ий$/, 'и');
}

function joinInField(tag, terms, operator) {
  return terms.map(({ pattern }) => tag + pattern).join(operator);
}

/**
 * Returns the tsqueries of a search. With `isLoose`, the last term is a prefix even if it is
 * a number, and any number may be a pack's count.
 *
 * `allTerms` decides what matches. `indexed` is its selective part: reading the GIN entries of
 * a common prefix such as `табл` costs more than testing it on the rows that the rest finds.
 * The others, and the two name keys, rank the matches.
 */
export function buildTextQueries({ words, isLoose = false }) {
  const terms = parseTerms(words);
  const nameTerms = preferTerms(
    terms,
    term => !term.isDosage && !term.isFormWord,
  );
  const significantTerms = preferTerms(
    nameTerms,
    term => term.text.length >= MIN_SIGNIFICANT_LENGTH,
  );

  function matchTerm(term) {
    const loosePatterns = isLoose
      ? listLoosePatterns(term, term === terms.at(-1))
      : [];

    return `(${[...new Set([...listLexemePatterns(term, terms.length), ...loosePatterns])].join('|')})`;
  }

  // `аква детрим` also matches `Аквадетрим`.
  const isJoinable = words.length === 2 && !words.some(isNumber);
  const joinedName = isJoinable
    ? `|${NAME}${foldHomoglyphs(words.join(''))}:*`
    : '';

  return {
    allTerms: terms.map(matchTerm).join('&') + joinedName,
    indexed: significantTerms.map(matchTerm).join('&') + joinedName,
    exactKey: createTextKey(words),
    prefixKey: createPrefixKey(nameTerms),
    wholeWordsInName: terms.map(({ text }) => NAME + text).join('&'),
    allInName: joinInField(NAME, nameTerms, '&') + joinedName,
    someInName: joinInField(NAME, significantTerms, '|'),
    someInIngredient: joinInField(INGREDIENT, significantTerms, '|'),
  };
}

export function buildBarcodeQuery(gtin) {
  return FIELD_TAGS.barcode + gtin;
}
