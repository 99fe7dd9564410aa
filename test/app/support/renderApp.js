/* eslint-env jest */
import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, waitFor } from '@testing-library/react-native';
import App from '../../../App';
import { startStore } from './startStore';

async function mountApp(testStore, route) {
  const navigationRef = createNavigationContainerRef();
  const { unmount } = render(
    <App
      services={testStore.services}
      store={testStore.store}
      navigationRef={navigationRef}
    />,
  );
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));

  function openRoute(name, params) {
    act(() => {
      if (name.endsWith('Tab')) {
        navigationRef.navigate('Tabs', { screen: name, params }, { pop: true });
      } else {
        navigationRef.navigate(name, params);
      }
    });
  }

  if (route) {
    openRoute(route.name, route.params);
  }

  return {
    ...testStore,
    navigate: openRoute,
    goBack: () => act(() => navigationRef.goBack()),
    getRoute: () => navigationRef.getCurrentRoute(),

    async restart({ route: nextRoute, ...options } = {}) {
      unmount();

      return mountApp(await testStore.restart(options), nextRoute);
    },
  };
}

/**
 * Renders the whole app and opens `route` (`{name, params}`). `beforeRender(app)` prepares the
 * store or the fakes; the other options are those of `startStore`.
 */
export async function renderApp({ route, beforeRender, ...options }) {
  const testStore = await startStore(options);
  await beforeRender?.(testStore);

  return mountApp(testStore, route);
}
