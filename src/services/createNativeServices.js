import { appState } from './appState';
import { config } from './config';
import { createCameraService } from './createCameraService';
import { createImagePicker } from './createImagePicker';
import { createLocationService } from './createLocationService';
import { createNetworkService } from './createNetworkService';
import { createNotificationService } from './createNotificationService';
import { createPushService } from './createPushService';
import { createSocket } from './createSocket';
import DatePicker from './DatePicker';
import { keyValueStorage } from './keyValueStorage';
import { systemSettings } from './systemSettings';
import { tokenStorage } from './tokenStorage';
import WebView from './WebView';

export function createNativeServices() {
  const clock = { getNow: () => new Date() };
  const socket = createSocket(config.apiUrl);
  const notifications = createNotificationService({ clock, keyValueStorage });
  const camera = createCameraService({ keyValueStorage });

  return {
    config,
    clock,
    fetch,
    tokenStorage,
    keyValueStorage,
    network: createNetworkService(config),
    appState,
    socket,
    push: createPushService({ socket, notifications }),
    location: createLocationService({ keyValueStorage }),
    notifications,
    imagePicker: createImagePicker({ camera }),
    systemSettings,
    camera,
    WebView,
    DatePicker,
  };
}
