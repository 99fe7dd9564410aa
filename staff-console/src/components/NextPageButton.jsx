import { useTranslation } from 'react-i18next';
import Button from './Button';
import ErrorNotice from './ErrorNotice';

export default function NextPageButton({ query, label }) {
  const { t } = useTranslation();

  if (!query.hasNextPage) {
    return null;
  }

  return (
    <>
      {query.isFetchNextPageError && (
        <ErrorNotice message={query.error.message} />
      )}
      <Button
        isBusy={query.isFetchingNextPage}
        onClick={() => query.fetchNextPage()}
      >
        {label ?? t('common.showMore')}
      </Button>
    </>
  );
}
