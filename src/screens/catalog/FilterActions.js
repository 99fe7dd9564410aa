import { useTranslation } from 'react-i18next';
import Button from '../../components/view/Button';
import { formatTotalCount } from './formatTotalCount';

/** `totalCount` is undefined while the results load. */
export default function FilterActions({ filters, totalCount, onDone }) {
  const { t } = useTranslation();

  return (
    <>
      <Button
        label={t('catalog.filters.apply')}
        value={totalCount !== undefined && formatTotalCount(totalCount)}
        onPress={onDone}
      />
      <Button
        variant="text"
        size="small"
        label={t('catalog.filters.reset')}
        disabled={filters.activeCount === 0}
        onPress={filters.resetValues}
      />
    </>
  );
}
