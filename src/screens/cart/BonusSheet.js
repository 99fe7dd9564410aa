import { createFormValidator } from '@calendula/domain/client/createFormValidator.js';
import { formatInteger } from '@calendula/domain/money.js';
import { bonusSpendSchema } from '@calendula/domain/schemas/cart.js';
import { FormikProvider, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import FormTextField from '../../components/form/FormTextField';
import BottomSheet from '../../components/modals/BottomSheet';
import Button from '../../components/view/Button';

export default function BonusSheet({ quote, onSubmit, ...sheetProps }) {
  const { t } = useTranslation();
  const maxAmount = formatInteger(quote.maxBonusSpend);
  const formSchema = z.object({
    amount: z
      .string()
      .transform(Number)
      .pipe(
        bonusSpendSchema.max(
          quote.maxBonusSpend,
          t('cart.bonuses.tooMany', { amount: maxAmount }),
        ),
      ),
  });

  const form = useFormik({
    enableReinitialize: true,
    initialValues: { amount: String(quote.bonusSpent || '') },
    validate: createFormValidator(formSchema),
    onSubmit: values => onSubmit(formSchema.parse(values).amount),
  });

  return (
    <FormikProvider value={form}>
      <BottomSheet
        title={t('cart.bonuses.title')}
        footer={<Button label={t('common.done')} onPress={form.submitForm} />}
        {...sheetProps}
      >
        <FormTextField
          selectTextOnFocus
          name="amount"
          label={t('cart.bonuses.amount')}
          inputMode="numeric"
          onSubmitEditing={form.submitForm}
        />
        <Button
          variant="secondary"
          label={t('cart.bonuses.maximum', { amount: maxAmount })}
          onPress={() => onSubmit(quote.bonusBalance)}
        />
      </BottomSheet>
    </FormikProvider>
  );
}
