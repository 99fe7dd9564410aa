import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import ContactFields from '../../components/account/ContactFields';
import useContactForm from '../../components/account/useContactForm';
import Button from '../../components/view/Button';
import StepLayout from './StepLayout';

export default function ContactStep({ onSaved }) {
  const { t } = useTranslation();
  const { form, isSaving } = useContactForm(onSaved);

  return (
    <FormikProvider value={form}>
      <StepLayout
        title={t('signIn.contact.title')}
        message={t('signIn.contact.message')}
      >
        <ContactFields />
        <Button
          label={t('signIn.contact.submit')}
          isLoading={isSaving}
          onPress={form.submitForm}
        />
      </StepLayout>
    </FormikProvider>
  );
}
