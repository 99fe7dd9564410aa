import {
  BONUS_ACCRUAL_PERCENT,
  MAX_BONUS_SPEND_PERCENT,
} from '@calendula/domain/bonuses.js';
import { DELIVERY_MIN_SUBTOTAL_KOPECKS } from '@calendula/domain/delivery.js';
import { formatKopecks } from '@calendula/domain/money.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/view/AppText';
import IconTile from '../../components/view/IconTile';
import { spacing } from '../../styles/layout';

export default function BenefitList({ isCompact }) {
  const { t } = useTranslation();

  const benefits = [
    {
      icon: 'storefront-outline',
      title: t('onboarding.fulfilmentTitle'),
      text: t('onboarding.fulfilmentText', {
        amount: formatKopecks(DELIVERY_MIN_SUBTOTAL_KOPECKS),
      }),
    },
    {
      icon: 'gift-outline',
      title: t('onboarding.bonusesTitle', { percent: BONUS_ACCRUAL_PERCENT }),
      text: t('onboarding.bonusesText', { percent: MAX_BONUS_SPEND_PERCENT }),
    },
    {
      icon: 'bell-ring-outline',
      title: t('onboarding.remindersTitle'),
      text: t('onboarding.remindersText'),
    },
  ];

  return (
    <View style={[styles.list, isCompact && styles.compactList]}>
      {benefits.map(({ icon, title, text }) => (
        <View key={icon} accessible style={styles.row}>
          <IconTile icon={icon} size={isCompact ? 32 : 40} />
          <View style={styles.texts}>
            <AppText variant={isCompact ? 'body' : 'bodyLarge'} weight="bold">
              {title}
            </AppText>
            {!isCompact && <AppText color="textSecondary">{text}</AppText>}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.xl },
  compactList: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
