import { calculateDistanceMeters } from '@calendula/domain/geo.js';
import { lruMemoize } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { useGetPharmaciesQuery } from '../api/pharmaciesApi';
import { selectPosition } from '../redux/slices/locationSlice';

const addressCollator = new Intl.Collator('ru', { numeric: true });

// Memoized outside the hook, so that all mounted screens share one sort.
const sortPharmacies = lruMemoize((pharmacies, position) =>
  (pharmacies ?? [])
    .map(pharmacy => ({
      ...pharmacy,
      distanceMeters: position && calculateDistanceMeters(position, pharmacy),
    }))
    .sort((left, right) =>
      position
        ? left.distanceMeters - right.distanceMeters
        : addressCollator.compare(left.address, right.address),
    ),
);

/**
 * Returns the active pharmacies, nearest first. Without a position their
 * `distanceMeters` is null and they are sorted by address.
 */
export default function usePharmacies() {
  const query = useGetPharmaciesQuery();
  const position = useSelector(selectPosition);

  return { query, pharmacies: sortPharmacies(query.currentData, position) };
}
