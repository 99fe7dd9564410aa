import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import { createPermission } from './createPermission';
import { DeviceError } from './DeviceError';
import { VISION_CAMERA_STATUSES } from './visionCameraStatuses';

const POSITION_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 120_000;
const ERROR_CODES = { 1: 'PERMISSION_DENIED', 2: 'UNAVAILABLE', 3: 'TIMEOUT' };

async function getSystemStatus() {
  if (Platform.OS === 'android') {
    // The user may grant only the approximate location, which is enough to sort pharmacies.
    const isGranted = await PermissionsAndroid.check(
      PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
    );

    return isGranted ? 'granted' : 'denied';
  }

  // The geolocation library cannot read the status without prompting.
  return VISION_CAMERA_STATUSES[Camera.getLocationPermissionStatus()];
}

function showSystemPrompt() {
  if (Platform.OS === 'android') {
    return PermissionsAndroid.requestMultiple([
      PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
      PermissionsAndroid.PERMISSIONS.ACCESS_FINE_LOCATION,
    ]);
  }

  // The second callback reports a denial; the caller reads the resulting status.
  return new Promise(resolve =>
    Geolocation.requestAuthorization(resolve, resolve),
  );
}

function requestPosition() {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      ({ code, message }) =>
        reject(new DeviceError(ERROR_CODES[code] ?? 'FAILED', message)),
      {
        enableHighAccuracy: false,
        timeout: POSITION_TIMEOUT_MS,
        maximumAge: MAX_POSITION_AGE_MS,
      },
    );
  });
}

export function createLocationService({ keyValueStorage }) {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    // The platform's provider also works on phones without Google Play services.
    locationProvider: 'android',
  });

  const permission = createPermission({
    name: 'location',
    keyValueStorage,
    getSystemStatus,
    showSystemPrompt,
  });

  return {
    ...permission,

    async getCurrentPosition() {
      const status = await permission.getPermissionStatus();
      if (status !== 'granted') {
        throw new DeviceError(
          'PERMISSION_DENIED',
          `Location permission status is ${status}`,
        );
      }

      return requestPosition();
    },
  };
}
