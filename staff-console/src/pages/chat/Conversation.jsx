import { mdiCheck } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import {
  useGetConversationQuery,
  useGetMessagesInfiniteQuery,
  useResolveConversationMutation,
} from '../../api/chatApi';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import DetailHeader from '../../components/layout/DetailHeader';
import PhoneLink from '../../components/PhoneLink';
import QueryFallback from '../../components/QueryFallback';
import MessageList from './MessageList';
import ReplyForm from './ReplyForm';

export default function Conversation({ conversationId }) {
  const { t } = useTranslation();
  const conversationQuery = useGetConversationQuery(conversationId);
  const messagesQuery = useGetMessagesInfiniteQuery(conversationId);
  const [resolveConversation, resolution] = useResolveConversationMutation();

  // After a 404 the cached messages belong to a deleted account.
  const unavailableQuery = [conversationQuery, messagesQuery].find(
    query => !query.currentData || query.error?.status === 404,
  );
  if (unavailableQuery) {
    return <QueryFallback query={unavailableQuery} />;
  }

  const { customerName, customerPhone, waitingSince } =
    conversationQuery.currentData;
  const messages = messagesQuery.currentData.pages
    .toReversed()
    .flatMap(page => page.items);

  function handleResolve() {
    resolveConversation({
      conversationId,
      readSequence: messages.at(-1).sequence,
    });
  }

  return (
    <>
      <DetailHeader listPath="/chat">
        <div className="grow">
          <h2>{customerName ?? t('chat.anonymous')}</h2>
          <PhoneLink phone={customerPhone} />
        </div>
        {waitingSince && (
          <Button
            icon={mdiCheck}
            isBusy={resolution.isLoading}
            onClick={handleResolve}
          >
            {t('chat.resolve')}
          </Button>
        )}
      </DetailHeader>
      <MessageList messages={messages} query={messagesQuery} />
      <footer className="pane__footer">
        {waitingSince && <ErrorNotice message={resolution.error?.message} />}
        <ReplyForm conversationId={conversationId} />
      </footer>
    </>
  );
}
