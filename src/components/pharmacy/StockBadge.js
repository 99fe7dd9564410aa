import { useTranslation } from 'react-i18next';
import Badge from '../view/Badge';
import { describeStock } from './describeStock';

export default function StockBadge({ qty, style }) {
  const { t } = useTranslation();

  return <Badge {...describeStock(t, qty)} style={style} />;
}
