import { Platform } from 'react-native';

/**
 * Gives a system permission the statuses `granted`, `denied` and `undetermined`.
 * Android reports a permission that was never requested, or whose one-time grant
 * has expired, as denied, so there only a stored denial counts as `denied`.
 */
export function createPermission({
  name,
  keyValueStorage,
  getSystemStatus,
  showSystemPrompt,
}) {
  const storageKey = `permission:${name}`;

  async function getAndroidStatus() {
    if ((await getSystemStatus()) === 'granted') {
      await keyValueStorage.removeItem(storageKey);
      return 'granted';
    }

    return (await keyValueStorage.getItem(storageKey)) ?? 'undetermined';
  }

  async function requestAndroidPermission() {
    await showSystemPrompt();

    if ((await getAndroidStatus()) === 'granted') {
      return 'granted';
    }

    await keyValueStorage.setItem(storageKey, 'denied');
    return 'denied';
  }

  async function requestIosPermission() {
    // iOS prompts once; after that the geolocation library never calls back.
    if ((await getSystemStatus()) === 'undetermined') {
      await showSystemPrompt();
    }

    return getSystemStatus();
  }

  return Platform.OS === 'android'
    ? {
        getPermissionStatus: getAndroidStatus,
        requestPermission: requestAndroidPermission,
      }
    : {
        getPermissionStatus: getSystemStatus,
        requestPermission: requestIosPermission,
      };
}
