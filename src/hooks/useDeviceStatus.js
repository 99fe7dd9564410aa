import { useCallback, useEffect, useState } from 'react';
import useServices from './useServices';

/**
 * Returns `[status, refreshStatus]` for a system setting, such as a permission. It is read again
 * on return to the foreground. `readStatus` must be a stable function; `status` is null at first.
 */
export default function useDeviceStatus(readStatus) {
  const { appState } = useServices();
  const [status, setStatus] = useState(null);
  const refreshStatus = useCallback(
    () => readStatus().then(setStatus),
    [readStatus],
  );

  useEffect(() => {
    refreshStatus();

    return appState.subscribe(isActive => isActive && refreshStatus());
  }, [appState, refreshStatus]);

  return [status, refreshStatus];
}
