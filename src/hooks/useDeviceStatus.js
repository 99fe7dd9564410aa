import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import useServices from './useServices';

/**
 * Returns `[status, refreshStatus]` for a system setting, such as a permission. It is read again
 * on return to the screen or the foreground. `readStatus` must be stable; `status` is null at first.
 */
export default function useDeviceStatus(readStatus) {
  const { appState } = useServices();
  const [status, setStatus] = useState(null);
  const refreshStatus = useCallback(
    () => readStatus().then(setStatus),
    [readStatus],
  );

  useFocusEffect(
    useCallback(() => {
      refreshStatus();

      return appState.subscribe(isActive => isActive && refreshStatus());
    }, [appState, refreshStatus]),
  );

  return [status, refreshStatus];
}
