import './support/mockDeviceLibraries';
import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import { createFakeKeyValueStorage } from '../../../dev/fakes/createFakeStorages';
import { createLocationService } from '../../../src/services/createLocationService';
import { setPlatform } from './support/setPlatform';

function createLocation(iosStatus = 'granted') {
  Camera.getLocationPermissionStatus.mockReturnValue(iosStatus);

  return createLocationService({
    keyValueStorage: createFakeKeyValueStorage(),
  });
}

test('returns the position as lat and lng', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 55.75, longitude: 37.62 } }),
  );

  expect(await createLocation().getCurrentPosition()).toEqual({
    lat: 55.75,
    lng: 37.62,
  });
});

test.each([
  [1, 'PERMISSION_DENIED'],
  [2, 'UNAVAILABLE'],
  [3, 'TIMEOUT'],
  [4, 'FAILED'],
])('reports position error %d as %s', async (code, expected) => {
  Geolocation.getCurrentPosition.mockImplementation((onSuccess, onError) =>
    onError({ code }),
  );

  await expect(createLocation().getCurrentPosition()).rejects.toMatchObject({
    code: expected,
  });
});

test('rejects without a position request when the permission is undetermined', async () => {
  await expect(
    createLocation('not-determined').getCurrentPosition(),
  ).rejects.toMatchObject({
    code: 'PERMISSION_DENIED',
  });
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
});

test('resolves to denied when the user declines the iOS prompt', async () => {
  Geolocation.requestAuthorization.mockImplementationOnce(
    (onSuccess, onError) => {
      Camera.getLocationPermissionStatus.mockReturnValue('denied');
      onError({ code: 1 });
    },
  );

  expect(await createLocation('not-determined').requestPermission()).toBe(
    'denied',
  );
});

test('resolves a repeated iOS request, for which the library never calls back', async () => {
  expect(await createLocation('denied').requestPermission()).toBe('denied');
});

test('accepts an approximate location on Android', async () => {
  setPlatform('android');
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(
      async name => name === 'android.permission.ACCESS_COARSE_LOCATION',
    );

  expect(await createLocation().requestPermission()).toBe('granted');
});
