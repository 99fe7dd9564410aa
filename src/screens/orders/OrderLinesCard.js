import { isOrderActive } from '@calendula/domain/orderStatus.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import OrderLineRow from '../../components/order/OrderLineRow';
import OrderTotal from '../../components/order/OrderTotal';
import PriceBreakdown from '../../components/order/PriceBreakdown';
import AppPressable from '../../components/view/AppPressable';
import Card from '../../components/view/Card';
import Divider from '../../components/view/Divider';
import SectionHeader from '../../components/view/SectionHeader';
import { spacing } from '../../styles/layout';

export default function OrderLinesCard({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card>
      <SectionHeader title={t('orders.lines')} />
      {order.lines.map(line => (
        <AppPressable
          key={line.productId}
          onPress={() =>
            navigation.navigate('Product', { productId: line.productId })
          }
        >
          <OrderLineRow line={line} />
        </AppPressable>
      ))}
      <Divider style={styles.divider} />
      <PriceBreakdown
        totals={order}
        couponCode={order.couponCode}
        type={order.type}
      />
      <OrderTotal
        totals={order}
        label={t(
          isOrderActive(order)
            ? `orders.amountDue.${order.type}`
            : 'orders.total',
        )}
        isAccrued={order.status === 'completed'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { marginVertical: spacing.sm },
});
