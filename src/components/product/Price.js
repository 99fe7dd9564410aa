import { formatKopecks } from '@calendula/domain/money.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/layout';
import AppText from '../view/AppText';

/** `oldPriceKopecks` is shown only if it is greater than `priceKopecks`. */
export default function Price({
  priceKopecks,
  oldPriceKopecks,
  variant = 'heading',
  isInline = false,
  style,
}) {
  const { t } = useTranslation();

  return (
    <View style={[isInline && styles.inline, style]}>
      <AppText variant={variant} weight="black">
        {formatKopecks(priceKopecks)}
      </AppText>
      {oldPriceKopecks > priceKopecks && (
        <AppText
          aria-label={t('common.oldPrice', {
            price: formatKopecks(oldPriceKopecks),
          })}
          variant={variant === 'display' ? 'body' : 'caption'}
          color="textSecondary"
          style={styles.oldPrice}
        >
          {formatKopecks(oldPriceKopecks)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  oldPrice: { textDecorationLine: 'line-through' },
});
