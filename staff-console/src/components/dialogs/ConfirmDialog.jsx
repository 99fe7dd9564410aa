import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import Dialog from './Dialog';

export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isBusy,
  errorMessage,
  onConfirm,
  onClose,
}) {
  return (
    <Dialog title={title} onClose={onClose}>
      <p className="dialog__body">{message}</p>
      <footer className="dialog__footer">
        <ErrorNotice message={errorMessage} />
        <Button variant="plain" onClick={onClose}>
          {cancelLabel}
        </Button>
        <Button variant="danger" isBusy={isBusy} onClick={onConfirm}>
          {confirmLabel}
        </Button>
      </footer>
    </Dialog>
  );
}
