import { isOpenAt } from '@calendula/domain/openingHours.js';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import useNow from '../../hooks/useNow';
import usePharmacies from '../../hooks/usePharmacies';
import { selectFavoritePharmacyId } from '../../redux/slices/sessionSlice';

/**
 * Returns the pharmacies that have the product, as `{pharmacy, stock, isFavorite, isOpen}`: the
 * favorite, then open ones, then the rest, each group nearest first.
 */
export default function useStockOffers(stockQuery) {
  const { query: pharmaciesQuery, pharmacies } = usePharmacies();
  const favoritePharmacyId = useSelector(selectFavoritePharmacyId);
  const now = useNow();
  const stockRows = stockQuery.currentData;

  const offers = useMemo(() => {
    const stockByPharmacyId = new Map(
      stockRows?.map(stock => [stock.pharmacyId, stock]),
    );

    return pharmacies
      .filter(({ id }) => stockByPharmacyId.get(id)?.qty > 0)
      .map(pharmacy => ({
        pharmacy,
        stock: stockByPharmacyId.get(pharmacy.id),
        isFavorite: pharmacy.id === favoritePharmacyId,
        isOpen: isOpenAt(pharmacy, now),
      }))
      .sort(
        (left, right) =>
          right.isFavorite - left.isFavorite || right.isOpen - left.isOpen,
      );
  }, [stockRows, pharmacies, favoritePharmacyId, now]);

  return { query: stockRows ? pharmaciesQuery : stockQuery, offers };
}
