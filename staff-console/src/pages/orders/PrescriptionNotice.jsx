import { mdiPrescription } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';

export default function PrescriptionNotice({ order }) {
  const { t } = useTranslation();
  const names = order.lines.filter(line => line.rx).map(line => line.name);

  return names.length > 0 ? (
    <Notice tone="info" icon={mdiPrescription} title={t('orders.prescription')}>
      {names.join(', ')}
    </Notice>
  ) : null;
}
