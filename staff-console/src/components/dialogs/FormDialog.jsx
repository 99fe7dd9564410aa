import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useBlocker } from 'react-router';
import useSchemaForm from '../../hooks/useSchemaForm';
import useUnloadWarning from '../../hooks/useUnloadWarning';
import { toastShown } from '../../redux/toastSlice';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import Form from '../form/Form';
import ConfirmDialog from './ConfirmDialog';
import Dialog from './Dialog';

/** Takes the options of `useSchemaForm`. Closing it with changes asks first, unless `isDiscardable`. */
export default function FormDialog({
  title,
  size,
  submitLabel,
  submitVariant = 'primary',
  cancelLabel,
  successMessage,
  isDiscardable = false,
  isBusy = false,
  onClose,
  children,
  ...formOptions
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isCloseRequested, setIsCloseRequested] = useState(false);
  const form = useSchemaForm({ ...formOptions, onSuccess: handleSuccess });

  const hasChanges = form.dirty && !isDiscardable;
  const blocker = useBlocker(hasChanges);
  useUnloadWarning(hasChanges);

  const requestClose = hasChanges ? () => setIsCloseRequested(true) : onClose;

  function handleSuccess() {
    dispatch(toastShown(successMessage));
    onClose();
  }

  function handleDiscard() {
    blocker.proceed?.();
    onClose();
  }

  function handleResume() {
    blocker.reset?.();
    setIsCloseRequested(false);
  }

  return (
    <Dialog title={title} size={size} onClose={requestClose}>
      <Form form={form} className="dialog__form">
        <div className="dialog__body">{children}</div>
        <footer className="dialog__footer">
          <ErrorNotice message={form.status} />
          <Button variant="plain" onClick={requestClose}>
            {cancelLabel ?? t('common.cancel')}
          </Button>
          <Button
            type="submit"
            variant={submitVariant}
            isBusy={isBusy || form.isSubmitting}
          >
            {submitLabel ?? t('common.save')}
          </Button>
        </footer>
      </Form>
      {(isCloseRequested || blocker.state === 'blocked') && (
        <ConfirmDialog
          title={t('common.discard.title')}
          message={t('common.discard.message')}
          confirmLabel={t('common.discard.confirm')}
          cancelLabel={t('common.discard.cancel')}
          onConfirm={handleDiscard}
          onClose={handleResume}
        />
      )}
    </Dialog>
  );
}
