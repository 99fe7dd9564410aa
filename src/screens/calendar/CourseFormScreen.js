import { FormikProvider } from 'formik';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import DiscardChangesSheet from '../../components/modals/DiscardChangesSheet';
import Button from '../../components/view/Button';
import Screen from '../../components/view/Screen';
import ScreenHeader from '../../components/view/ScreenHeader';
import StickyFooter from '../../components/view/StickyFooter';
import { selectCourse } from '../../redux/slices/coursesSlice';
import { showToast } from '../../utils/showToast';
import CourseFields from './CourseFields';
import DeleteCourseButton from './DeleteCourseButton';
import useCourseForm from './useCourseForm';

export default function CourseFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { courseId, product } = route.params ?? {};
  const course = useSelector(state => selectCourse(state, courseId));
  const { form, isSaved, futureStartDate } = useCourseForm({ course, product });

  // The course may also be deleted on another device while this form is open.
  const isClosed = isSaved || Boolean(course?.deletedAt);

  const openCalendar = useEffectEvent(() => {
    showToast(t(isSaved ? 'calendar.form.saved' : 'calendar.form.deleted'));
    navigation.popTo('Calendar', {
      date: isSaved ? futureStartDate : undefined,
    });
  });

  // Navigates after the render in which `hasChanges` becomes false.
  useEffect(() => {
    if (isClosed) {
      openCalendar();
    }
  }, [isClosed]);

  return (
    <FormikProvider value={form}>
      <Screen
        background="surface"
        offlineMessage={t('calendar.offline')}
        header={
          <ScreenHeader
            title={t(
              course ? 'calendar.form.editTitle' : 'calendar.form.addTitle',
            )}
            hasCartButton={false}
            trailing={course && <DeleteCourseButton courseId={course.id} />}
          />
        }
        footer={
          <StickyFooter>
            <Button label={t('calendar.form.save')} onPress={form.submitForm} />
          </StickyFooter>
        }
      >
        <CourseFields
          product={course?.product ?? product}
          isEditing={Boolean(course)}
        />
      </Screen>
      <DiscardChangesSheet
        hasChanges={form.dirty && !isClosed}
        message={t('calendar.form.discardMessage')}
      />
    </FormikProvider>
  );
}
