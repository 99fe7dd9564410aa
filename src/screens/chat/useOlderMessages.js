import { useSelector } from 'react-redux';
import { chatApi } from '../../api/chatApi';
import { selectSentMessages } from '../../redux/slices/chatSelectors';

/** Returns the paging fields of an infinite query, whose next page is the previous messages. */
export default function useOlderMessages() {
  const firstSequence = useSelector(
    state => selectSentMessages(state)[0]?.sequence,
  );
  const [fetchOlderMessages, { isFetching, isError, error }] =
    chatApi.endpoints.getOlderMessages.useLazyQuery();
  const hasNextPage = firstSequence > 1;

  function fetchNextPage() {
    if (hasNextPage) {
      fetchOlderMessages(firstSequence);
    }
  }

  return {
    hasNextPage,
    isFetching,
    isFetchNextPageError: isError,
    error,
    fetchNextPage,
  };
}
