import { formatTime } from '@calendula/domain/client/formatDate.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/view/AppText';
import Icon from '../../components/view/Icon';
import { spacing } from '../../styles/layout';

const ICON_SIZE = 16;
const DELIVERY_ICONS = {
  queued: { name: 'clock-outline', color: 'textSecondary' },
  sent: { name: 'check', color: 'success' },
  failed: { name: 'alert-circle', color: 'error' },
};

export default function MessageStatus({
  message: { sender, delivery, sentAt },
}) {
  const { t } = useTranslation();
  const isOutgoing = sender === 'user';
  const time = formatTime(sentAt);
  const deliveryText = t(`chat.delivery.${delivery}`);
  const label = [t(`chat.sender.${sender}`), time, isOutgoing && deliveryText]
    .filter(Boolean)
    .join(', ');

  return (
    <View accessible role="group" aria-label={label} style={styles.status}>
      <AppText variant="caption" color="textSecondary">
        {delivery === 'sent' ? time : deliveryText}
      </AppText>
      {isOutgoing && <Icon size={ICON_SIZE} {...DELIVERY_ICONS[delivery]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: spacing.xs,
  },
});
