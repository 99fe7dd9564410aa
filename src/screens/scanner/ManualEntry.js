import { useTranslation } from 'react-i18next';
import Button from '../../components/view/Button';
import Notice from '../../components/view/Notice';
import ScreenScrollView from '../../components/view/ScreenScrollView';
import useServices from '../../hooks/useServices';
import BarcodeForm from './BarcodeForm';

export default function ManualEntry({ cameraStatus, lookup, onCameraPress }) {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const cameraAction = {
    label: t('scanner.startCamera'),
    onPress: onCameraPress,
  };

  return (
    <ScreenScrollView>
      {cameraStatus === 'denied' && (
        <Notice
          icon="camera-off-outline"
          title={t('scanner.denied.title')}
          message={t('scanner.denied.message')}
          action={{
            label: t('scanner.denied.action'),
            onPress: () => systemSettings.openAppSettings(),
          }}
        />
      )}
      {cameraStatus === 'failed' && (
        <Notice
          tone="error"
          icon="camera-off-outline"
          title={t('scanner.failed.title')}
          message={t('scanner.failed.message')}
          action={cameraAction}
        />
      )}
      <BarcodeForm lookup={lookup} autoFocus={cameraStatus === 'granted'} />
      {cameraStatus === 'granted' && (
        <Button variant="text" icon="camera-outline" {...cameraAction} />
      )}
    </ScreenScrollView>
  );
}
