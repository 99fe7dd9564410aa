import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/layout';
import Button from './Button';
import ErrorState from './ErrorState';

/** The end of an infinite query's list. Its button covers an end reached during a refetch. */
export default function NextPageFooter({ query }) {
  const { t } = useTranslation();

  if (!query.hasNextPage) {
    return null;
  }

  return (
    <View style={styles.footer}>
      {query.isFetchNextPageError ? (
        <ErrorState
          isCompact
          error={query.error}
          onRetry={query.fetchNextPage}
        />
      ) : (
        <Button
          variant="text"
          label={t('common.showMore')}
          isLoading={query.isFetching}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: spacing.sm },
});
