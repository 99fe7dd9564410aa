import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import ConfirmSheet from '../../components/modals/ConfirmSheet';
import IconButton from '../../components/view/IconButton';
import useSheet from '../../hooks/useSheet';
import { deleteCourse } from '../../redux/thunks/courseThunks';

export default function DeleteCourseButton({ courseId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { sheetProps, openSheet, closeAndRun } = useSheet();

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        variant="danger"
        label={t('calendar.form.delete')}
        onPress={openSheet}
      />
      <ConfirmSheet
        isDestructive
        {...sheetProps}
        title={t('calendar.form.deleteTitle')}
        message={t('calendar.form.deleteMessage')}
        confirmLabel={t('calendar.form.confirmDelete')}
        onConfirm={() => closeAndRun(() => dispatch(deleteCourse(courseId)))}
      />
    </>
  );
}
