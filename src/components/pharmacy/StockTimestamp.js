import { formatDateTime } from '@calendula/domain/client/formatDate.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsOffline } from '../../redux/slices/networkSlice';
import AppText from '../view/AppText';

/** Says how old a stock row is. Drawn only offline. */
export default function StockTimestamp({ stock }) {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);

  if (!isOffline || !stock.updatedAt) {
    return null;
  }

  return (
    <AppText variant="caption" color="textSecondary">
      {t('pharmacies.stock.asOf', { time: formatDateTime(stock.updatedAt) })}
    </AppText>
  );
}
