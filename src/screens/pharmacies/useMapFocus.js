import { CITY_VIEW } from '@calendula/domain/schemas/mapBridge.js';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector } from 'react-redux';
import { isOnMap } from '../../components/map/isOnMap';
import useFavoritePharmacy from '../../hooks/useFavoritePharmacy';
import usePharmacy from '../../hooks/usePharmacy';
import { selectPosition } from '../../redux/slices/locationSlice';

const PHARMACY_ZOOM = 13;
const DISTRICT_ZOOM = 12;

function createView({ lat, lng }, zoom) {
  return { center: { lat, lng }, zoom };
}

/**
 * Holds the map's view and selection. The map opens on `pharmacyId`, else the favorite,
 * else the user's position, else the city, and follows the first match of `searchText`.
 */
export default function useMapFocus({ pharmacyId, matches, searchText }) {
  const { pharmacy: requestedPharmacy } = usePharmacy(pharmacyId);
  const { pharmacy: favoritePharmacy } = useFavoritePharmacy();
  const initialPharmacy = requestedPharmacy ?? favoritePharmacy;
  const position = useSelector(selectPosition);
  const [selectedId, setSelectedId] = useState(null);
  const [view, setView] = useState(CITY_VIEW);

  const showPosition = useEffectEvent(() => {
    if (position && isOnMap(position) && view === CITY_VIEW && !selectedId) {
      setView(createView(position, DISTRICT_ZOOM));
    }
  });

  const showInitialPharmacy = useEffectEvent(() => {
    if (initialPharmacy && initialPharmacy.id !== selectedId) {
      setSelectedId(initialPharmacy.id);
      setView(createView(initialPharmacy, PHARMACY_ZOOM));
    }
  });

  const showFirstMatch = useEffectEvent(() => {
    if (searchText && matches.length > 0) {
      setSelectedId(null);
      setView(createView(matches[0], DISTRICT_ZOOM));
    }
  });

  useEffect(() => showPosition(), [position]);
  useEffect(() => showInitialPharmacy(), [initialPharmacy?.id]);
  useEffect(() => showFirstMatch(), [searchText]);

  return {
    view,
    selectedPharmacy: matches.find(({ id }) => id === selectedId) ?? null,
    selectPharmacy: setSelectedId,
    showPoint: point => setView(createView(point, PHARMACY_ZOOM)),
  };
}
