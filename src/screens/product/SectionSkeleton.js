import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Skeleton from '../../components/view/Skeleton';
import { spacing } from '../../styles/layout';

export default function SectionSkeleton() {
  const { t } = useTranslation();

  return (
    <View
      accessible
      aria-busy
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.lines}
    >
      <Skeleton width="70%" />
      <Skeleton width="45%" />
      <Skeleton />
      <Skeleton width="85%" />
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.md, paddingVertical: spacing.sm },
});
