import {
  BONUS_ACCRUAL_PERCENT,
  MAX_BONUS_SPEND_PERCENT,
} from '@calendula/domain/bonuses.js';
import { DELIVERY_MIN_SUBTOTAL_KOPECKS } from '@calendula/domain/delivery.js';
import { formatKopecks } from '@calendula/domain/money.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ListRow from '../../components/view/ListRow';
import { spacing } from '../../styles/layout';

export default function BenefitList() {
  const { t } = useTranslation();

  return (
    <View style={styles.list}>
      <ListRow
        icon="storefront-outline"
        title={t('onboarding.fulfilmentTitle')}
        subtitle={t('onboarding.fulfilmentText', {
          amount: formatKopecks(DELIVERY_MIN_SUBTOTAL_KOPECKS),
        })}
        style={styles.row}
      />
      <ListRow
        icon="gift-outline"
        title={t('onboarding.bonusesTitle', { percent: BONUS_ACCRUAL_PERCENT })}
        subtitle={t('onboarding.bonusesText', {
          percent: MAX_BONUS_SPEND_PERCENT,
        })}
        style={styles.row}
      />
      <ListRow
        icon="bell-ring-outline"
        title={t('onboarding.remindersTitle')}
        subtitle={t('onboarding.remindersText')}
        style={styles.row}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.xl },
  row: { paddingVertical: 6 },
});
