import { couponSchema } from '@calendula/domain/schemas/coupons.js';
import { Field, useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import FormField from '../../components/form/FormField';
import FormSegmentedControl from '../../components/form/FormSegmentedControl';

export default function CouponFields({ isNew }) {
  const { t } = useTranslation();
  const { values } = useFormikContext();

  return (
    <>
      {isNew && (
        <FormField
          name="code"
          label={t('coupons.fields.code')}
          hint={t('coupons.fields.codeHint')}
          autoCapitalize="characters"
        />
      )}
      <FormField name="title" label={t('common.fields.title')} />
      <FormSegmentedControl
        name="discountType"
        label={t('coupons.fields.discountType')}
        options={couponSchema.shape.discountType.options}
        getOptionLabel={type => t(`coupons.discountTypes.${type}`)}
      />
      <div className="field-row">
        <FormField
          name="value"
          errorText={
            values.discountType === 'percent'
              ? t('validation.invalidPercent')
              : null
          }
          inputMode="decimal"
          label={t(`coupons.fields.${values.discountType}`)}
        />
        <FormField
          name="minTotalKopecks"
          inputMode="decimal"
          label={t('coupons.fields.minTotal')}
          placeholder="0"
        />
      </div>
      <div className="field-row">
        <FormField
          name="validUntil"
          type="date"
          label={t('common.fields.lastDay')}
        />
        <FormField
          name="cardBarcode"
          inputMode="numeric"
          label={t('common.fields.card')}
          hint={t('common.fields.cardHint')}
        />
      </div>
      {!values.cardBarcode.trim() && (
        <label className="checkbox-field">
          <Field type="checkbox" name="listed" />
          {t('coupons.fields.listed')}
        </label>
      )}
    </>
  );
}
