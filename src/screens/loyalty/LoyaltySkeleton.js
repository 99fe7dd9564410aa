import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Skeleton from '../../components/view/Skeleton';
import { radii, screenPadding, spacing } from '../../styles/layout';

export default function LoyaltySkeleton() {
  const { t } = useTranslation();

  return (
    <View
      accessible
      aria-busy
      aria-label={t('common.loading')}
      style={styles.skeleton}
    >
      <Skeleton height={204} radius={radii.card} />
      <Skeleton height={48} radius={radii.card} />
      <Skeleton height={120} radius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { ...screenPadding, gap: spacing.sm },
});
