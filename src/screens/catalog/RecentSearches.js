import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Chip from '../../components/view/Chip';
import ChipRow from '../../components/view/ChipRow';
import SectionHeader from '../../components/view/SectionHeader';
import {
  recentSearchesCleared,
  selectRecentSearches,
} from '../../redux/slices/recentSearchesSlice';
import { spacing } from '../../styles/layout';

export default function RecentSearches({ isWrapped = false, onSelect }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const queries = useSelector(selectRecentSearches);

  if (queries.length === 0) {
    return null;
  }

  return (
    <View>
      <SectionHeader
        title={t('catalog.recent.title')}
        action={{
          label: t('catalog.recent.clear'),
          onPress: () => dispatch(recentSearchesCleared()),
        }}
      />
      <ChipRow isWrapped={isWrapped} style={!isWrapped && styles.edgeToEdge}>
        {queries.map(query => (
          <Chip
            key={query}
            icon="history"
            label={query}
            onPress={() => onSelect(query)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -spacing.lg },
});
