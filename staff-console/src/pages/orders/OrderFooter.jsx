import { getNextOrderStatus } from '@calendula/domain/orderStatus.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeOrderStatusMutation } from '../../api/ordersApi';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import AmountDue from './AmountDue';
import CancellationDialog from './CancellationDialog';
import HandoverDialog from './HandoverDialog';
import NextStepButton from './NextStepButton';

export default function OrderFooter({ order }) {
  const { t } = useTranslation();
  const [changeStatus, statusChange] = useChangeOrderStatusMutation();
  const [dialogName, setDialogName] = useState(null);

  const nextStatus = getNextOrderStatus(order);
  const closeDialog = () => setDialogName(null);

  function openDialog(name) {
    statusChange.reset();
    setDialogName(name);
  }

  function handleNextStep() {
    if (nextStatus === 'completed') {
      openDialog('handover');
    } else {
      changeStatus({ orderId: order.id, status: nextStatus });
    }
  }

  return (
    <footer className="pane__footer">
      <ErrorNotice message={statusChange.error?.message} />
      {nextStatus && (
        <div className="order-actions">
          <AmountDue order={order} />
          <Button variant="plain" onClick={() => openDialog('cancellation')}>
            {t('orders.cancellation.action')}
          </Button>
          <NextStepButton
            order={order}
            isBusy={statusChange.isLoading}
            onClick={handleNextStep}
          />
        </div>
      )}
      {dialogName === 'handover' && (
        <HandoverDialog order={order} onClose={closeDialog} />
      )}
      {dialogName === 'cancellation' && (
        <CancellationDialog order={order} onClose={closeDialog} />
      )}
    </footer>
  );
}
