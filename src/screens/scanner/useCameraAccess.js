import { useEffect, useState } from 'react';
import useDeviceStatus from '../../hooks/useDeviceStatus';
import useIsScreenVisible from '../../hooks/useIsScreenVisible';
import useServices from '../../hooks/useServices';

/** Requests the camera permission. `status` is that permission's, or `failed` after a camera error. */
export default function useCameraAccess() {
  const { camera } = useServices();
  const isVisible = useIsScreenVisible();
  const [permissionStatus, refreshPermissionStatus] = useDeviceStatus(
    camera.getPermissionStatus,
  );
  const [errorStatus, setErrorStatus] = useState(null);

  useEffect(() => {
    camera.requestPermission().then(refreshPermissionStatus);
  }, [camera, refreshPermissionStatus]);

  // Another app may have released the camera, or the permission may have been granted.
  useEffect(() => {
    if (isVisible) {
      setErrorStatus(null);
    }
  }, [isVisible]);

  return {
    status: errorStatus ?? permissionStatus,
    isVisible,
    handleError: error =>
      setErrorStatus(error.code === 'PERMISSION_DENIED' ? 'denied' : 'failed'),
    restartCamera: () => setErrorStatus(null),
  };
}
