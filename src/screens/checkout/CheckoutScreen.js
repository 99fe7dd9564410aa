import { isProfileComplete } from '@calendula/domain/schemas/users.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import QueryState from '../../components/view/QueryState';
import Screen from '../../components/view/Screen';
import ScreenHeader from '../../components/view/ScreenHeader';
import useCartQuote from '../../hooks/useCartQuote';
import { selectCart } from '../../redux/slices/cartSlice';
import { selectUser } from '../../redux/slices/sessionSlice';
import CheckoutFooter from './CheckoutFooter';
import CheckoutSummary from './CheckoutSummary';
import useOrderSubmission from './useOrderSubmission';

export default function CheckoutScreen() {
  const { t } = useTranslation();
  const { type } = useSelector(selectCart);
  // The user is null for one render when the session ends.
  const user = useSelector(selectUser) ?? {};
  const {
    query,
    quote: cartQuote,
    isUpdating,
    blockingReason,
  } = useCartQuote();
  const { submitOrder, isPending, unconfirmedQuote } = useOrderSubmission();

  const quote = unconfirmedQuote ?? cartQuote;
  const reason = isProfileComplete(user)
    ? blockingReason
    : t('checkout.contactRequired');
  const footerProps = unconfirmedQuote
    ? {
        label: t('common.retry'),
        reason: t('checkout.unconfirmed.reason'),
        isLoading: isPending,
      }
    : {
        label: t('checkout.confirm'),
        reason,
        disabled: Boolean(reason),
        isLoading: isPending || isUpdating,
      };

  return (
    <Screen
      header={
        <ScreenHeader title={t('checkout.title')} hasCartButton={false} />
      }
      footer={
        <CheckoutFooter
          {...footerProps}
          quote={quote}
          type={type}
          onPress={() => submitOrder(quote)}
        />
      }
    >
      <QueryState query={{ ...query, currentData: quote }}>
        {() => (
          <CheckoutSummary
            quote={quote}
            type={type}
            user={user}
            isUnconfirmed={Boolean(unconfirmedQuote)}
          />
        )}
      </QueryState>
    </Screen>
  );
}
