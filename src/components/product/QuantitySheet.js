import { createFormValidator } from '@calendula/domain/client/createFormValidator.js';
import { qtySchema } from '@calendula/domain/schemas/cart.js';
import { FormikProvider, useFormik } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import FormTextField from '../form/FormTextField';
import BottomSheet from '../modals/BottomSheet';
import AppText from '../view/AppText';
import Button from '../view/Button';

const formSchema = z.object({
  qty: z.string().transform(Number).pipe(qtySchema),
});

/** Opens when mounted; the parent unmounts it in `onHidden`. */
export default function QuantitySheet({
  qty,
  productName,
  onSubmit,
  onHidden,
}) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const [isVisible, setIsVisible] = useState(true);

  const form = useFormik({
    initialValues: { qty: String(qty) },
    validate: createFormValidator(formSchema),
    onSubmit: values => {
      onSubmit(formSchema.parse(values).qty);
      setIsVisible(false);
    },
  });

  return (
    <FormikProvider value={form}>
      <BottomSheet
        isVisible={isVisible}
        title={t('common.quantity.title')}
        footer={<Button label={t('common.done')} onPress={form.submitForm} />}
        onClose={() => setIsVisible(false)}
        onShown={() => inputRef.current?.focus()}
        onHidden={onHidden}
      >
        <AppText color="textSecondary" numberOfLines={2}>
          {productName}
        </AppText>
        <FormTextField
          selectTextOnFocus
          ref={inputRef}
          name="qty"
          label={t('common.quantity.label')}
          inputMode="numeric"
          onSubmitEditing={form.submitForm}
        />
      </BottomSheet>
    </FormikProvider>
  );
}
