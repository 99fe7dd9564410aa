import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/view/Screen';
import ScreenHeader from '../../components/view/ScreenHeader';
import CameraFooter from './CameraFooter';
import CameraPreview from './CameraPreview';
import ManualEntry from './ManualEntry';
import useBarcodeLookup from './useBarcodeLookup';
import useCameraAccess from './useCameraAccess';

export default function ScannerScreen() {
  const { t } = useTranslation();
  const cameraAccess = useCameraAccess();
  const lookup = useBarcodeLookup();
  const [isManualEntry, setIsManualEntry] = useState(false);
  const header = <ScreenHeader title={t('scanner.title')} />;

  function showCamera() {
    lookup.clearCode();
    cameraAccess.restartCamera();
    setIsManualEntry(false);
  }

  if (isManualEntry || ['denied', 'failed'].includes(cameraAccess.status)) {
    return (
      <Screen header={header}>
        <ManualEntry
          cameraStatus={cameraAccess.status}
          lookup={lookup}
          onCameraPress={showCamera}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <CameraFooter
          lookup={lookup}
          onManualEntryPress={() => setIsManualEntry(true)}
        />
      }
    >
      <CameraPreview cameraAccess={cameraAccess} lookup={lookup} />
    </Screen>
  );
}
