import { mdiPencilOutline, mdiTrashCanOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { toastShown } from '../../redux/toastSlice';
import ConfirmDialog from '../dialogs/ConfirmDialog';
import IconButton from '../IconButton';

/** `onDelete` triggers the mutation whose result is `deletion`. */
export default function RowActions({
  name,
  deletionWarning,
  deletion,
  onEdit,
  onDelete,
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleClose() {
    deletion.reset();
    setIsConfirming(false);
  }

  async function handleConfirm() {
    const { error } = await onDelete();

    if (!error) {
      dispatch(toastShown(t('common.deleted', { name })));
      handleClose();
    }
  }

  return (
    <td className="numeric">
      <IconButton
        icon={mdiPencilOutline}
        label={t('common.editItem', { name })}
        onClick={onEdit}
      />
      <IconButton
        icon={mdiTrashCanOutline}
        label={t('common.deleteItem', { name })}
        onClick={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('common.deleteQuestion', { name })}
          message={deletionWarning}
          confirmLabel={t('common.delete')}
          cancelLabel={t('common.cancel')}
          isBusy={deletion.isLoading}
          errorMessage={deletion.error?.message}
          onConfirm={handleConfirm}
          onClose={handleClose}
        />
      )}
    </td>
  );
}
