import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useGetQuoteQuery } from '../api/cartApi';
import { selectCartRequest } from '../redux/slices/cartSlice';
import { selectIsOffline } from '../redux/slices/networkSlice';

/**
 * While `isUpdating`, `quote` is that of the previous cart, so the figures do not flicker.
 * `blockingReason` says why the cart cannot be ordered, and is null when it can.
 */
export default function useCartQuote() {
  const { t } = useTranslation();
  const request = useSelector(selectCartRequest);
  const isOffline = useSelector(selectIsOffline);
  const query = useGetQuoteQuery(request, { skip: request.lines.length === 0 });

  function getBlockingReason() {
    if (isOffline) {
      return t('cart.reasons.offline');
    }
    if (query.isError) {
      return query.error.message;
    }

    const errors = query.data?.errors ?? [];
    const lineErrors = errors.filter(error => error.productId);
    if (
      lineErrors.length > 0 &&
      lineErrors.every(error => error.code === 'INSUFFICIENT_STOCK')
    ) {
      return t('cart.reasons.insufficientStock', { count: lineErrors.length });
    }
    return (
      errors.find(error => error.code !== 'INSUFFICIENT_STOCK')?.message ?? null
    );
  }

  return {
    query,
    quote: query.isError || isOffline ? query.currentData : query.data,
    isUpdating: query.currentData === undefined && !query.isError,
    blockingReason: getBlockingReason(),
  };
}
