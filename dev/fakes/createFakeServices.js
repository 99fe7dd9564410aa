import { createPushService } from '../../src/services/createPushService';
import { createSocket } from '../../src/services/createSocket';
import { createFakeAppState } from './createFakeAppState';
import { createFakeCamera } from './createFakeCamera';
import { createFakeClock } from './createFakeClock';
import { createFakeImagePicker } from './createFakeImagePicker';
import { createFakeLocationService } from './createFakeLocationService';
import {
  createFakeFetch,
  createFakeNetwork,
  createFakeTransport,
} from './createFakeNetwork';
import { createFakeNotificationService } from './createFakeNotificationService';
import {
  createFakeKeyValueStorage,
  createFakeTokenStorage,
} from './createFakeStorages';
import { createFakeSystemSettings } from './createFakeSystemSettings';
import { createFakeWebView } from './createFakeWebView';
import FakeDatePicker from './FakeDatePicker';

/** Fakes the device only: `fetch`, `socket` and `push` reach the real server at `apiUrl`. */
export function createFakeServices({
  apiUrl,
  clock = createFakeClock(),
  network = createFakeNetwork(),
  socket = createSocket(apiUrl, createFakeTransport(network)),
  notifications = createFakeNotificationService(clock),
  ...overrides
}) {
  return {
    config: { apiUrl, appVersion: '1.0.0' },
    clock,
    fetch: createFakeFetch(network),
    tokenStorage: createFakeTokenStorage(),
    keyValueStorage: createFakeKeyValueStorage(),
    network,
    appState: createFakeAppState(),
    socket,
    push: createPushService({ socket, notifications }),
    location: createFakeLocationService(),
    notifications,
    imagePicker: createFakeImagePicker(),
    systemSettings: createFakeSystemSettings(),
    camera: createFakeCamera(),
    WebView: createFakeWebView(),
    DatePicker: FakeDatePicker,
    ...overrides,
  };
}
