import { useTranslation } from 'react-i18next';
import AppText from '../view/AppText';
import Button from '../view/Button';
import Notice from '../view/Notice';
import BottomSheet from './BottomSheet';

/** `error` is the API error of a failed attempt; the confirm button then serves as Retry. */
export default function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  error,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onClose,
  ...sheetProps
}) {
  const { t } = useTranslation();

  const buttons = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="plain"
        onPress={onClose}
      />
    </>
  );

  return (
    <BottomSheet footer={buttons} onClose={onClose} {...sheetProps}>
      <AppText variant="bodyLarge" color="textSecondary">
        {message}
      </AppText>
      {error && <Notice tone="error" message={error.message} />}
    </BottomSheet>
  );
}
