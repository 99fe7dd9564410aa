import { StyleSheet } from 'react-native';
import LoadingRegion from '../../components/view/LoadingRegion';
import Skeleton from '../../components/view/Skeleton';
import { radii, screenPadding, spacing } from '../../styles/layout';

export default function ThreadSkeleton() {
  return (
    <LoadingRegion style={styles.thread}>
      <Skeleton
        width="60%"
        height={56}
        radius={radii.card}
        style={styles.outgoing}
      />
      <Skeleton width="80%" height={100} radius={radii.card} />
      <Skeleton
        width="45%"
        height={56}
        radius={radii.card}
        style={styles.outgoing}
      />
    </LoadingRegion>
  );
}

const styles = StyleSheet.create({
  thread: {
    ...screenPadding,
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    overflow: 'hidden',
  },
  outgoing: { alignSelf: 'flex-end' },
});
