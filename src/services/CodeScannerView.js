import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCodeScanner,
} from 'react-native-vision-camera';
import { DeviceError } from './DeviceError';

// iOS has no UPC-A type: vision-camera reads it as an EAN-13 with a leading zero.
const CODE_TYPES = ['ean-13', 'ean-8', 'upc-a', 'data-matrix'];

function convertCameraError({ code, message }) {
  return new DeviceError(
    code === 'permission/camera-permission-denied'
      ? 'PERMISSION_DENIED'
      : 'FAILED',
    `${code}: ${message}`,
  );
}

export default function CodeScannerView({
  isActive,
  isTorchOn,
  onCodeScanned,
  onError,
  style,
}) {
  const device = useCameraDevice('back');
  const codeScanner = useCodeScanner({
    codeTypes: CODE_TYPES,
    onCodeScanned: codes =>
      codes
        .filter(code => code.value)
        .forEach(code => onCodeScanned(code.value)),
  });

  const reportMissingDevice = useEffectEvent(() =>
    onError(new DeviceError('UNAVAILABLE', 'The device has no back camera')),
  );
  useEffect(() => {
    if (!device) {
      reportMissingDevice();
    }
  }, [device]);

  if (!device) {
    return <View style={style} />;
  }

  return (
    <Camera
      device={device}
      isActive={isActive}
      torch={isActive && isTorchOn && device.hasTorch ? 'on' : 'off'}
      // A multi-lens camera starts on its ultra-wide lens by default.
      zoom={device.neutralZoom}
      codeScanner={codeScanner}
      onError={error => onError(convertCameraError(error))}
      // The default SurfaceView ignores the stack navigator's transforms.
      androidPreviewViewType="texture-view"
      style={style}
    />
  );
}
