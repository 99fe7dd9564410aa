import { formatInteger } from '@calendula/domain/money.js';
import { isOrderActive } from '@calendula/domain/orderStatus.js';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/view/Notice';
import ScreenScrollView from '../../components/view/ScreenScrollView';
import useNow from '../../hooks/useNow';
import usePharmacy from '../../hooks/usePharmacy';
import CancelOrderButton from './CancelOrderButton';
import OrderDestinationCard from './OrderDestinationCard';
import OrderLinesCard from './OrderLinesCard';
import OrderPlacedBanner from './OrderPlacedBanner';
import OrderStatusCard from './OrderStatusCard';
import OrderTimeline from './OrderTimeline';

export default function OrderDetails({ order, isJustPlaced, onRefresh }) {
  const { t } = useTranslation();
  const now = useNow();
  const { pharmacy } = usePharmacy(order.pharmacyId);
  const isRefunded =
    order.bonusSpent > 0 &&
    !isOrderActive(order) &&
    order.status !== 'completed';

  return (
    <ScreenScrollView onRefresh={onRefresh}>
      {isJustPlaced && order.status === 'placed' && <OrderPlacedBanner />}
      <OrderStatusCard order={order} pharmacy={pharmacy} />
      {isRefunded && (
        <Notice
          tone="success"
          title={t('orders.refunded', {
            count: order.bonusSpent,
            amount: formatInteger(order.bonusSpent),
          })}
        />
      )}
      <OrderDestinationCard order={order} pharmacy={pharmacy} now={now} />
      <OrderTimeline order={order} now={now} />
      <OrderLinesCard order={order} />
      <CancelOrderButton order={order} />
    </ScreenScrollView>
  );
}
