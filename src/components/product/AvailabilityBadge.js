import { useTranslation } from 'react-i18next';
import Badge from '../view/Badge';

function getAvailability({ availableQty, inStockAnywhere }, pharmacyId) {
  if (availableQty > 0) {
    return {
      status: pharmacyId ? 'atPharmacy' : 'atFavorite',
      tone: 'success',
    };
  }
  if (!inStockAnywhere) {
    return { status: 'none', tone: 'error' };
  }

  return availableQty === null
    ? { status: 'anywhere', tone: 'success' }
    : { status: 'elsewhere', tone: 'neutral' };
}

/** Pass `pharmacyId` if `product` was requested for a pharmacy other than the favorite. */
export default function AvailabilityBadge({ product, pharmacyId }) {
  const { t } = useTranslation();
  const { status, tone } = getAvailability(product, pharmacyId);

  return <Badge label={t(`product.availability.${status}`)} tone={tone} />;
}
