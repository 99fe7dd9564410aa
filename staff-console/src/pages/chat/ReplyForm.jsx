import { mdiImageOutline, mdiPill, mdiSend } from '@mdi/js';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ProductSearchDialog from '../../components/dialogs/ProductSearchDialog';
import ErrorNotice from '../../components/ErrorNotice';
import ImageInput from '../../components/ImageInput';
import DraftAttachments from './DraftAttachments';
import useReplyDraft from './useReplyDraft';

export default function ReplyForm({ conversationId }) {
  const { t } = useTranslation();
  const textRef = useRef(null);
  const imageInputRef = useRef(null);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const {
    draft,
    errorMessage,
    isSending,
    isUploading,
    changeDraft,
    attachImage,
    sendDraft,
  } = useReplyDraft(conversationId);

  useEffect(() => {
    if (draft.product || draft.attachment) {
      textRef.current.focus();
    }
  }, [draft.product, draft.attachment]);

  function handleKeyDown(event) {
    if (
      event.key === 'Enter' &&
      !event.shiftKey &&
      !event.nativeEvent.isComposing
    ) {
      event.preventDefault();
      sendDraft();
    }
  }

  function handleProductSelect(product) {
    changeDraft({ product });
    setIsSearchOpen(false);
  }

  return (
    <>
      <DraftAttachments draft={draft} onChange={changeDraft} />
      <ErrorNotice message={errorMessage} />
      <textarea
        ref={textRef}
        className="reply-text"
        rows={2}
        aria-label={t('chat.reply')}
        placeholder={t('chat.replyPlaceholder')}
        enterKeyHint="send"
        value={draft.text}
        readOnly={isSending}
        onChange={({ target }) => changeDraft({ text: target.value })}
        onKeyDown={handleKeyDown}
      />
      <div className="row reply-actions">
        <Button
          icon={mdiPill}
          isBusy={isSending}
          onClick={() => setIsSearchOpen(true)}
        >
          {t('chat.product')}
        </Button>
        <Button
          icon={mdiImageOutline}
          isBusy={isSending || isUploading}
          onClick={() => imageInputRef.current.click()}
        >
          {t('chat.image')}
        </Button>
        <Button
          variant="primary"
          icon={mdiSend}
          isBusy={isSending || isUploading}
          onClick={sendDraft}
        >
          {t('chat.send')}
        </Button>
      </div>
      <ImageInput ref={imageInputRef} onSelect={attachImage} />
      {isSearchOpen && (
        <ProductSearchDialog
          onSelect={handleProductSelect}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </>
  );
}
