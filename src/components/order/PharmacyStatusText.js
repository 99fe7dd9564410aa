import useOpeningStatus from '../../hooks/useOpeningStatus';
import { tones } from '../../styles/colors';
import { formatDistance } from '../../utils/formatDistance';
import AppText from '../view/AppText';

/** `Открыто до 22:00 · 300 м`, for use inside other text. */
export default function PharmacyStatusText({ pharmacy }) {
  const { label, tone } = useOpeningStatus(pharmacy);

  return (
    <AppText color="textSecondary">
      <AppText color={tones[tone].foreground}>{label}</AppText>
      {pharmacy.distanceMeters !== null &&
        ` · ${formatDistance(pharmacy.distanceMeters)}`}
    </AppText>
  );
}
