import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import useServices from '../../hooks/useServices';
import { updatePosition } from '../../redux/slices/locationSlice';
import { showToast } from '../../utils/showToast';
import { isOnMap } from './isOnMap';

/** `locateDevice` passes the device's position to `onLocate`, or tells the user why it cannot. */
export default function useLocate(onLocate) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { location, systemSettings } = useServices();
  const [isLocating, setIsLocating] = useState(false);

  function handlePosition(position) {
    if (isOnMap(position)) {
      onLocate(position);
    } else {
      showToast(t('pharmacies.map.outsideMap'), { tone: 'info' });
    }
  }

  function handlePositionError() {
    showToast(t('pharmacies.map.locationFailed'), { tone: 'error' });
  }

  async function locateDevice() {
    const permissionStatus = await location.requestPermission();
    if (permissionStatus !== 'granted') {
      showToast(t('pharmacies.map.locationDenied'), {
        tone: 'info',
        action: {
          label: t('pharmacies.map.openSettings'),
          onPress: () => systemSettings.openAppSettings(),
        },
      });
      return;
    }

    setIsLocating(true);
    await dispatch(updatePosition())
      .unwrap()
      .then(handlePosition, handlePositionError);
    setIsLocating(false);
  }

  return { locateDevice, isLocating };
}
