import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import ErrorNotice from './ErrorNotice';

export default function NextPageButton({ query, label }) {
  const { t } = useTranslation();
  const [isRequested, setIsRequested] = useState(false);
  const { isFetching, fetchNextPage } = query;

  // RTK Query ignores fetchNextPage during a refetch, so the request waits for that to end.
  useEffect(() => {
    if (isRequested && !isFetching) {
      setIsRequested(false);
      fetchNextPage();
    }
  }, [isRequested, isFetching, fetchNextPage]);

  if (!query.hasNextPage) {
    return null;
  }

  return (
    <>
      {query.isFetchNextPageError && (
        <ErrorNotice message={query.error.message} />
      )}
      <Button
        isBusy={isRequested || query.isFetchingNextPage}
        onClick={() => setIsRequested(true)}
      >
        {label ?? t('common.showMore')}
      </Button>
    </>
  );
}
