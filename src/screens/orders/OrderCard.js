import {
  describeOrderStatus,
  formatOrderDestination,
} from '@calendula/domain/client/describeOrder.js';
import { formatRelativeDateTime } from '@calendula/domain/client/formatDate.js';
import { formatKopecks } from '@calendula/domain/money.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CompactPickupCode from '../../components/order/CompactPickupCode';
import ProductImage from '../../components/product/ProductImage';
import AppText from '../../components/view/AppText';
import Badge from '../../components/view/Badge';
import Card from '../../components/view/Card';
import { spacing } from '../../styles/layout';

const MAX_IMAGE_COUNT = 3;

export default function OrderCard({ order, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { label, tone } = describeOrderStatus(order.status);
  const hiddenLineCount = order.lines.length - MAX_IMAGE_COUNT;

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    >
      <View style={styles.row}>
        <AppText variant="subtitle" style={styles.stretched}>
          {t('orders.number', { number: order.number })}
        </AppText>
        <Badge label={label} tone={tone} />
      </View>
      <View style={styles.row}>
        <View style={styles.details}>
          <AppText color="textSecondary">{`${formatRelativeDateTime(order.createdAt, now)} · ${t(`cart.types.${order.type}`)}`}</AppText>
          <AppText numberOfLines={2}>{formatOrderDestination(order)}</AppText>
        </View>
        {order.status === 'ready' && (
          <CompactPickupCode code={order.pickupCode} />
        )}
      </View>
      <View style={styles.row}>
        {order.lines.slice(0, MAX_IMAGE_COUNT).map(line => (
          <ProductImage key={line.productId} product={line} size={44} />
        ))}
        {hiddenLineCount > 0 && (
          <AppText
            weight="bold"
            color="textSecondary"
          >{`+${hiddenLineCount}`}</AppText>
        )}
        <AppText variant="heading" align="right" style={styles.stretched}>
          {formatKopecks(order.totalKopecks)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  stretched: { flexGrow: 1 },
  details: { flex: 1 },
});
