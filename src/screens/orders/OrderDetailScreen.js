import { useTranslation } from 'react-i18next';
import { useGetOrderQuery } from '../../api/ordersApi';
import QueryState from '../../components/view/QueryState';
import Screen from '../../components/view/Screen';
import ScreenHeader from '../../components/view/ScreenHeader';
import OrderDetails from './OrderDetails';
import OrderFooter from './OrderFooter';

export default function OrderDetailScreen({ route }) {
  const { orderId, isJustPlaced = false } = route.params;
  const { t } = useTranslation();
  const query = useGetOrderQuery(orderId);
  const order = query.currentData;

  return (
    <Screen
      header={
        <ScreenHeader
          title={
            order
              ? t('orders.number', { number: order.number })
              : t('orders.order')
          }
        />
      }
      footer={order && <OrderFooter order={order} />}
    >
      <QueryState query={query}>
        {() => (
          <OrderDetails
            order={order}
            isJustPlaced={isJustPlaced}
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
    </Screen>
  );
}
