import { createFormValidator } from '@calendula/domain/client/createFormValidator.js';
import { enteredCouponCodeSchema } from '@calendula/domain/schemas/cart.js';
import { FormikProvider, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';
import { useGetCouponsQuery } from '../../api/couponsApi';
import FormTextField from '../../components/form/FormTextField';
import CouponCard from '../../components/loyalty/CouponCard';
import BottomSheet from '../../components/modals/BottomSheet';
import Button from '../../components/view/Button';
import SectionHeader from '../../components/view/SectionHeader';
import { selectIsSignedIn } from '../../redux/slices/sessionSlice';
import { applyCoupon } from '../../redux/thunks/cartThunks';

const formSchema = z.object({
  code: enteredCouponCodeSchema.refine(Boolean, 'required'),
});

export default function CouponSheet({ isVisible, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isSignedIn = useSelector(selectIsSignedIn);
  const { currentData: coupons = [] } = useGetCouponsQuery(undefined, {
    skip: !isSignedIn,
  });

  const form = useFormik({
    initialValues: { code: '' },
    validate: createFormValidator(formSchema),
    validateOnBlur: false,
    onSubmit: async ({ code }, { setFieldError }) => {
      const { error } = await dispatch(applyCoupon(code));
      if (error) {
        setFieldError('code', error.message);
      } else {
        onClose();
      }
    },
  });

  async function submitCoupon({ code }) {
    await form.setFieldValue('code', code);
    await form.submitForm();
  }

  return (
    <FormikProvider value={form}>
      <BottomSheet
        isVisible={isVisible}
        title={t('cart.coupon.title')}
        onClose={onClose}
        onHidden={form.resetForm}
      >
        <FormTextField
          name="code"
          label={t('cart.coupon.code')}
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={form.submitForm}
        />
        <Button
          label={t('cart.coupon.apply')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
        {coupons.length > 0 && <SectionHeader title={t('cart.coupon.own')} />}
        {coupons.map(coupon => (
          <CouponCard
            key={coupon.code}
            isOnSurface
            coupon={coupon}
            onApply={() => submitCoupon(coupon)}
          />
        ))}
      </BottomSheet>
    </FormikProvider>
  );
}
