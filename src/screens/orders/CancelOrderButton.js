import { isTransitionAllowed } from '@calendula/domain/orderStatus.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelOrderMutation } from '../../api/ordersApi';
import ConfirmSheet from '../../components/modals/ConfirmSheet';
import Button from '../../components/view/Button';
import useWrite from '../../hooks/useWrite';
import { showToast } from '../../utils/showToast';

export default function CancelOrderButton({ order }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [sendCancellation] = useCancelOrderMutation();
  const [cancelOrder, { isPending }] = useWrite(sendCancellation, {
    onSuccess: () => showToast(t('orders.cancel.done'), { tone: 'success' }),
  });

  function handleConfirm() {
    setIsConfirming(false);
    cancelOrder(order.id);
  }

  return (
    <>
      {isTransitionAllowed(order, 'cancelled', 'customer') && (
        <Button
          variant="danger"
          label={t('orders.cancel.action')}
          isLoading={isPending}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('orders.cancel.title')}
        message={t('orders.cancel.message')}
        confirmLabel={t('orders.cancel.confirm')}
        cancelLabel={t('orders.cancel.keep')}
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
