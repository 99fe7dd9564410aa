import { parseScannedCode } from '@calendula/domain/barcodes.js';
import { createFormValidator } from '@calendula/domain/client/createFormValidator.js';
import { FormikProvider, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import FormTextField from '../../components/form/FormTextField';
import Button from '../../components/view/Button';
import Card from '../../components/view/Card';
import SectionHeader from '../../components/view/SectionHeader';
import { spacing } from '../../styles/layout';
import LookupError from './LookupError';

const formSchema = z.object({
  code: z
    .string()
    .refine(text => parseScannedCode(text) !== null, 'invalidBarcode'),
});

export default function BarcodeForm({ lookup, autoFocus }) {
  const { t } = useTranslation();
  const form = useFormik({
    initialValues: { code: '' },
    validate: createFormValidator(formSchema),
    onSubmit: ({ code }) => lookup.submitCode(code),
  });
  const hasFailed =
    Boolean(lookup.error) && lookup.code === parseScannedCode(form.values.code);

  return (
    <FormikProvider value={form}>
      <Card style={styles.card}>
        <SectionHeader title={t('scanner.manual.title')} />
        <FormTextField
          name="code"
          label={t('scanner.manual.label')}
          hint={t('scanner.manual.hint')}
          inputMode="numeric"
          autoComplete="off"
          autoFocus={autoFocus}
          onSubmitEditing={form.submitForm}
        />
        {hasFailed ? (
          <LookupError lookup={lookup} />
        ) : (
          <Button
            label={t('scanner.manual.submit')}
            isLoading={lookup.isPending}
            onPress={form.submitForm}
          />
        )}
      </Card>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
