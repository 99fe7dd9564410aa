import { useTranslation } from 'react-i18next';
import BottomSheet from '../../components/modals/BottomSheet';
import IconButton from '../../components/view/IconButton';
import ListRow from '../../components/view/ListRow';
import useServices from '../../hooks/useServices';
import useSheet from '../../hooks/useSheet';
import { showToast } from '../../utils/showToast';

export default function AttachPhotoButton({ onPick }) {
  const { t } = useTranslation();
  const { imagePicker, systemSettings } = useServices();
  const { sheetProps, openSheet, closeAndRun } = useSheet();

  function showPickerError({ code }) {
    const settingsAction = {
      label: t('chat.photo.openSettings'),
      onPress: () => systemSettings.openAppSettings(),
    };

    showToast(t([`chat.photo.errors.${code}`, 'chat.photo.errors.FAILED']), {
      tone: 'error',
      action: code === 'PERMISSION_DENIED' ? settingsAction : undefined,
    });
  }

  async function pickImage(source) {
    try {
      const image = await imagePicker.pickImage(source);
      if (image) {
        onPick(image);
      }
    } catch (error) {
      showPickerError(error);
    }
  }

  return (
    <>
      <IconButton
        icon="image-outline"
        variant="secondary"
        label={t('chat.composer.attachPhoto')}
        onPress={openSheet}
      />
      <BottomSheet {...sheetProps} title={t('chat.composer.attachPhoto')}>
        <ListRow
          icon="camera-outline"
          title={t('chat.photo.camera')}
          onPress={() => closeAndRun(() => pickImage('camera'))}
        />
        <ListRow
          icon="image-multiple-outline"
          title={t('chat.photo.gallery')}
          onPress={() => closeAndRun(() => pickImage('gallery'))}
        />
      </BottomSheet>
    </>
  );
}
