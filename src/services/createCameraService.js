import { Camera } from 'react-native-vision-camera';
import CodeScannerView from './CodeScannerView';
import { createPermission } from './createPermission';
import { VISION_CAMERA_STATUSES } from './visionCameraStatuses';

export function createCameraService({ keyValueStorage }) {
  const permission = createPermission({
    name: 'camera',
    keyValueStorage,
    getSystemStatus: async () =>
      VISION_CAMERA_STATUSES[Camera.getCameraPermissionStatus()],
    showSystemPrompt: () => Camera.requestCameraPermission(),
  });

  return { ...permission, CodeScannerView };
}
