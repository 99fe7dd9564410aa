import {
  NavigationContainer,
  createNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { configureStore } from '@reduxjs/toolkit';
import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import useRequireSignIn from '../../../src/hooks/useRequireSignIn';
import sessionReducer, {
  signedIn,
} from '../../../src/redux/slices/sessionSlice';

const Stack = createStackNavigator();

function renderRequireSignIn() {
  const store = configureStore({ reducer: { session: sessionReducer } });
  const navigationRef = createNavigationContainerRef();
  const action = jest.fn();

  const { result } = renderHook(useRequireSignIn, {
    wrapper: ({ children }) => (
      <Provider store={store}>
        <NavigationContainer ref={navigationRef}>
          <Stack.Navigator
            screenOptions={{ animation: 'none', headerShown: false }}
          >
            <Stack.Screen name="Cart">{() => children}</Stack.Screen>
            <Stack.Screen name="SignIn">{() => null}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </Provider>
    ),
  });

  return {
    action,
    requestAction: () => act(async () => result.current(action)),
    signIn: () => act(async () => store.dispatch(signedIn({ id: '1' }))),
    goBack: () => act(async () => navigationRef.goBack()),
  };
}

test('runs the action at once for a signed-in user', async () => {
  const { action, requestAction, signIn } = renderRequireSignIn();
  await signIn();

  await requestAction();

  expect(action).toHaveBeenCalledTimes(1);
});

test("defers a guest's action until sign-in closes", async () => {
  const { action, requestAction, signIn, goBack } = renderRequireSignIn();

  await requestAction();
  await signIn();
  expect(action).not.toHaveBeenCalled();

  await goBack();
  expect(action).toHaveBeenCalledTimes(1);
});

test('discards the action when the guest cancels sign-in', async () => {
  const { action, requestAction, signIn, goBack } = renderRequireSignIn();

  await requestAction();
  await goBack();
  await signIn();

  expect(action).not.toHaveBeenCalled();
});
