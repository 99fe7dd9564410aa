import { useFormikContext } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import useFormField from '../../hooks/useFormField';
import useOpenPrivacyPolicy from '../../hooks/useOpenPrivacyPolicy';
import Checkbox from '../form/Checkbox';
import FormTextField from '../form/FormTextField';
import Button from '../view/Button';

/** The fields of `useContactForm`. */
export default function ContactFields() {
  const { t } = useTranslation();
  const { initialValues } = useFormikContext();
  const consent = useFormField('personalDataConsent');
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  const phoneInputRef = useRef(null);

  return (
    <>
      <FormTextField
        name="name"
        label={t('profile.contact.name')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => phoneInputRef.current.focus()}
      />
      <FormTextField
        ref={phoneInputRef}
        name="phone"
        label={t('profile.contact.phone')}
        hint={t('profile.contact.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
      {!initialValues.personalDataConsent && (
        <>
          <Checkbox
            label={t('profile.contact.consent')}
            isChecked={consent.value}
            error={consent.error}
            onChange={consent.setValue}
          />
          <Button
            role="link"
            variant="text"
            size="small"
            label={t('profile.about.privacyPolicy')}
            onPress={openPrivacyPolicy}
          />
        </>
      )}
    </>
  );
}
