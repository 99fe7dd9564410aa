import { formatTime } from '@calendula/domain/client/formatDate.js';
import { useTranslation } from 'react-i18next';
import ProductSummary from '../../components/ProductSummary';
import MessageImage from './MessageImage';

export default function MessageBubble({ message }) {
  const { t } = useTranslation();
  const { sender, text, attachment, product, sentAt } = message;

  return (
    <div className={`message message--${sender}`}>
      {attachment && <MessageImage attachment={attachment} />}
      {product && <ProductSummary product={product} />}
      {text && <p className="message__text">{text}</p>}
      <p className="caption">
        {t(`chat.signatures.${sender}`, { time: formatTime(sentAt) })}
      </p>
    </div>
  );
}
