import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_LOW_STOCK_QTY } from '../../components/pharmacy/describeStock';
import AppText from '../../components/view/AppText';
import Icon from '../../components/view/Icon';
import { spacing } from '../../styles/layout';

const ICON_SIZE = 16;

// The colors are those of the pins in map-page/src/styles.css.
const ENTRIES = [
  {
    labelKey: 'pharmacies.legend.inStock',
    color: 'success',
    qty: MAX_LOW_STOCK_QTY + 1,
  },
  {
    labelKey: 'pharmacies.legend.low',
    color: 'accentLight',
    qty: MAX_LOW_STOCK_QTY,
  },
  { labelKey: 'pharmacies.legend.none', color: 'neutral' },
  {
    labelKey: 'pharmacies.legend.cluster',
    color: 'neutral',
    icon: 'circle-outline',
  },
];

export default function StockLegend() {
  const { t } = useTranslation();

  return (
    <View style={styles.legend}>
      {ENTRIES.map(({ labelKey, color, qty, icon = 'map-marker' }) => (
        <View key={labelKey} style={styles.entry}>
          <Icon name={icon} size={ICON_SIZE} color={color} />
          <AppText variant="caption" weight="bold">
            {t(labelKey, { qty })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
