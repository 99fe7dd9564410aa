import { codeRequestSchema } from '@calendula/domain/schemas/auth.js';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import Form from '../../components/form/Form';
import FormField from '../../components/form/FormField';
import useSchemaForm from '../../hooks/useSchemaForm';

export default function EmailForm({ initialEmail, onSubmit }) {
  const { t } = useTranslation();
  const form = useSchemaForm({
    initialValues: { email: initialEmail },
    schema: codeRequestSchema,
    onSubmit,
  });

  return (
    <Form form={form} className="stack">
      <h2>{t('signIn.title')}</h2>
      <p className="secondary">{t('signIn.emailHint')}</p>
      <FormField
        name="email"
        type="email"
        label={t('signIn.email')}
        autoComplete="email"
        autoFocus
      />
      <ErrorNotice message={form.status} />
      <Button type="submit" variant="primary" isBusy={form.isSubmitting}>
        {t('signIn.requestCode')}
      </Button>
    </Form>
  );
}
