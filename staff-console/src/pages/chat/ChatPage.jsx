import { mdiChatOutline, mdiForumOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { useGetConversationsInfiniteQuery } from '../../api/chatApi';
import EmptyState from '../../components/EmptyState';
import SplitPage from '../../components/layout/SplitPage';
import PagedList from '../../components/PagedList';
import Conversation from './Conversation';
import ConversationSection from './ConversationSection';

export default function ChatPage() {
  const { t } = useTranslation();
  const { conversationId } = useParams();
  const query = useGetConversationsInfiniteQuery();

  return (
    <SplitPage
      title={t('navigation.chat')}
      detail={
        conversationId && (
          <Conversation key={conversationId} conversationId={conversationId} />
        )
      }
      placeholder={
        <EmptyState
          icon={mdiForumOutline}
          title={t('chat.placeholder.title')}
          message={t('chat.placeholder.message')}
        />
      }
    >
      <PagedList
        query={query}
        emptyState={
          <EmptyState
            icon={mdiChatOutline}
            title={t('chat.empty.title')}
            message={t('chat.empty.message')}
          />
        }
      >
        {conversations => (
          <>
            <ConversationSection
              title={t('chat.unanswered')}
              conversations={conversations.filter(
                ({ waitingSince }) => waitingSince,
              )}
            />
            <ConversationSection
              title={t('chat.answered')}
              conversations={conversations.filter(
                ({ waitingSince }) => !waitingSince,
              )}
            />
          </>
        )}
      </PagedList>
    </SplitPage>
  );
}
