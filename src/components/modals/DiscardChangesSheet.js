import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import useSheet from '../../hooks/useSheet';
import ConfirmSheet from './ConfirmSheet';

/** Asks before its screen is closed while `hasChanges`. `message` says what would be lost. */
export default function DiscardChangesSheet({ hasChanges, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sheetProps, openSheet, closeAndRun } = useSheet();
  const blockedActionRef = useRef(null);

  usePreventRemove(hasChanges, ({ data }) => {
    blockedActionRef.current = data.action;
    openSheet();
  });

  return (
    <ConfirmSheet
      isDestructive
      {...sheetProps}
      title={t('common.discard.title')}
      message={message}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() =>
        closeAndRun(() => navigation.dispatch(blockedActionRef.current))
      }
    />
  );
}
