import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import useServices from './useServices';

/** True while the screen is focused and the app is in the foreground. */
export default function useIsScreenVisible() {
  const { appState } = useServices();
  const isFocused = useIsFocused();
  const [isAppActive, setIsAppActive] = useState(true);

  useEffect(() => appState.subscribe(setIsAppActive), [appState]);

  return isFocused && isAppActive;
}
