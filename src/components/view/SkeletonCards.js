import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, screenPadding, spacing } from '../../styles/layout';
import Skeleton from './Skeleton';

export default function SkeletonCards({ heights }) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      aria-busy
      aria-label={t('common.loading')}
      style={styles.cards}
    >
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} radius={radii.card} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { ...screenPadding, gap: spacing.sm },
});
