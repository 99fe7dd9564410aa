import { formatKopecks } from '@calendula/domain/money.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PharmacySummary from '../../components/pharmacy/PharmacySummary';
import AppText from '../../components/view/AppText';
import Badge from '../../components/view/Badge';
import Card from '../../components/view/Card';
import Divider from '../../components/view/Divider';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/layout';

const MAX_NAMED_LINE_COUNT = 3;
const COMPLETE_KEYS_BY_LINE_COUNT = {
  1: 'cart.choice.inStock',
  2: 'cart.choice.both',
};

export default function PharmacyChoiceCard({
  choice,
  productNamesById,
  isSelected,
  onPress,
}) {
  const { t } = useTranslation();
  const { pharmacy, lineCount, coveredLineCount, missingLines, totalKopecks } =
    choice;
  const unnamedLineCount = missingLines.length - MAX_NAMED_LINE_COUNT;

  function describeCoverage() {
    if (missingLines.length > 0) {
      return {
        tone: totalKopecks > 0 ? 'pending' : 'neutral',
        label: t('cart.choice.partial', {
          covered: coveredLineCount,
          count: lineCount,
        }),
      };
    }
    const labelKey =
      COMPLETE_KEYS_BY_LINE_COUNT[lineCount] ?? 'cart.choice.complete';

    return { tone: 'success', label: t(labelKey, { count: lineCount }) };
  }

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selected]}
      onPress={onPress}
    >
      <PharmacySummary pharmacy={pharmacy} />
      <Divider />
      <View style={styles.coverage}>
        <Badge {...describeCoverage()} />
        {isSelected && (
          <Badge tone="accent" label={t('cart.choice.selected')} />
        )}
        {totalKopecks > 0 && (
          <AppText variant="subtitle" align="right" style={styles.total}>
            {formatKopecks(totalKopecks)}
          </AppText>
        )}
      </View>
      {missingLines
        .slice(0, MAX_NAMED_LINE_COUNT)
        .map(({ productId, qty, availableQty }) => (
          <AppText key={productId} color="textSecondary" numberOfLines={2}>
            {t(
              availableQty > 0
                ? 'cart.choice.partialLine'
                : 'cart.choice.missingLine',
              {
                name: productNamesById.get(productId),
                qty,
                availableQty,
              },
            )}
          </AppText>
        ))}
      {unnamedLineCount > 0 && (
        <AppText color="textSecondary">
          {t('cart.choice.moreLines', { amount: unnamedLineCount })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, borderWidth: 2, borderColor: colors.surface },
  selected: { borderColor: colors.accent },
  coverage: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  total: { flexGrow: 1 },
});
