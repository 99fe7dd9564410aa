import { StyleSheet } from 'react-native';
import { radii, screenPadding, spacing } from '../../styles/layout';
import LoadingRegion from './LoadingRegion';
import Skeleton from './Skeleton';

export default function SkeletonCards({ heights }) {
  return (
    <LoadingRegion style={styles.cards}>
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} radius={radii.card} />
      ))}
    </LoadingRegion>
  );
}

const styles = StyleSheet.create({
  cards: { ...screenPadding, gap: spacing.sm },
});
