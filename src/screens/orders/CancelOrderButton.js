import { isTransitionAllowed } from '@calendula/domain/orderStatus.js';
import { useTranslation } from 'react-i18next';
import { useCancelOrderMutation } from '../../api/ordersApi';
import ConfirmSheet from '../../components/modals/ConfirmSheet';
import Button from '../../components/view/Button';
import useSheet from '../../hooks/useSheet';
import useWrite from '../../hooks/useWrite';
import { showToast } from '../../utils/showToast';

export default function CancelOrderButton({ order }) {
  const { t } = useTranslation();
  const { sheetProps, openSheet, closeSheet } = useSheet();
  const [sendCancellation] = useCancelOrderMutation();
  const [cancelOrder, { isPending }] = useWrite(sendCancellation, {
    onSuccess: () => showToast(t('orders.cancel.done'), { tone: 'success' }),
  });

  function handleConfirm() {
    closeSheet();
    cancelOrder(order.id);
  }

  return (
    <>
      {isTransitionAllowed(order, 'cancelled', 'customer') && (
        <Button
          variant="danger"
          label={t('orders.cancel.action')}
          isLoading={isPending}
          onPress={openSheet}
        />
      )}
      <ConfirmSheet
        isDestructive
        {...sheetProps}
        title={t('orders.cancel.title')}
        message={t('orders.cancel.message')}
        confirmLabel={t('orders.cancel.confirm')}
        cancelLabel={t('orders.cancel.keep')}
        onConfirm={handleConfirm}
      />
    </>
  );
}
