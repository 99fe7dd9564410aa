import { useState } from 'react';
import useSheet from '../../hooks/useSheet';

/** `page` is `filters`, `category`, `sort` or `pharmacy`. */
export default function useSearchSheet({ filters, isInitiallyVisible }) {
  const [page, setPage] = useState('filters');
  const { openSheet, ...sheet } = useSheet(isInitiallyVisible);

  function openPage(nextPage) {
    setPage(nextPage);
    openSheet();
  }

  function toggleStockFilter() {
    if (filters.stockPharmacyId) {
      filters.changeValues({ inStock: !filters.values.inStock });
    } else {
      openPage('pharmacy');
    }
  }

  return { ...sheet, page, openPage, toggleStockFilter };
}
