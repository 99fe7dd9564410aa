import { useTranslation } from 'react-i18next';
import Badge from '../view/Badge';

export default function PrescriptionBadge({ rx }) {
  const { t } = useTranslation();

  return rx ? (
    <Badge label={t('product.rx')} tone="info" />
  ) : (
    <Badge label={t('product.otc')} tone="success" />
  );
}
