import { formatRelativeDay } from '@calendula/domain/client/formatDate.js';
import { Fragment, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import NextPageButton from '../../components/NextPageButton';
import useNow from '../../hooks/useNow';
import MessageBubble from './MessageBubble';

export default function MessageList({ messages, query }) {
  const { t } = useTranslation();
  const now = useNow();
  const listRef = useRef(null);

  const dayLabels = messages.map(({ sentAt }) =>
    formatRelativeDay(sentAt, now),
  );
  const lastMessageId = messages.at(-1).id;

  // The container is a reversed column, in which offset 0 is the newest message.
  useEffect(() => {
    listRef.current.scrollTop = 0;
  }, [lastMessageId]);

  return (
    <div
      ref={listRef}
      className="pane__body message-list"
      role="log"
      aria-label={t('chat.messages')}
      tabIndex={0}
    >
      <div className="stack">
        <NextPageButton query={query} label={t('chat.showEarlier')} />
        {messages.map((message, index) => (
          <Fragment key={message.id}>
            {dayLabels[index] !== dayLabels[index - 1] && (
              <p className="message-list__day caption">{dayLabels[index]}</p>
            )}
            <MessageBubble message={message} />
          </Fragment>
        ))}
      </div>
    </div>
  );
}
