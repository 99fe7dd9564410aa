import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Dialog from '../../components/dialogs/Dialog';
import AttachmentImage from './AttachmentImage';

export default function MessageImage({ attachment }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <button
        type="button"
        aria-label={t('chat.openImage')}
        onClick={() => setIsOpen(true)}
      >
        <AttachmentImage attachment={attachment} />
      </button>
      {isOpen && (
        <Dialog
          title={t('chat.image')}
          size="large"
          onClose={() => setIsOpen(false)}
        >
          <div className="dialog__body">
            <AttachmentImage attachment={attachment} size="full" />
          </div>
        </Dialog>
      )}
    </>
  );
}
