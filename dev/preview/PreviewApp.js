import { createNavigationContainerRef } from '@react-navigation/native';
import App from '../../App.js';
import { createStore } from '../../src/redux/createStore.js';
import NotificationBanner from '../fakes/browser/NotificationBanner.js';
import { createBrowserServices } from '../fakes/browser/createBrowserServices.js';

const services = createBrowserServices({
  apiUrl: `${window.location.origin}/api`,
});
const store = createStore(services);
const navigationRef = createNavigationContainerRef();

// Read by the side panel, screenshots and browser tests. An unframed window is its own parent.
window.parent.calendulaPreview = { store, services, navigationRef };
window.parent.dispatchEvent(new Event('calendulaPreviewReady'));

export default function PreviewApp() {
  return (
    <>
      <App services={services} store={store} navigationRef={navigationRef} />
      <NotificationBanner notifications={services.notifications} />
    </>
  );
}
