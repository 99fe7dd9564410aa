import { buildCursorCondition, buildSegmentScan } from './segmentSql.js';

// A stock rank adds 0 to 20, so stock outweighs only the differences between 100, 101 and 102.
const MATCH_RANKS = {
  exactName: 0,
  namePrefix: 100,
  wholeWordsInName: 101,
  allInName: 102,
  someInName: 200,
  someInIngredient: 300,
  details: 400,
};

// The match ranks that `textQueries` defines by a tsquery of the same name.
const TSQUERY_RANK_NAMES = [
  'wholeWordsInName',
  'allInName',
  'someInName',
  'someInIngredient',
];

// Fewer matches are faster to rank and sort than to read from the name index.
const MIN_NAME_INDEX_MATCH_COUNT = 100;

const IS_EXACT_NAME_SEGMENT = `segment.match_rank = ${MATCH_RANKS.exactName}`;
const IS_NAME_INDEX_SEGMENT = `(
  segment.match_rank <= ${MATCH_RANKS.namePrefix}
  AND (SELECT match_count FROM total) >= ${MIN_NAME_INDEX_MATCH_COUNT}
)`;

/** Returns the placeholders of the exact name key, and of the range of keys that have the query's prefix. */
function addNameKeyParameters({ parameters, textQueries }) {
  return {
    exactKey: parameters.addValue(textQueries.exactKey, 'text'),
    minPrefixKey: parameters.addValue(textQueries.prefixKey, 'text'),
    maxPrefixKey: parameters.addValue(`${textQueries.prefixKey}\uFFFF`, 'text'),
  };
}

/** Selects every match with its match rank, through the GIN index. */
function buildRankedMatches(
  { parameters, textQueries, scanCondition },
  { exactKey, minPrefixKey, maxPrefixKey },
) {
  const tsqueryBranches = TSQUERY_RANK_NAMES.map(
    rankName =>
      `WHEN search_vector @@ ${parameters.addValue(textQueries[rankName], 'tsquery')} THEN ${MATCH_RANKS[rankName]}`,
  );

  return `
    SELECT id,
      CASE
        WHEN name_key = ${exactKey} THEN ${MATCH_RANKS.exactName}
        WHEN name_key BETWEEN ${minPrefixKey} AND ${maxPrefixKey} THEN ${MATCH_RANKS.namePrefix}
        ${tsqueryBranches.join(' ')}
        ELSE ${MATCH_RANKS.details}
      END AS match_rank,
      name_key
    FROM products
    WHERE ${scanCondition}`;
}

/** Selects by name alone, so the filters and the other words remain to be tested. */
function buildNameIndexCandidates(
  cursorCondition,
  { exactKey, minPrefixKey, maxPrefixKey },
) {
  // IS TRUE keeps the cursor out of the index scan, which must start at the name key.
  return `
    SELECT id, name_key
    FROM products
    WHERE ${IS_NAME_INDEX_SEGMENT} AND active
      AND name_key >= CASE WHEN ${IS_EXACT_NAME_SEGMENT} THEN ${exactKey} ELSE ${minPrefixKey} END
      AND name_key <= CASE WHEN ${IS_EXACT_NAME_SEGMENT} THEN ${exactKey} ELSE ${maxPrefixKey} END
      AND (${IS_EXACT_NAME_SEGMENT} OR name_key <> ${exactKey})
      AND (${cursorCondition}) IS TRUE
    ORDER BY name_key, id`;
}

function buildRankedCandidates(cursorCondition) {
  // Unlike AND, CASE guarantees that a name index segment does not evaluate `matches`.
  return `
    SELECT id, name_key
    FROM matches
    WHERE CASE WHEN NOT ${IS_NAME_INDEX_SEGMENT} THEN segment.match_rank IN (SELECT match_rank FROM matches) END
      AND match_rank = segment.match_rank
      AND ${cursorCondition}
    ORDER BY name_key, id`;
}

/**
 * Each segment reads one branch of the UNION ALL. With many matches, the name index usually fills
 * the page, and PostgreSQL never evaluates `matches`.
 */
function buildSearchPage(pageContext) {
  const nameKeys = addNameKeyParameters(pageContext);
  const cursorCondition = buildCursorCondition(pageContext);

  const segmentScan = buildSegmentScan(pageContext, {
    matchRanks: Object.values(MATCH_RANKS),
    candidateQuery: `
      (${buildNameIndexCandidates(cursorCondition, nameKeys)})
      UNION ALL
      (${buildRankedCandidates(cursorCondition)})`,
    finalCondition: `
      NOT ${IS_NAME_INDEX_SEGMENT}
      OR (SELECT true FROM products WHERE id = candidate.id AND ${pageContext.rowCondition})`,
  });

  return `
    WITH matches AS MATERIALIZED (${buildRankedMatches(pageContext, nameKeys)})
    ${segmentScan}`;
}

/** Without search text, all products share one match rank, and stock alone orders the segments. */
function buildBrowsingPage(pageContext) {
  return buildSegmentScan(pageContext, {
    matchRanks: [0],
    candidateQuery: `
      SELECT id, sort_name
      FROM products
      WHERE ${pageContext.scanCondition} AND ${buildCursorCondition(pageContext)}
      ORDER BY sort_name, id`,
  });
}

export function buildRelevancePage(pageContext) {
  return pageContext.textQueries
    ? buildSearchPage(pageContext)
    : buildBrowsingPage(pageContext);
}
