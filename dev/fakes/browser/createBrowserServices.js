import { createFakeAppState } from '../createFakeAppState';
import { createFakeClock } from '../createFakeClock';
import { createFakeLocationService } from '../createFakeLocationService';
import { createFakeNetwork } from '../createFakeNetwork';
import { createFakeNotificationService } from '../createFakeNotificationService';
import { createFakePermission } from '../createFakePermission';
import { createFakeServices } from '../createFakeServices';
import { createFakeTokenStorage } from '../createFakeStorages';
import { createFakeSystemSettings } from '../createFakeSystemSettings';
import BrowserCodeScannerView from './BrowserCodeScannerView';
import BrowserDatePicker from './BrowserDatePicker';
import BrowserWebView from './BrowserWebView';
import { createBrowserImagePicker } from './createBrowserImagePicker';

const NOTIFICATION_POLL_INTERVAL_MS = 1000;

const keyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

function createStoredPermission(name) {
  const key = `permission:${name}`;

  return createFakePermission({
    initialStatus: localStorage.getItem(key) ?? 'undetermined',
    onChange: status => localStorage.setItem(key, status),
  });
}

function createBrowserNetwork() {
  const network = createFakeNetwork();
  window.addEventListener('online', () => network.setConnected(true));
  window.addEventListener('offline', () => network.setConnected(false));

  return network;
}

function createBrowserAppState() {
  const appState = createFakeAppState();
  document.addEventListener('visibilitychange', () =>
    appState.setActive(!document.hidden),
  );

  return appState;
}

export function createBrowserServices({ apiUrl }) {
  const clock = createFakeClock();
  const notifications = createFakeNotificationService(
    clock,
    createStoredPermission('notifications'),
  );
  setInterval(
    notifications.fireDueNotifications,
    NOTIFICATION_POLL_INTERVAL_MS,
  );

  return createFakeServices({
    apiUrl,
    clock,
    notifications,
    keyValueStorage,
    tokenStorage: createFakeTokenStorage(keyValueStorage),
    network: createBrowserNetwork(),
    appState: createBrowserAppState(),
    location: createFakeLocationService(createStoredPermission('location')),
    imagePicker: createBrowserImagePicker(),
    systemSettings: {
      ...createFakeSystemSettings(),
      async openUrl(url) {
        window.open(url, '_blank', 'noopener');
      },
    },
    camera: {
      ...createStoredPermission('camera'),
      CodeScannerView: BrowserCodeScannerView,
    },
    WebView: BrowserWebView,
    DatePicker: BrowserDatePicker,
  });
}
