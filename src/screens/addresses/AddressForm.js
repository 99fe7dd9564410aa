import { useNavigation } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FormTextField from '../../components/form/FormTextField';
import DiscardChangesSheet from '../../components/modals/DiscardChangesSheet';
import Button from '../../components/view/Button';
import Screen from '../../components/view/Screen';
import ScreenScrollView from '../../components/view/ScreenScrollView';
import StickyFooter from '../../components/view/StickyFooter';
import AddressPointNotice from './AddressPointNotice';
import AddressPointPicker from './AddressPointPicker';
import useAddressForm from './useAddressForm';

export default function AddressForm({ header, address, selectForCart }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const apartmentRef = useRef(null);
  const commentRef = useRef(null);
  const { form, isSaving, isSaved } = useAddressForm({
    address,
    selectForCart,
  });

  // Navigates after the render in which `hasChanges` becomes false.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  const footer = (
    <StickyFooter>
      <Button
        label={t('addresses.form.save')}
        isLoading={isSaving || isSaved}
        onPress={form.submitForm}
      />
    </StickyFooter>
  );

  // The map is outside the scroll view, which would otherwise take its drags.
  return (
    <FormikProvider value={form}>
      <Screen header={header} footer={footer} background="surface">
        <View style={styles.map}>
          <AddressPointPicker name="point" />
        </View>
        <AddressPointNotice name="point" />
        <ScreenScrollView style={styles.fields}>
          <FormTextField
            name="line"
            label={t('addresses.form.line')}
            autoComplete="street-address"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => apartmentRef.current.focus()}
          />
          <FormTextField
            ref={apartmentRef}
            name="apartment"
            label={t('addresses.form.apartment')}
            autoComplete="address-line2"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => commentRef.current.focus()}
          />
          <FormTextField
            ref={commentRef}
            name="comment"
            label={t('addresses.form.comment')}
            enterKeyHint="done"
          />
        </ScreenScrollView>
      </Screen>
      <DiscardChangesSheet
        hasChanges={form.dirty && !isSaved}
        message={t('addresses.form.discardMessage')}
      />
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  // The map gives up its height first when the keyboard opens.
  map: { flexGrow: 1, flexShrink: 2, flexBasis: 280, overflow: 'hidden' },
  fields: { flexGrow: 0 },
});
