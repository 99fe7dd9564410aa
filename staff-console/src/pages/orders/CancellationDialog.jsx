import { cancellationReasonSchema } from '@calendula/domain/schemas/orders.js';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useChangeOrderStatusMutation } from '../../api/ordersApi';
import FormDialog from '../../components/dialogs/FormDialog';
import FormField from '../../components/form/FormField';
import ReasonPresets from './ReasonPresets';

const cancellationSchema = z.object({ reason: cancellationReasonSchema });

export default function CancellationDialog({ order, onClose }) {
  const { t } = useTranslation();
  const [changeStatus] = useChangeOrderStatusMutation();
  const { id: orderId, number } = order;

  return (
    <FormDialog
      title={t('orders.cancellation.title', { number })}
      submitLabel={t('orders.cancellation.action')}
      submitVariant="danger"
      cancelLabel={t('orders.cancellation.keep')}
      successMessage={t('orders.cancellation.done', { number })}
      initialValues={{ reason: '' }}
      schema={cancellationSchema}
      onSubmit={({ reason }) =>
        changeStatus({ orderId, status: 'cancelled', reason })
      }
      onClose={onClose}
    >
      <FormField
        name="reason"
        as="textarea"
        rows={3}
        label={t('orders.cancellation.reason')}
        hint={t('orders.cancellation.reasonHint')}
      />
      <ReasonPresets />
    </FormDialog>
  );
}
