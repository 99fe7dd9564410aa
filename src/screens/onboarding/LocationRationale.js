import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/view/AppText';
import IconTile from '../../components/view/IconTile';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';

export default function LocationRationale() {
  const { t } = useTranslation();

  return (
    <View style={styles.card}>
      <IconTile isRound icon="near-me" tone="info" style={styles.icon} />
      <AppText style={styles.text}>{t('onboarding.locationReason')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  icon: { backgroundColor: colors.surface },
  text: { flex: 1 },
});
