import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import Logo from './src/components/artwork/Logo';
import ToastHost from './src/components/modals/ToastHost';
import ErrorBoundary from './src/components/view/ErrorBoundary';
import useIsStoreReady from './src/hooks/useIsStoreReady';
import { ServicesContext } from './src/hooks/useServices';
import i18n from './src/i18n';
import AppNavigator from './src/navigation/AppNavigator';
import { colors } from './src/styles/colors';

const LAUNCH_LOGO_SIZE = 120;

/** `navigationRef` is optional and comes from `createNavigationContainerRef()`. */
export default function App({ services, store, navigationRef }) {
  const isStoreReady = useIsStoreReady(store);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="dark-content" />
      <ServicesContext value={services}>
        <Provider store={store}>
          <I18nextProvider i18n={i18n}>
            <SafeAreaProvider>
              <ErrorBoundary>
                {isStoreReady ? (
                  <AppNavigator navigationRef={navigationRef} />
                ) : (
                  <Logo size={LAUNCH_LOGO_SIZE} style={styles.launchLogo} />
                )}
                <ToastHost />
              </ErrorBoundary>
            </SafeAreaProvider>
          </I18nextProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.surface },
  launchLogo: { margin: 'auto' },
});
