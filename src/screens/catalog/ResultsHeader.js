import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/view/AppText';
import Button from '../../components/view/Button';
import RichText from '../../components/view/RichText';
import { spacing } from '../../styles/layout';
import { formatTotalCount } from './formatTotalCount';

export default function ResultsHeader({ page, sort, onSortPress }) {
  const { t } = useTranslation();
  const { totalCount, correctedQuery, ignoredWords } = page;

  return (
    <View aria-live="polite">
      {ignoredWords.length > 0 && (
        <RichText
          i18nKey="catalog.search.ignored"
          values={{ words: ignoredWords.join(' ') }}
        />
      )}
      {correctedQuery !== null && (
        <RichText
          i18nKey="catalog.search.corrected"
          values={{ query: correctedQuery }}
        />
      )}
      <View style={styles.row}>
        <AppText color="textSecondary" style={styles.count}>
          {t('catalog.search.found', {
            count: totalCount,
            amount: formatTotalCount(totalCount),
          })}
        </AppText>
        <Button
          variant="text"
          size="small"
          icon="swap-vertical"
          label={t(
            sort === 'relevance'
              ? 'catalog.sort.title'
              : `catalog.sort.${sort}`,
          )}
          onPress={onSortPress}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.sm,
  },
  count: { flex: 1, paddingVertical: spacing.sm },
});
