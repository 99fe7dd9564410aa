import { formatRelativeDateTime } from '@calendula/domain/client/formatDate.js';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';

export default function ConversationCard({ conversation, now }) {
  const { t } = useTranslation();
  const { id, customerName, waitingSince, lastMessage } = conversation;

  const time = waitingSince ?? lastMessage.sentAt;
  const preview =
    lastMessage.text || lastMessage.product?.name || t('chat.image');

  return (
    <NavLink to={`/chat/${id}`} className="list-card">
      <span className="list-card__line">
        <strong className="truncated">
          {customerName ?? t('chat.anonymous')}
        </strong>
        <time className="caption" dateTime={time}>
          {formatRelativeDateTime(time, now)}
        </time>
      </span>
      <span className="secondary truncated">
        {lastMessage.sender === 'agent'
          ? t('chat.replyPreview', { preview })
          : preview}
      </span>
    </NavLink>
  );
}
