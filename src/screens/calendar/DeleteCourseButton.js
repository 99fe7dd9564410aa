import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import ConfirmSheet from '../../components/modals/ConfirmSheet';
import IconButton from '../../components/view/IconButton';
import { deleteCourse } from '../../redux/thunks/courseThunks';

export default function DeleteCourseButton({ courseId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const isConfirmedRef = useRef(false);

  function handlePress() {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  // The deletion closes the screen, so it waits until the sheet has closed.
  function handleConfirm() {
    isConfirmedRef.current = true;
    setIsConfirming(false);
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        variant="danger"
        label={t('calendar.form.delete')}
        onPress={handlePress}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('calendar.form.deleteTitle')}
        message={t('calendar.form.deleteMessage')}
        confirmLabel={t('calendar.form.confirmDelete')}
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
        onHidden={() =>
          isConfirmedRef.current && dispatch(deleteCourse(courseId))
        }
      />
    </>
  );
}
