import { IS_IN_STOCK_ANYWHERE, IS_IN_STOCK_AT_PHARMACY } from './productSql.js';

// A product's rank is the sum of its match rank and its stock rank. The lowest comes first.
const MATCH_RANKS = {
  exactName: 0,
  namePrefix: 100,
  wholeWordsInName: 101,
  allInName: 102,
  someInName: 200,
  someInIngredient: 300,
  details: 400,
};
const STOCK_RANKS = { atPharmacy: 0, elsewhere: 10, nowhere: 20 };

const RANKED_QUERY_NAMES = [
  'wholeWordsInName',
  'allInName',
  'someInName',
  'someInIngredient',
];
// Fewer matches are quicker to rank and sort than to pick out of the name index.
const MIN_NAME_INDEX_MATCH_COUNT = 100;

function buildSegmentValues(matchRanks, { pharmacyId }) {
  const rows = Object.values(STOCK_RANKS)
    .filter(stockRank => pharmacyId || stockRank !== STOCK_RANKS.atPharmacy)
    .flatMap(stockRank =>
      matchRanks.map(matchRank => [
        matchRank + stockRank,
        matchRank,
        stockRank,
      ]),
    )
    .sort(([firstRank], [secondRank]) => firstRank - secondRank);

  return `VALUES ${rows.map(row => `(${row})`)}`;
}

function buildCursorCondition({ after, nameColumn }) {
  return `(${nameColumn}, id) > (
    CASE WHEN segment.rank = ${after.sortValue} THEN ${after.name} ELSE '' END,
    CASE WHEN segment.rank = ${after.sortValue} THEN ${after.id} ELSE 0 END
  )`;
}

/**
 * Reads one segment (the products of one rank) after another until the page is full, so stock
 * is looked up for few of the matches. `candidates` lists a match rank's products in name order.
 * LATERAL keeps the order of the segments, and OFFSET 0 keeps each condition at its own level.
 */
function buildSegmentScan(
  { pricing, after, rowLimit },
  { matchRanks, candidates, finalCondition = 'true' },
) {
  return `
    SELECT segment.rank AS sort_value, found.id, found.name
    FROM (${buildSegmentValues(matchRanks, pricing)}) AS segment (rank, match_rank, stock_rank),
    LATERAL (
      SELECT id, name
      FROM (
        SELECT id, name
        FROM (${candidates} OFFSET 0) AS products (id, name)
        WHERE segment.stock_rank = CASE
          WHEN ${IS_IN_STOCK_AT_PHARMACY} THEN ${STOCK_RANKS.atPharmacy}
          WHEN segment.stock_rank = ${STOCK_RANKS.atPharmacy} THEN NULL
          WHEN ${IS_IN_STOCK_ANYWHERE} THEN ${STOCK_RANKS.elsewhere}
          ELSE ${STOCK_RANKS.nowhere}
        END
        OFFSET 0
      ) AS candidate
      WHERE ${finalCondition}
      LIMIT ${rowLimit}
    ) AS found
    WHERE segment.rank >= (SELECT ${after.sortValue})
    LIMIT least(${rowLimit}, (SELECT match_count FROM total))`;
}

function buildBrowsingPage(statement) {
  return buildSegmentScan(statement, {
    matchRanks: [0],
    candidates: `
      SELECT id, sort_name
      FROM products
      WHERE ${statement.scanCondition} AND ${buildCursorCondition(statement)}
      ORDER BY sort_name, id`,
  });
}

/** With many matches, the name index usually fills the page, and `matches` is never computed. */
function buildSearchPage(statement) {
  const { parameters, textQueries, scanCondition, rowCondition } = statement;
  const exactKey = parameters.add(textQueries.exactKey, 'text');
  const prefixKey = parameters.add(textQueries.prefixKey, 'text');
  const lastPrefixKey = parameters.add(
    `${textQueries.prefixKey}\uFFFF`,
    'text',
  );

  const queryBranches = RANKED_QUERY_NAMES.map(
    name =>
      `WHEN search_vector @@ ${parameters.add(textQueries[name], 'tsquery')} THEN ${MATCH_RANKS[name]}`,
  );
  // The name index yields candidates by name alone, so `finalCondition` tests the rest.
  const isExact = `segment.match_rank = ${MATCH_RANKS.exactName}`;
  const isNameIndexUsed = `(
    segment.match_rank <= ${MATCH_RANKS.namePrefix}
    AND (SELECT match_count FROM total) >= ${MIN_NAME_INDEX_MATCH_COUNT}
  )`;

  const segmentScan = buildSegmentScan(statement, {
    matchRanks: Object.values(MATCH_RANKS),
    candidates: `(
      SELECT id, name_key
      FROM products
      WHERE ${isNameIndexUsed} AND active
        AND name_key >= CASE WHEN ${isExact} THEN ${exactKey} ELSE ${prefixKey} END
        AND name_key <= CASE WHEN ${isExact} THEN ${exactKey} ELSE ${lastPrefixKey} END
        AND (${isExact} OR name_key <> ${exactKey})
        AND (${buildCursorCondition(statement)}) IS TRUE
      ORDER BY name_key, id
    ) UNION ALL (
      SELECT id, name_key
      FROM matches
      WHERE CASE WHEN NOT ${isNameIndexUsed} THEN segment.match_rank IN (SELECT match_rank FROM matches) END
        AND match_rank = segment.match_rank
        AND ${buildCursorCondition(statement)}
      ORDER BY name_key, id
    )`,
    finalCondition: `NOT ${isNameIndexUsed} OR (SELECT true FROM products WHERE id = candidate.id AND ${rowCondition})`,
  });

  return `
    WITH matches AS MATERIALIZED (
      SELECT id,
        CASE
          WHEN name_key = ${exactKey} THEN ${MATCH_RANKS.exactName}
          WHEN name_key BETWEEN ${prefixKey} AND ${lastPrefixKey} THEN ${MATCH_RANKS.namePrefix}
          ${queryBranches.join(' ')}
          ELSE ${MATCH_RANKS.details}
        END AS match_rank,
        name_key
      FROM products
      WHERE ${scanCondition}
    )
    ${segmentScan}`;
}

export function buildRelevancePage(statement) {
  return statement.textQueries
    ? buildSearchPage(statement)
    : buildBrowsingPage(statement);
}
