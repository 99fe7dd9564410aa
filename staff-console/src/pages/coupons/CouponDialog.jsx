import { useTranslation } from 'react-i18next';
import {
  useCreateCouponMutation,
  useUpdateCouponMutation,
} from '../../api/couponsApi';
import FormDialog from '../../components/dialogs/FormDialog';
import CouponFields from './CouponFields';
import {
  couponFormSchema,
  EMPTY_COUPON_VALUES,
  toCouponValues,
} from './couponForm';

/** A null `coupon` creates one. */
export default function CouponDialog({ coupon, onClose }) {
  const { t } = useTranslation();
  const [createCoupon] = useCreateCouponMutation();
  const [updateCoupon] = useUpdateCouponMutation();

  return (
    <FormDialog
      title={
        coupon ? t('coupons.edit', { code: coupon.code }) : t('coupons.create')
      }
      size="medium"
      successMessage={t('coupons.saved')}
      initialValues={coupon ? toCouponValues(coupon) : EMPTY_COUPON_VALUES}
      schema={couponFormSchema}
      onSubmit={coupon ? updateCoupon : createCoupon}
      onClose={onClose}
    >
      <CouponFields isNew={!coupon} />
    </FormDialog>
  );
}
