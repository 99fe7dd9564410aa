import { calculateSubtotal } from '@calendula/domain/orderTotals.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import EmptyState from '../../components/view/EmptyState';
import Screen from '../../components/view/Screen';
import useCartQuote from '../../hooks/useCartQuote';
import useRequireSignIn from '../../hooks/useRequireSignIn';
import { selectCart } from '../../redux/slices/cartSlice';
import CartContent from './CartContent';
import CartFooter from './CartFooter';
import CartHeader from './CartHeader';
import { mergeQuoteLines } from './mergeQuoteLines';
import useDeliveryDefaults from './useDeliveryDefaults';

/** The route's `notice`, `{title, message}`, explains a change that the customer did not make. */
export default function CartScreen({ navigation, route }) {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const { type, lines: cartLines } = useSelector(selectCart);
  const { query, quote, isUpdating, blockingReason } = useCartQuote();
  useDeliveryDefaults(query.currentData);

  const lines = mergeQuoteLines(cartLines, quote);
  const isEmpty = lines.length === 0;

  function openCheckout() {
    navigation.setParams({ notice: undefined });
    navigation.navigate('Checkout');
  }

  return (
    <Screen
      header={<CartHeader type={type} isEmpty={isEmpty} />}
      footer={
        !isEmpty && (
          <CartFooter
            quote={quote}
            estimatedTotalKopecks={calculateSubtotal(lines)}
            isUpdating={isUpdating}
            blockingReason={blockingReason}
            onCheckout={() => requireSignIn(openCheckout)}
          />
        )
      }
    >
      {isEmpty ? (
        <EmptyState
          icon="cart-outline"
          title={t('cart.empty.title')}
          message={t('cart.empty.message')}
          action={{
            label: t('cart.empty.action'),
            onPress: () => navigation.popTo('Tabs', { screen: 'CatalogTab' }),
          }}
        />
      ) : (
        <CartContent
          type={type}
          lines={lines}
          query={query}
          quote={quote}
          notice={route.params?.notice}
        />
      )}
    </Screen>
  );
}
