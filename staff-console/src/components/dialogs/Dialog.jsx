import { mdiClose } from '@mdi/js';
import { useId, useLayoutEffect, useRef } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';
import IconButton from '../IconButton';

/** A modal dialog that is open while it is mounted. `size` is small, medium or large. */
export default function Dialog({ title, size = 'small', onClose, children }) {
  const { t } = useTranslation();
  const titleId = useId();
  const dialogRef = useRef(null);

  // A layout effect closes the dialog before its removal, which returns the focus to its opener.
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog.showModal();

    return () => dialog.close();
  }, []);

  // A browser ignores preventDefault on a repeated `cancel` event, but not on the key press.
  function handleKeyDown(event) {
    if (event.key === 'Escape') {
      event.preventDefault();
      event.stopPropagation();
      onClose();
    }
  }

  // A file input's `cancel` event bubbles here too.
  function handleCancel(event) {
    if (event.target === dialogRef.current) {
      event.preventDefault();
      onClose();
    }
  }

  // The close button is last, so that the content's first control gets the focus.
  return createPortal(
    <dialog
      ref={dialogRef}
      className={`dialog dialog--${size}`}
      aria-labelledby={titleId}
      onKeyDown={handleKeyDown}
      onCancel={handleCancel}
    >
      <h2 id={titleId}>{title}</h2>
      {children}
      <IconButton icon={mdiClose} label={t('common.close')} onClick={onClose} />
    </dialog>,
    document.body,
  );
}
