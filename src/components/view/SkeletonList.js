import { StyleSheet, View } from 'react-native';
import { screenPadding, spacing } from '../../styles/layout';
import Card from './Card';
import LoadingRegion from './LoadingRegion';
import Skeleton from './Skeleton';

/** The loading state of a list of cards. An `imageSize` of 0 omits the image. */
export default function SkeletonList({
  rowCount = 4,
  imageSize = 56,
  isPadded = true,
}) {
  return (
    <LoadingRegion style={[styles.list, isPadded && screenPadding]}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          {imageSize > 0 && <Skeleton width={imageSize} height={imageSize} />}
          <View style={styles.lines}>
            <Skeleton width="80%" />
            <Skeleton width="55%" height={12} />
            <Skeleton width="35%" height={12} />
          </View>
        </Card>
      ))}
    </LoadingRegion>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, gap: spacing.sm, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
