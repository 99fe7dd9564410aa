import { formatKopecks } from '@calendula/domain/money.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/view/AppText';

export default function TierLabel({
  tier: { tier, discountPercent, minPaidTotalKopecks },
  align,
}) {
  const { t } = useTranslation();

  return (
    <View style={styles.label}>
      <AppText variant="caption" weight="bold" align={align}>
        {t(`loyalty.tier.names.${tier}`)}
        {discountPercent > 0 && ` · ${discountPercent}%`}
      </AppText>
      <AppText variant="caption" color="textSecondary" align={align}>
        {discountPercent > 0
          ? t('loyalty.tier.threshold', {
              amount: formatKopecks(minPaidTotalKopecks),
            })
          : t('loyalty.tier.noDiscount')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
});
