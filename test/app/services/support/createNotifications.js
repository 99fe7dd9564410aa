import './mockDeviceLibraries';
import notifee from '@notifee/react-native';
import { createFakeClock } from '../../../../dev/fakes/createFakeClock';
import { createFakeKeyValueStorage } from '../../../../dev/fakes/createFakeStorages';
import { createNotificationService } from '../../../../src/services/createNotificationService';
import { setPlatform } from './setPlatform';

/** Creates the real notification adapter over notifee's mock. */
export function createNotifications({
  platform = 'android',
  clock = createFakeClock(),
  launchDetail = null,
} = {}) {
  setPlatform(platform);
  notifee.getInitialNotification.mockResolvedValue(launchDetail);

  return createNotificationService({
    clock,
    keyValueStorage: createFakeKeyValueStorage(),
  });
}
