import { createAnalogueKey } from '@calendula/domain/analogues.js';
import { formatPackSize } from '@calendula/domain/productLabels.js';
import {
  groupTerms,
  isStopWord,
  listIndexTerms,
  listNameTerms,
} from '@calendula/domain/search/terms.js';
import {
  createTextKey,
  MAX_KEY_LENGTH,
  splitWords,
} from '@calendula/domain/search/words.js';
import { calculateSha256 } from '../../platform/secrets.js';

/** Increment it when the derived columns change: the next import then rewrites every row. */
export const INDEX_VERSION = 2;

/** A lexeme starts with its field's tag. Unlike a tsvector weight, a tag is stored in the GIN index. */
export const FIELD_TAGS = {
  name: 'N',
  ingredient: 'I',
  details: 'D',
  barcode: 'B',
};

function memoizeFunction(compute) {
  const results = new Map();

  return function getResult(key, input = key) {
    if (!results.has(key)) {
      results.set(key, compute(input));
    }
    return results.get(key);
  };
}

// Terms hold only letters, digits, `.` and `%`, so they need no escaping.
// PostgreSQL parses a quoted lexeme faster than a bare one.
function formatLexemes(tag, terms) {
  return terms.map(term => `'${tag}${term}'`).join(' ');
}

function indexDetails(text) {
  const words = splitWords(text ?? '').filter(word => !isStopWord(word));

  return formatLexemes(FIELD_TAGS.details, listIndexTerms(words));
}

function indexIngredient(text) {
  return formatLexemes(
    FIELD_TAGS.ingredient,
    listNameTerms(splitWords(text ?? '')),
  );
}

function indexName(name) {
  const words = splitWords(name);

  return {
    sortName: words.join(' ').slice(0, MAX_KEY_LENGTH),
    nameKey: createTextKey(words),
    lexemes: formatLexemes(FIELD_TAGS.name, listNameTerms(words)),
  };
}

function indexPackSize(packSize) {
  const [container] = /ампул\S*|шприц\S*|саше|пакетик/i.exec(packSize) ?? [];
  const words = splitWords([container, formatPackSize(packSize)].join(' '));

  // Only with its unit, or `амлодипин 10` would find 5 mg tablets in packs of 10.
  return formatLexemes(
    FIELD_TAGS.details,
    groupTerms(words)
      .map(term => term.text)
      .filter(text => !/^[\d.]+$/.test(text)),
  );
}

function hashAnalogueKey(product) {
  const key = createAnalogueKey(product);

  return key && calculateSha256(key).toString('hex', 0, 16);
}

/**
 * Returns a function that computes a product's derived columns.
 * It caches by field value, since a catalog repeats each value many times.
 */
export function createProductIndexer(categoryPathsById) {
  const getNameIndex = memoizeFunction(indexName);
  const getIngredientLexemes = memoizeFunction(indexIngredient);
  const getDetailLexemes = memoizeFunction(indexDetails);
  const getCategoryLexemes = memoizeFunction(id =>
    getDetailLexemes(categoryPathsById.get(id)?.join(' ')),
  );
  const getPackLexemes = memoizeFunction(indexPackSize);
  const getAnalogueKey = memoizeFunction(hashAnalogueKey);

  return function indexProduct(product) {
    const { name, activeIngredient, form, dosage } = product;
    const { sortName, nameKey, lexemes } = getNameIndex(name);

    return {
      sortName,
      nameKey,
      analogueKey: getAnalogueKey(
        `${name}\0${activeIngredient}\0${form}\0${dosage}`,
        product,
      ),
      searchVector: [
        lexemes,
        getIngredientLexemes(activeIngredient),
        getDetailLexemes(form),
        getDetailLexemes(dosage),
        getDetailLexemes(product.manufacturer),
        getCategoryLexemes(product.categoryId),
        getPackLexemes(product.packSize),
        formatLexemes(FIELD_TAGS.barcode, product.barcodes),
      ].join(' '),
    };
  };
}
