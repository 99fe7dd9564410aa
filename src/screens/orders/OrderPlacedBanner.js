import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import Petals from '../../components/artwork/Petals';
import AppText from '../../components/view/AppText';
import Icon from '../../components/view/Icon';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';

export default function OrderPlacedBanner() {
  const { t } = useTranslation();
  const scale = useSharedValue(0.3);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  // Reanimated skips the animation under the system's reduced-motion setting.
  useEffect(() => {
    scale.set(withSpring(1, { duration: 700, dampingRatio: 0.5 }));
  }, [scale]);

  return (
    <View accessible role="alert" style={styles.banner}>
      <Petals size={140} style={styles.petals} />
      <Animated.View style={[styles.checkMark, animatedStyle]}>
        <Icon name="check-bold" size={28} color="success" />
      </Animated.View>
      <AppText variant="title" style={styles.title}>
        {t('orders.thanks')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    overflow: 'hidden',
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.accent,
  },
  petals: { top: -40, right: -36 },
  checkMark: {
    padding: 10,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  title: { flex: 1 },
});
