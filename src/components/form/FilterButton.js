import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CountBadge from '../view/CountBadge';
import IconButton from '../view/IconButton';

export default function FilterButton({ filterCount = 0, onPress }) {
  const { t } = useTranslation();

  const hasFilters = filterCount > 0;
  const label = hasFilters
    ? t('common.search.activeFilters', { filterCount })
    : t('common.search.filters');

  return (
    <View>
      <IconButton
        icon="tune-variant"
        variant="secondary"
        label={label}
        onPress={onPress}
      />
      {hasFilters && <CountBadge count={filterCount} />}
    </View>
  );
}
