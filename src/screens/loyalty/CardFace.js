import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import Logo from '../../components/artwork/Logo';
import Petals from '../../components/artwork/Petals';
import AppText from '../../components/view/AppText';
import Badge from '../../components/view/Badge';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';

/** The branded background of the card, with `badgeLabel` in its corner. */
export default function CardFace({ badgeLabel, children }) {
  const { t } = useTranslation();

  return (
    <View style={styles.card}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 1 1"
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient id="cardGradient" x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.accentLight} />
              <Stop offset="0.7" stopColor={colors.accent} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill="url(#cardGradient)" />
        </Svg>
      </View>
      <Petals size={260} opacity={0.2} style={styles.petals} />

      <View style={styles.header}>
        <View style={styles.brand}>
          <View style={styles.logo}>
            <Logo size={28} />
          </View>
          <AppText variant="heading">{t('common.appName')}</AppText>
        </View>
        <Badge tone="dark" label={badgeLabel} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.accent,
  },
  petals: { top: -30, right: -70 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  logo: {
    padding: spacing.xxs,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
});
