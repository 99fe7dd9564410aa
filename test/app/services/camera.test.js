import './support/mockDeviceLibraries';
import { render, screen } from '@testing-library/react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { createFakeKeyValueStorage } from '../../../dev/fakes/createFakeStorages';
import CodeScannerView from '../../../src/services/CodeScannerView';
import { createCameraService } from '../../../src/services/createCameraService';
import { setPlatform } from './support/setPlatform';

function createCamera(
  platform,
  systemStatus,
  keyValueStorage = createFakeKeyValueStorage(),
) {
  setPlatform(platform);
  Camera.getCameraPermissionStatus.mockReturnValue(systemStatus);

  return createCameraService({ keyValueStorage });
}

function renderScanner(props, device = { hasTorch: true, neutralZoom: 1 }) {
  useCameraDevice.mockReturnValue(device);
  render(<CodeScannerView isActive {...props} />);

  return screen.UNSAFE_queryByType(Camera)?.props;
}

test.each([
  ['ios', 'not-determined', 'undetermined'],
  ['ios', 'restricted', 'denied'],
  ['ios', 'denied', 'denied'],
  ['ios', 'granted', 'granted'],
  ['android', 'denied', 'undetermined'],
  ['android', 'granted', 'granted'],
])(
  'on %s, reports the system status %s as %s before any request',
  async (platform, systemStatus, expected) => {
    expect(
      await createCamera(platform, systemStatus).getPermissionStatus(),
    ).toBe(expected);
  },
);

test('keeps an Android denial across a restart', async () => {
  const keyValueStorage = createFakeKeyValueStorage();
  await createCamera('android', 'denied', keyValueStorage).requestPermission();

  expect(
    await createCamera(
      'android',
      'denied',
      keyValueStorage,
    ).getPermissionStatus(),
  ).toBe('denied');
});

test('reports an expired one-time Android grant as undetermined', async () => {
  const camera = createCamera('android', 'denied');
  await camera.requestPermission();
  Camera.getCameraPermissionStatus.mockReturnValueOnce('granted');
  await camera.requestPermission();

  expect(await camera.getPermissionStatus()).toBe('undetermined');
});

test('scans retail barcodes and DataMatrix', () => {
  expect(renderScanner().codeScanner.codeTypes).toEqual([
    'ean-13',
    'ean-8',
    'upc-a',
    'data-matrix',
  ]);
});

test('passes on the raw text of each decoded code in a frame', () => {
  const onCodeScanned = jest.fn();

  renderScanner({ onCodeScanned }).codeScanner.onCodeScanned([
    { value: '\u001d010460702776652421abc' },
    { type: 'ean-8' },
    { value: '4607027766524' },
  ]);

  expect(onCodeScanned.mock.calls).toEqual([
    ['\u001d010460702776652421abc'],
    ['4607027766524'],
  ]);
});

test.each([
  { isActive: true, hasTorch: true, expected: 'on' },
  { isActive: true, hasTorch: false, expected: 'off' },
  { isActive: false, hasTorch: true, expected: 'off' },
])(
  'sets the torch $expected when isActive is $isActive and hasTorch is $hasTorch',
  ({ isActive, hasTorch, expected }) => {
    expect(
      renderScanner({ isActive, isTorchOn: true }, { hasTorch }).torch,
    ).toBe(expected);
  },
);

test('reports a device with no camera as unavailable', () => {
  const onError = jest.fn();

  renderScanner({ onError }, null);

  expect(onError.mock.calls).toMatchObject([[{ code: 'UNAVAILABLE' }]]);
});

test.each([
  ['permission/camera-permission-denied', 'PERMISSION_DENIED'],
  ['device/camera-already-in-use', 'FAILED'],
])('reports the camera error %s as %s', (code, expected) => {
  const onError = jest.fn();

  renderScanner({ onError }).onError({ code, message: 'Camera error' });

  expect(onError.mock.lastCall[0].code).toBe(expected);
});
