import { isConnectionError } from '@calendula/domain/client/apiErrors.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import FulfilmentCard from '../../components/order/FulfilmentCard';
import PriceBreakdown from '../../components/order/PriceBreakdown';
import ListCard from '../../components/view/ListCard';
import Notice from '../../components/view/Notice';
import ScreenScrollView from '../../components/view/ScreenScrollView';
import { spacing } from '../../styles/layout';
import BonusRow from './BonusRow';
import CartLine from './CartLine';
import CouponRow from './CouponRow';

export default function CartContent({ type, lines, query, quote, notice }) {
  const { t } = useTranslation();

  // The key returns the view to the top, where a new notice appears.
  return (
    <ScreenScrollView key={notice?.message} onRefresh={query.refetch}>
      {notice && <Notice tone="pending" {...notice} />}
      {query.isError && !isConnectionError(query.error) && (
        <Notice
          tone="error"
          title={t('cart.quoteFailed')}
          action={{ label: t('common.retry'), onPress: query.refetch }}
        />
      )}
      <FulfilmentCard type={type} deliverySlots={quote?.deliverySlots} />
      <ListCard>
        {lines.map(line => (
          <CartLine
            key={line.id}
            line={line}
            type={type}
            pharmacyId={quote?.pharmacyId}
          />
        ))}
      </ListCard>
      <ListCard>
        <CouponRow quote={quote} />
        {quote?.maxBonusSpend > 0 && <BonusRow quote={quote} />}
        {quote && (
          <PriceBreakdown
            totals={quote}
            couponCode={quote.coupon?.code}
            type={type}
            style={styles.breakdown}
          />
        )}
      </ListCard>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  breakdown: { paddingVertical: spacing.sm },
});
