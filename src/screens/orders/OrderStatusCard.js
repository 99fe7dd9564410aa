import {
  describeOrderStatus,
  getPickupDeadline,
} from '@calendula/domain/client/describeOrder.js';
import { formatDeadline } from '@calendula/domain/client/formatDate.js';
import { isOrderActive } from '@calendula/domain/orderStatus.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/view/Card';
import Icon from '../../components/view/Icon';
import ListRow from '../../components/view/ListRow';
import RichText from '../../components/view/RichText';
import { sizes, spacing } from '../../styles/layout';
import PickupCode from './PickupCode';

export default function OrderStatusCard({ order, pharmacy }) {
  const { t } = useTranslation();
  const { icon, tone, label } = describeOrderStatus(order.status);

  function describeNextStep() {
    if (order.cancellationReason) {
      return t('orders.cancellationReason', {
        reason: order.cancellationReason,
      });
    }
    if (order.status === 'ready' && order.lines.some(line => line.rx)) {
      return t('orders.showPrescription');
    }
    return t(`orders.nextSteps.${order.status}`);
  }

  return (
    <Card style={styles.card}>
      <ListRow
        aria-live="polite"
        icon={icon}
        tone={tone}
        title={label}
        subtitle={describeNextStep()}
        style={styles.status}
      />
      {Boolean(order.pickupCode) && isOrderActive(order) && (
        <PickupCode code={order.pickupCode} />
      )}
      {order.status === 'ready' && (
        <View style={styles.deadline}>
          <Icon name="timer-sand" size={sizes.iconSmall} color="accentText" />
          <RichText
            i18nKey="orders.heldUntil"
            values={{
              time: formatDeadline(getPickupDeadline(order, pharmacy)),
            }}
            style={styles.deadlineText}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  status: { paddingVertical: 0 },
  deadline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  deadlineText: { flex: 1 },
});
