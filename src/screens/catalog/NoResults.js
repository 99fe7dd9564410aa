import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useProductList from '../../components/product/useProductList';
import EmptyState from '../../components/view/EmptyState';

export default function NoResults({ search }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { searchText, pharmacyId, filters } = search;
  const unfilteredQuery = useProductList(
    { query: searchText, pharmacyId, limit: 1 },
    { skip: filters.activeCount === 0 },
  );

  const chatAction = {
    label: t('product.chat.title'),
    onPress: () => navigation.navigate('Chat'),
  };

  if (unfilteredQuery.currentData?.pages[0].totalCount > 0) {
    return (
      <EmptyState
        icon="filter-variant-remove"
        title={t('catalog.noResults.filteredTitle')}
        message={t('catalog.noResults.filteredMessage')}
        action={{
          label: t('catalog.filters.reset'),
          onPress: filters.resetValues,
        }}
        secondaryAction={chatAction}
      />
    );
  }

  return (
    <EmptyState
      icon="magnify"
      title={t('catalog.noResults.title')}
      message={t('catalog.noResults.message')}
      action={{
        icon: 'barcode-scan',
        label: t('catalog.noResults.scan'),
        onPress: () => navigation.navigate('Scanner'),
      }}
      secondaryAction={chatAction}
    />
  );
}
