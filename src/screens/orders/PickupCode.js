import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/view/AppText';
import useIsNarrowWindow from '../../hooks/useIsNarrowWindow';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';

export default function PickupCode({ code }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const digits = [...code];

  return (
    <View
      accessible
      role="img"
      aria-label={`${t('orders.pickupCode')}: ${digits.join(' ')}`}
      style={styles.panel}
    >
      <AppText
        weight="bold"
        style={[styles.label, !isNarrow && styles.sideLabel]}
      >
        {t('orders.pickupCode')}
      </AppText>
      <View style={styles.digits}>
        {digits.map((digit, index) => (
          <View key={index} style={styles.digit}>
            <AppText variant="display">{digit}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 10,
    borderRadius: radii.control,
    backgroundColor: colors.accentTintStrong,
  },
  label: { marginLeft: spacing.xxs },
  sideLabel: { maxWidth: 96 },
  digits: { flexDirection: 'row', flexGrow: 1, flexBasis: 170, gap: 6 },
  digit: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
});
