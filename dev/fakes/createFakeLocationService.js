import { DeviceError } from '../../src/services/DeviceError';
import { createFakePermission } from './createFakePermission';

const CENTRAL_MOSCOW = { lat: 55.7601, lng: 37.615 };

export function createFakeLocationService(permission = createFakePermission()) {
  let position = CENTRAL_MOSCOW;

  return {
    ...permission,

    async getCurrentPosition() {
      if ((await permission.getPermissionStatus()) !== 'granted') {
        throw new DeviceError(
          'PERMISSION_DENIED',
          'Location permission is not granted',
        );
      }
      if (!position) {
        throw new DeviceError('UNAVAILABLE', 'No location provider is enabled');
      }

      return position;
    },

    /** A null position stands for disabled location services. */
    setPosition(nextPosition) {
      position = nextPosition;
    },
  };
}
