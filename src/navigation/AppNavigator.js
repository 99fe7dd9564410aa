import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { selectNavigatorKey } from '../redux/slices/navigationSlice';
import { selectIsOnboarded } from '../redux/slices/settingsSlice';
import OnboardingScreen from '../screens/onboarding/OnboardingScreen';
import { colors } from '../styles/colors';
import TabNavigator from './TabNavigator';
import { stackRoutes } from './stackRoutes';
import useStoreNavigation from './useStoreNavigation';

const Stack = createStackNavigator();

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

export default function AppNavigator({ navigationRef }) {
  const defaultRef = useNavigationContainerRef();
  const containerRef = navigationRef ?? defaultRef;
  const isOnboarded = useSelector(selectIsOnboarded);
  const navigatorKey = useSelector(selectNavigatorKey);
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);

  useStoreNavigation(containerRef, isReady && isOnboarded);

  return (
    <NavigationContainer
      key={navigatorKey}
      ref={containerRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          animation: isMotionReduced ? 'none' : undefined,
        }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {stackRoutes.map(route => (
              <Stack.Screen key={route.name} {...route} />
            ))}
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
