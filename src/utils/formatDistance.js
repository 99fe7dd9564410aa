import i18n from '../i18n';

const METERS_PER_KILOMETER = 1000;
const PRECISION_METERS = 10;

/** `300 м`, `1,1 км` or `12 км` */
export function formatDistance(distanceMeters) {
  const meters =
    Math.max(1, Math.round(distanceMeters / PRECISION_METERS)) *
    PRECISION_METERS;
  if (meters < METERS_PER_KILOMETER) {
    return i18n.t('common.distance.meters', { meters });
  }

  const [kilometers, tenths] = (distanceMeters / METERS_PER_KILOMETER)
    .toFixed(1)
    .split('.');

  return tenths === '0'
    ? i18n.t('common.distance.kilometers', { kilometers })
    : i18n.t('common.distance.fractionalKilometers', { kilometers, tenths });
}
