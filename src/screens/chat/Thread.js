import { isConnectionError } from '@calendula/domain/client/apiErrors.js';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import ErrorState from '../../components/view/ErrorState';
import {
  selectHasSynced,
  selectSyncError,
  selectThreadMessages,
} from '../../redux/slices/chatSelectors';
import { syncRequested } from '../../redux/slices/chatSlice';
import EmptyThread from './EmptyThread';
import MessageList from './MessageList';
import ThreadSkeleton from './ThreadSkeleton';
import useMarkThreadRead from './useMarkThreadRead';

export default function Thread() {
  const dispatch = useDispatch();
  const messages = useSelector(selectThreadMessages);
  const hasSynced = useSelector(selectHasSynced);
  const syncError = useSelector(selectSyncError);

  useMarkThreadRead();
  useEffect(() => {
    dispatch(syncRequested());
  }, [dispatch]);

  if (messages.length > 0) {
    return <MessageList messages={messages} />;
  }
  // Offline, the banner explains the state and the customer can still write.
  if (hasSynced || isConnectionError(syncError)) {
    return <EmptyThread />;
  }
  return syncError ? (
    <ErrorState error={syncError} onRetry={() => dispatch(syncRequested())} />
  ) : (
    <ThreadSkeleton />
  );
}
