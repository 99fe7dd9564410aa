import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import useServices from '../../hooks/useServices';

/** Requests the camera permission. `status` is `pending`, `granted`, `denied` or `failed`. */
export default function useCameraAccess() {
  const { camera, appState } = useServices();
  const isFocused = useIsFocused();
  const [isAppActive, setIsAppActive] = useState(true);
  const [status, setStatus] = useState('pending');

  useEffect(() => {
    function applyPermission(permissionStatus) {
      setStatus(permissionStatus === 'granted' ? 'granted' : 'denied');
    }

    camera.requestPermission().then(applyPermission);

    // The permission may have changed in the system settings.
    return appState.subscribe(isActive => {
      setIsAppActive(isActive);
      if (isActive) {
        camera.getPermissionStatus().then(applyPermission);
      }
    });
  }, [camera, appState]);

  return {
    status,
    isVisible: isFocused && isAppActive,
    handleError: error =>
      setStatus(error.code === 'PERMISSION_DENIED' ? 'denied' : 'failed'),
    restartCamera: () => setStatus('granted'),
  };
}
