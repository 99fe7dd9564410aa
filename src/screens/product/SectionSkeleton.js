import { StyleSheet } from 'react-native';
import LoadingRegion from '../../components/view/LoadingRegion';
import Skeleton from '../../components/view/Skeleton';
import { spacing } from '../../styles/layout';

export default function SectionSkeleton() {
  return (
    <LoadingRegion style={styles.lines}>
      <Skeleton width="70%" />
      <Skeleton width="45%" />
      <Skeleton />
      <Skeleton width="85%" />
    </LoadingRegion>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.md, paddingVertical: spacing.sm },
});
