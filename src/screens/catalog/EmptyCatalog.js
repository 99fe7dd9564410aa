import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/view/EmptyState';

export default function EmptyCatalog({ onRefresh }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="view-grid-outline"
      title={t('catalog.empty.title')}
      message={t('catalog.empty.message')}
      action={{ label: t('catalog.empty.action'), onPress: () => onRefresh() }}
    />
  );
}
