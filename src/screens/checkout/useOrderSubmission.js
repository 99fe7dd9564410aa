import { isRetryableError } from '@calendula/domain/client/apiErrors.js';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import useWrite from '../../hooks/useWrite';
import { placeOrder } from '../../redux/thunks/orderThunks';
import { describeQuoteChanges } from './describeQuoteChanges';

/**
 * `unconfirmedQuote` is the quote of a request whose outcome is unknown. That order may exist and
 * hold the stock and the coupon, so the retry sends this quote again, whatever a new one says.
 */
export default function useOrderSubmission() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const submittedQuoteRef = useRef(null);
  const [unconfirmedQuote, setUnconfirmedQuote] = useState(null);

  function sendOrder(quote) {
    submittedQuoteRef.current = quote;

    return dispatch(placeOrder({ expectedTotalKopecks: quote.totalKopecks }));
  }

  function openOrder(order) {
    navigation.popTo('Tabs', { screen: 'HomeTab' });
    navigation.navigate('OrderDetail', {
      orderId: order.id,
      isJustPlaced: true,
    });
  }

  function handleError(error) {
    const isOutcomeUnknown = isRetryableError(error);
    setUnconfirmedQuote(isOutcomeUnknown ? submittedQuoteRef.current : null);
    if (error.code !== 'CART_CHANGED') {
      return isOutcomeUnknown;
    }

    const message = describeQuoteChanges(
      submittedQuoteRef.current,
      error.details,
    ).join('\n');
    navigation.popTo('Cart', {
      notice: { title: t('checkout.changes.title'), message },
    });
    return true;
  }

  const [submitOrder, { isPending }] = useWrite(sendOrder, {
    onSuccess: openOrder,
    onError: handleError,
  });

  return { submitOrder, isPending, unconfirmedQuote };
}
