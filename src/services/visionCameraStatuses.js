/** The app's permission status for each of vision-camera's. */
export const VISION_CAMERA_STATUSES = {
  granted: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
};
