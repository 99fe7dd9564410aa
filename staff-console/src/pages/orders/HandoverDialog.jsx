import { PICKUP_CODE_LENGTH } from '@calendula/domain/orderStatus.js';
import { pickupCodeSchema } from '@calendula/domain/schemas/orders.js';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useChangeOrderStatusMutation } from '../../api/ordersApi';
import FormDialog from '../../components/dialogs/FormDialog';
import CodeField from '../../components/form/CodeField';
import AmountDue from './AmountDue';
import PrescriptionNotice from './PrescriptionNotice';

const SCHEMAS_BY_ORDER_TYPE = {
  pickup: z.object({ pickupCode: pickupCodeSchema }),
  delivery: z.object({}),
};

export default function HandoverDialog({ order, onClose }) {
  const { t } = useTranslation();
  const [changeStatus] = useChangeOrderStatusMutation();
  const { id: orderId, number, type } = order;

  return (
    <FormDialog
      title={t(`orders.handover.${type}.title`, { number })}
      submitLabel={t(`orders.handover.${type}.submit`)}
      successMessage={t(`orders.handover.${type}.done`, { number })}
      initialValues={{ pickupCode: '' }}
      schema={SCHEMAS_BY_ORDER_TYPE[type]}
      isDiscardable
      onSubmit={values =>
        changeStatus({ ...values, orderId, status: 'completed' })
      }
      onClose={onClose}
    >
      <PrescriptionNotice order={order} />
      {type === 'pickup' && (
        <CodeField
          name="pickupCode"
          label={t('orders.handover.code')}
          hint={t('orders.handover.codeHint')}
          length={PICKUP_CODE_LENGTH}
        />
      )}
      <AmountDue order={order} />
    </FormDialog>
  );
}
