import { BONUS_WARNING_DAYS } from '@calendula/domain/bonuses.js';
import { formatDayMonth } from '@calendula/domain/client/formatDate.js';
import { formatInteger } from '@calendula/domain/money.js';
import { countDaysBetween } from '@calendula/domain/moscowTime.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/view/Badge';
import Icon from '../../components/view/Icon';
import RichText from '../../components/view/RichText';
import { spacing } from '../../styles/layout';

export default function ExpiryRow({ expiry: { amount, expiresAt }, today }) {
  const { t } = useTranslation();
  const dayCount = countDaysBetween(today, expiresAt);

  return (
    <View accessible style={styles.row}>
      <Icon name="fire" color="accentText" />
      <RichText
        i18nKey="loyalty.expiring.row"
        count={amount}
        values={{
          amount: formatInteger(amount),
          date: formatDayMonth(expiresAt),
        }}
        style={styles.text}
      />
      <Badge
        tone={dayCount <= BONUS_WARNING_DAYS ? 'error' : 'pending'}
        label={
          dayCount === 0
            ? t('common.date.today')
            : t('loyalty.expiring.days', { count: dayCount })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
