import { hasInsufficientStock } from '@calendula/domain/cartLines.js';
import { listCartAvailability } from './queries.js';

/** Lists active pharmacies by how many of `lines` each has in full, most first. */
export async function listCartCoverage(
  client,
  { lines, user, now, isDeliveryHubOnly = false },
) {
  const pharmacies = await listCartAvailability(client, {
    lines,
    user,
    now,
    isDeliveryHubOnly,
  });

  return pharmacies
    .map(({ pharmacyId, quantities, totalKopecks }) => {
      const missingLines = lines
        .map(({ productId, qty }) => ({
          productId,
          qty,
          availableQty: quantities[productId] ?? 0,
        }))
        .filter(hasInsufficientStock);

      return {
        pharmacyId,
        lineCount: lines.length,
        coveredLineCount: lines.length - missingLines.length,
        missingLines,
        totalKopecks,
      };
    })
    .sort((left, right) => right.coveredLineCount - left.coveredLineCount);
}
