import { useState } from 'react';
import { Keyboard } from 'react-native';

/** `page` is `filters`, `category`, `sort` or `pharmacy`. It outlasts `isVisible` for the closing animation. */
export default function useSearchSheet({ filters, isInitiallyVisible }) {
  const [page, setPage] = useState('filters');
  const [isVisible, setIsVisible] = useState(isInitiallyVisible);

  function openPage(nextPage) {
    Keyboard.dismiss();
    setPage(nextPage);
    setIsVisible(true);
  }

  function toggleStockFilter() {
    if (filters.stockPharmacyId) {
      filters.changeValues({ inStock: !filters.values.inStock });
    } else {
      openPage('pharmacy');
    }
  }

  return {
    page,
    isVisible,
    openPage,
    toggleStockFilter,
    closeSheet: () => setIsVisible(false),
  };
}
