import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import BottomSheet from '../../components/modals/BottomSheet';
import IconButton from '../../components/view/IconButton';
import ListRow from '../../components/view/ListRow';
import useServices from '../../hooks/useServices';
import { showToast } from '../../utils/showToast';

export default function AttachPhotoButton({ onPick }) {
  const { t } = useTranslation();
  const { imagePicker, systemSettings } = useServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const sourceRef = useRef(null);

  function openSheet() {
    Keyboard.dismiss();
    sourceRef.current = null;
    setIsSheetVisible(true);
  }

  function selectSource(source) {
    sourceRef.current = source;
    setIsSheetVisible(false);
  }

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

  async function pickImage() {
    try {
      const image =
        sourceRef.current && (await imagePicker.pickImage(sourceRef.current));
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
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('chat.composer.attachPhoto')}
        onClose={() => setIsSheetVisible(false)}
        onHidden={pickImage}
      >
        <ListRow
          icon="camera-outline"
          title={t('chat.photo.camera')}
          onPress={() => selectSource('camera')}
        />
        <ListRow
          icon="image-multiple-outline"
          title={t('chat.photo.gallery')}
          onPress={() => selectSource('gallery')}
        />
      </BottomSheet>
    </>
  );
}
