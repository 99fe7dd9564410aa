import { FormikProvider } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ContactFields from '../../components/account/ContactFields';
import useContactForm from '../../components/account/useContactForm';
import DiscardChangesSheet from '../../components/modals/DiscardChangesSheet';
import Button from '../../components/view/Button';
import Screen from '../../components/view/Screen';
import ScreenHeader from '../../components/view/ScreenHeader';
import ScreenScrollView from '../../components/view/ScreenScrollView';
import StickyFooter from '../../components/view/StickyFooter';

export default function ProfileFormScreen({ navigation }) {
  const { t } = useTranslation();
  const [isSaved, setIsSaved] = useState(false);
  const { form, isSaving } = useContactForm(() => setIsSaved(true));

  // Navigates after the render in which `hasChanges` becomes false.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <Screen
      background="surface"
      header={
        <ScreenHeader
          title={t('profile.contact.title')}
          hasCartButton={false}
        />
      }
      footer={
        <StickyFooter>
          <Button
            label={t('profile.contact.save')}
            isLoading={isSaving}
            onPress={form.submitForm}
          />
        </StickyFooter>
      }
    >
      <ScreenScrollView>
        <FormikProvider value={form}>
          <ContactFields />
        </FormikProvider>
      </ScreenScrollView>
      <DiscardChangesSheet
        hasChanges={form.dirty && !isSaved}
        message={t('profile.contact.discardMessage')}
      />
    </Screen>
  );
}
