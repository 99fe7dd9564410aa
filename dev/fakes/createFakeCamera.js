import { useEffect } from 'react';
import { View } from 'react-native';
import { createEmitter } from '../../src/services/createEmitter';
import { DeviceError } from '../../src/services/DeviceError';
import { createFakePermission } from './createFakePermission';

export function createFakeCamera() {
  const codeEmitter = createEmitter();
  const errorEmitter = createEmitter();

  function CodeScannerView({
    isActive,
    isTorchOn,
    onCodeScanned,
    onError,
    style,
  }) {
    useEffect(
      () => (isActive ? codeEmitter.subscribe(onCodeScanned) : undefined),
      [isActive, onCodeScanned],
    );
    useEffect(() => errorEmitter.subscribe(onError), [onError]);

    return (
      <View
        testID="code-scanner"
        isActive={isActive}
        isTorchOn={isTorchOn}
        style={style}
      />
    );
  }

  return {
    ...createFakePermission(),
    CodeScannerView,

    scanCode(rawText) {
      codeEmitter.emit(rawText);
    },
    emitError(code) {
      errorEmitter.emit(new DeviceError(code, `Camera failed with ${code}`));
    },
  };
}
