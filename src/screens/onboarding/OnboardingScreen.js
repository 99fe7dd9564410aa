import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import AppText from '../../components/view/AppText';
import Button from '../../components/view/Button';
import { requestLocation } from '../../redux/slices/locationSlice';
import { onboardingCompleted } from '../../redux/slices/settingsSlice';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/layout';
import BenefitList from './BenefitList';
import LocationRationale from './LocationRationale';
import OnboardingHero from './OnboardingHero';

const MAX_COMPACT_WINDOW_HEIGHT = 700;

export default function OnboardingScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height <= MAX_COMPACT_WINDOW_HEIGHT;
  const [isRequestingPermission, setIsRequestingPermission] = useState(false);

  async function handleAllow() {
    setIsRequestingPermission(true);
    await dispatch(requestLocation());
    dispatch(onboardingCompleted());
  }

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <OnboardingHero />
        <View style={styles.introduction}>
          <AppText role="heading" variant="display" align="center">
            {t('common.appName')}
          </AppText>
          <AppText
            variant={isCompact ? 'body' : 'bodyLarge'}
            color="textSecondary"
            align="center"
          >
            {t('onboarding.tagline')}
          </AppText>
        </View>
        <BenefitList isCompact={isCompact} />
      </ScrollView>
      <View style={styles.footer}>
        <LocationRationale />
        <View style={[styles.buttons, isCompact && styles.compactButtons]}>
          <Button
            label={t('onboarding.allow')}
            isLoading={isRequestingPermission}
            style={styles.button}
            onPress={handleAllow}
          />
          <Button
            variant="text"
            label={t('onboarding.skip')}
            style={styles.button}
            onPress={() => dispatch(onboardingCompleted())}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  statusBarBackground: { backgroundColor: colors.accentTint },
  content: { flexGrow: 1, paddingBottom: spacing.md },
  introduction: { padding: spacing.lg, paddingBottom: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  buttons: { columnGap: spacing.sm },
  compactButtons: { flexDirection: 'row-reverse' },
  button: { flexGrow: 1 },
});
