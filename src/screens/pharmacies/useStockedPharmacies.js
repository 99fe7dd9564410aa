import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import {
  useGetProductQuery,
  useGetProductStockQuery,
} from '../../api/productsApi';
import usePharmacies from '../../hooks/usePharmacies';
import { selectFavoritePharmacyId } from '../../redux/slices/sessionSlice';

const NO_STOCK = { qty: 0, updatedAt: null };

function attachStock(pharmacies, stockRows) {
  const rowsByPharmacyId = new Map(stockRows.map(row => [row.pharmacyId, row]));

  return pharmacies.map(pharmacy => ({
    ...pharmacy,
    stock: rowsByPharmacyId.get(pharmacy.id) ?? NO_STOCK,
  }));
}

/**
 * Like usePharmacies; with a `productId`, each pharmacy also has that product's `stock`.
 * `query` is the first request that has no data yet, if there is one.
 */
export default function useStockedPharmacies(productId) {
  const { query, pharmacies } = usePharmacies();
  // Shares the product screen's stored response. Fixed at mount, so that a new favorite reloads nothing.
  const [pharmacyId] = useState(useSelector(selectFavoritePharmacyId));
  const productQuery = useGetProductQuery(
    productId ? { productId, pharmacyId } : skipToken,
  );
  const stockQuery = useGetProductStockQuery(productId ?? skipToken);
  const queries = productId ? [query, productQuery, stockQuery] : [query];
  const stockRows = stockQuery.currentData;

  const stockedPharmacies = useMemo(
    () => (stockRows ? attachStock(pharmacies, stockRows) : pharmacies),
    [pharmacies, stockRows],
  );

  return {
    query: queries.find(({ currentData }) => !currentData) ?? query,
    pharmacies: stockedPharmacies,
    product: productQuery.currentData,
    refetchAll: () => Promise.all(queries.map(({ refetch }) => refetch())),
  };
}
