import { formatAddress } from '@calendula/domain/client/formatAddress.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAddressMutation } from '../../api/usersApi';
import ConfirmSheet from '../../components/modals/ConfirmSheet';
import EmptyState from '../../components/view/EmptyState';
import ScreenScrollView from '../../components/view/ScreenScrollView';
import useSheet from '../../hooks/useSheet';
import { showToast } from '../../utils/showToast';
import AddressCard from './AddressCard';

export default function AddressList({ addresses, onAdd, onEdit, onRefresh }) {
  const { t } = useTranslation();
  // Not reset on close, so that the sheet keeps its text during the animation.
  const [targetAddress, setTargetAddress] = useState(null);
  const { sheetProps, openSheet, closeSheet } = useSheet();
  const [deleteAddress, deletion] = useDeleteAddressMutation();

  function handleDelete(address) {
    deletion.reset();
    setTargetAddress(address);
    openSheet();
  }

  async function handleConfirm() {
    const { error } = await deleteAddress(targetAddress.id);
    if (!error) {
      closeSheet();
      showToast(t('addresses.deleted'));
    }
  }

  return (
    <>
      {addresses.length === 0 ? (
        <EmptyState
          icon="home-map-marker"
          title={t('addresses.emptyTitle')}
          message={t('addresses.emptyMessage')}
          action={{ label: t('addresses.add'), onPress: onAdd }}
        />
      ) : (
        <ScreenScrollView onRefresh={onRefresh}>
          {addresses.map(address => (
            <AddressCard
              key={address.id}
              address={address}
              onEdit={() => onEdit(address.id)}
              onDelete={() => handleDelete(address)}
            />
          ))}
        </ScreenScrollView>
      )}
      <ConfirmSheet
        isDestructive
        {...sheetProps}
        title={t('addresses.deleteTitle')}
        message={targetAddress && formatAddress(targetAddress)}
        confirmLabel={t('addresses.delete')}
        error={deletion.error}
        isLoading={deletion.isLoading}
        onConfirm={handleConfirm}
      />
    </>
  );
}
