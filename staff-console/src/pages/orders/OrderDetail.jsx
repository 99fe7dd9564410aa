import { isOrderActive } from '@calendula/domain/orderStatus.js';
import { mdiPrinterOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useGetOrderQuery } from '../../api/ordersApi';
import Button from '../../components/Button';
import DetailHeader from '../../components/layout/DetailHeader';
import QueryFallback from '../../components/QueryFallback';
import useNow from '../../hooks/useNow';
import CancellationNotice from './CancellationNotice';
import OrderFacts from './OrderFacts';
import OrderFooter from './OrderFooter';
import OrderHistory from './OrderHistory';
import OrderTotals from './OrderTotals';
import OverdueBadge from './OverdueBadge';
import PickList from './PickList';
import PrescriptionNotice from './PrescriptionNotice';
import StatusBadge from './StatusBadge';

export default function OrderDetail({ orderId }) {
  const { t } = useTranslation();
  const now = useNow();
  const query = useGetOrderQuery(orderId);
  const order = query.currentData;

  if (!order) {
    return <QueryFallback query={query} />;
  }

  return (
    <>
      <DetailHeader listPath="/orders">
        <div className="row grow">
          <h2>{t('orders.number', { number: order.number })}</h2>
          <span className="badges">
            <StatusBadge status={order.status} />
            <OverdueBadge order={order} now={now} />
          </span>
        </div>
        <Button icon={mdiPrinterOutline} onClick={() => window.print()}>
          {t('orders.print')}
        </Button>
      </DetailHeader>
      <div className="pane__body">
        <CancellationNotice order={order} />
        {isOrderActive(order) && <PrescriptionNotice order={order} />}
        <OrderFacts order={order} now={now} />
        <PickList order={order} />
        <div className="order-summary">
          <OrderHistory order={order} now={now} />
          <OrderTotals order={order} />
        </div>
      </div>
      <OrderFooter order={order} />
    </>
  );
}
