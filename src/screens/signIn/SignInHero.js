import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Logo from '../../components/artwork/Logo';
import Petals from '../../components/artwork/Petals';
import AppText from '../../components/view/AppText';
import ScreenHeader from '../../components/view/ScreenHeader';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';

// On a shorter screen the logo would push the field under the keyboard.
const MIN_HEIGHT_FOR_LOGO = 760;

export default function SignInHero({ hasLogo }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();

  return (
    <View style={styles.hero}>
      <Petals size={170} style={styles.rightPetals} />
      <ScreenHeader
        title={t('signIn.title')}
        hasCartButton={false}
        style={styles.header}
      />
      {hasLogo && height >= MIN_HEIGHT_FOR_LOGO && (
        <View style={styles.brand}>
          <Petals size={100} style={styles.leftPetals} />
          <View style={styles.logo}>
            <Logo size={68} />
          </View>
          <AppText variant="title">{t('common.appName')}</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    overflow: 'hidden',
    paddingBottom: spacing.sm,
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
    backgroundColor: colors.accent,
  },
  header: { backgroundColor: colors.transparent },
  brand: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.md },
  logo: {
    padding: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  leftPetals: { bottom: -24, left: -28 },
  rightPetals: { bottom: -28, right: -58 },
});
