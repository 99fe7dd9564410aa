import { formatFullDate } from '@calendula/domain/client/formatDate.js';
import { findCouponError } from '@calendula/domain/coupons.js';
import { formatInteger, formatKopecks } from '@calendula/domain/money.js';
import { useTranslation } from 'react-i18next';
import { useDeleteCouponMutation } from '../../api/couponsApi';
import Badge from '../../components/Badge';
import RowActions from '../../components/layout/RowActions';

export default function CouponRow({ coupon, now, onEdit }) {
  const { t } = useTranslation();
  const [deleteCoupon, deletion] = useDeleteCouponMutation();
  const { code, value, minTotalKopecks, cardBarcode } = coupon;

  const isExpired =
    findCouponError({ coupon, subtotalKopecks: minTotalKopecks, now })?.code ===
    'COUPON_EXPIRED';

  return (
    <tr>
      <td className="admin-table__title">
        <strong>{code}</strong>
        <p className="secondary">{coupon.title}</p>
        <span className="badges">
          {coupon.personal && (
            <Badge tone="accent">
              {t('common.personalCard', { cardBarcode })}
            </Badge>
          )}
          {!coupon.personal && !coupon.listed && (
            <Badge tone="neutral">{t('coupons.unlisted')}</Badge>
          )}
        </span>
      </td>
      <td>
        <strong>
          {coupon.discountType === 'percent'
            ? `${value}%`
            : formatKopecks(value)}
        </strong>
        {minTotalKopecks > 0 && (
          <p className="secondary">
            {t('coupons.minTotal', { amount: formatKopecks(minTotalKopecks) })}
          </p>
        )}
      </td>
      <td>
        <p>{formatFullDate(coupon.validUntil)}</p>
        {isExpired && <Badge tone="neutral">{t('coupons.expired')}</Badge>}
      </td>
      <td>{formatInteger(coupon.redemptionCount)}</td>
      <RowActions
        name={code}
        deletionWarning={t('coupons.deletionWarning')}
        deletion={deletion}
        onEdit={onEdit}
        onDelete={() => deleteCoupon(code)}
      />
    </tr>
  );
}
