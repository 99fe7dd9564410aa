import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FormTextField from '../../components/form/FormTextField';
import ProductImage from '../../components/product/ProductImage';
import Notice from '../../components/view/Notice';
import ScreenScrollView from '../../components/view/ScreenScrollView';
import SectionHeader from '../../components/view/SectionHeader';
import { sizes, spacing } from '../../styles/layout';
import DurationField from './DurationField';
import StartDateField from './StartDateField';
import TimesField from './TimesField';

export default function CourseFields({ product, isEditing }) {
  const { t } = useTranslation();
  const { errors, isSubmitting, submitCount } = useFormikContext();
  const scrollViewRef = useRef(null);
  const doseRef = useRef(null);
  const timesOffsetRef = useRef(0);

  const scrollToFirstError = useEffectEvent(() => {
    if (errors.title || errors.dose) {
      scrollViewRef.current.scrollTo({ y: 0 });
    } else if (errors.timesOfDay) {
      scrollViewRef.current.scrollTo({ y: timesOffsetRef.current });
    } else if (errors.startDate || errors.days) {
      scrollViewRef.current.scrollToEnd();
    }
  });

  useEffect(() => {
    if (!isSubmitting) {
      scrollToFirstError();
    }
  }, [isSubmitting, submitCount]);

  function handleTimesLayout({ nativeEvent }) {
    timesOffsetRef.current = nativeEvent.layout.y;
  }

  return (
    <ScreenScrollView ref={scrollViewRef}>
      <View style={styles.titleRow}>
        {product && <ProductImage product={product} size={sizes.textField} />}
        <FormTextField
          name="title"
          label={t('calendar.form.title')}
          placeholder={t('calendar.form.titlePlaceholder')}
          enterKeyHint="next"
          submitBehavior="submit"
          style={styles.title}
          onSubmitEditing={() => doseRef.current.focus()}
        />
      </View>
      <FormTextField
        ref={doseRef}
        name="dose"
        label={t('calendar.form.dose')}
        placeholder={t('calendar.form.dosePlaceholder')}
        autoCapitalize="none"
        enterKeyHint="done"
      />
      <View style={styles.times} onLayout={handleTimesLayout}>
        <SectionHeader title={t('calendar.form.times')} />
        <TimesField name="timesOfDay" />
      </View>
      <SectionHeader title={t('calendar.form.period')} />
      <StartDateField name="startDate" />
      <DurationField />
      {isEditing && <Notice message={t('calendar.form.editHint')} />}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  times: { marginTop: spacing.sm },
});
