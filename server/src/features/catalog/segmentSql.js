import { IS_IN_STOCK_ANYWHERE, IS_IN_STOCK_AT_PHARMACY } from './productSql.js';

// A product's relevance rank is its match rank plus its stock rank; the lowest comes first.
// Sorting by it would need the stock of every match. Instead, the statement reads one segment
// (the products of one rank, in name order) after another, and stops when the page is full.

const STOCK_RANKS = { atPharmacy: 0, elsewhere: 10, nowhere: 20 };

// In an `atPharmacy` segment, NULL rejects a row without the look-up in other pharmacies.
const STOCK_RANK = `CASE
  WHEN ${IS_IN_STOCK_AT_PHARMACY} THEN ${STOCK_RANKS.atPharmacy}
  WHEN segment.stock_rank = ${STOCK_RANKS.atPharmacy} THEN NULL
  WHEN ${IS_IN_STOCK_ANYWHERE} THEN ${STOCK_RANKS.elsewhere}
  ELSE ${STOCK_RANKS.nowhere}
END`;

/** Lists every segment as `(rank, match_rank, stock_rank)`, in rank order. */
function buildSegmentValues(matchRanks, { pharmacyId }) {
  const stockRanks = Object.values(STOCK_RANKS).filter(
    stockRank => pharmacyId || stockRank !== STOCK_RANKS.atPharmacy,
  );
  const rows = stockRanks
    .flatMap(stockRank =>
      matchRanks.map(matchRank => ({
        rank: matchRank + stockRank,
        matchRank,
        stockRank,
      })),
    )
    .sort((left, right) => left.rank - right.rank)
    .map(
      ({ rank, matchRank, stockRank }) => `(${rank},${matchRank},${stockRank})`,
    );

  return `VALUES ${rows}`;
}

/** In the cursor's segment, keeps the rows after the cursor; in a later one, keeps every row. */
export function buildCursorCondition({ cursorSql, nameColumn }) {
  const isCursorSegment = `segment.rank = ${cursorSql.sortValue}`;

  return `(${nameColumn}, id) > (
    CASE WHEN ${isCursorSegment} THEN ${cursorSql.name} ELSE '' END,
    CASE WHEN ${isCursorSegment} THEN ${cursorSql.id} ELSE 0 END
  )`;
}

/**
 * Selects a page segment by segment. `candidateQuery` lists `(id, name)` of the products that have
 * `segment.match_rank`, in name order. Those with the segment's stock rank are then tested, as
 * `candidate`, against `finalCondition`.
 *
 * LATERAL preserves the order of the segments, and OFFSET 0 keeps each condition at its own level.
 */
export function buildSegmentScan(
  { pricing, cursorSql, rowLimit },
  { matchRanks, candidateQuery, finalCondition = 'true' },
) {
  return `
    SELECT segment.rank AS sort_value, found.id, found.name
    FROM (${buildSegmentValues(matchRanks, pricing)}) AS segment (rank, match_rank, stock_rank),
    LATERAL (
      SELECT id, name
      FROM (
        SELECT id, name
        FROM (${candidateQuery} OFFSET 0) AS products (id, name)
        WHERE segment.stock_rank = ${STOCK_RANK}
        OFFSET 0
      ) AS candidate
      WHERE ${finalCondition}
      LIMIT ${rowLimit}
    ) AS found
    WHERE segment.rank >= (SELECT ${cursorSql.sortValue})
    LIMIT least(${rowLimit}, (SELECT match_count FROM total))`;
}
