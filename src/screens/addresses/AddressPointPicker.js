import { CITY_VIEW } from '@calendula/domain/schemas/mapBridge.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useGetServiceAreaQuery } from '../../api/pharmaciesApi';
import MapView from '../../components/map/MapView';
import useFormField from '../../hooks/useFormField';

const ADDRESS_ZOOM = 14;

export default function AddressPointPicker({ name }) {
  const { t } = useTranslation();
  const { value: point, setValue: setPoint } = useFormField(name);
  const { currentData: serviceArea } = useGetServiceAreaQuery();
  const [view, setView] = useState(
    point ? { center: point, zoom: ADDRESS_ZOOM } : CITY_VIEW,
  );

  function setPointAndZoomIn(center) {
    setPoint(center);
    setView({ center, zoom: ADDRESS_ZOOM });
  }

  // A first tap, at city zoom, is too coarse to hit a building.
  function handleMapPress(pressedPoint) {
    Keyboard.dismiss();
    if (point) {
      setPoint(pressedPoint);
    } else {
      setPointAndZoomIn(pressedPoint);
    }
  }

  return (
    <MapView
      view={view}
      pin={point}
      serviceArea={serviceArea}
      locateLabel={t('addresses.form.locate')}
      onLocate={setPointAndZoomIn}
      onMapPress={handleMapPress}
      onPinMove={setPoint}
    />
  );
}
