import useNow from '../../hooks/useNow';
import ConversationCard from './ConversationCard';

export default function ConversationSection({ title, conversations }) {
  const now = useNow();

  if (conversations.length === 0) {
    return null;
  }

  return (
    <section className="list-section" aria-label={title}>
      <h2>{title}</h2>
      {conversations.map(conversation => (
        <ConversationCard
          key={conversation.id}
          conversation={conversation}
          now={now}
        />
      ))}
    </section>
  );
}
