import { formatIntervals } from '@calendula/domain/client/formatOpeningHours.js';
import {
  hasKnownHours,
  listWeekSchedule,
} from '@calendula/domain/openingHours.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/view/AppText';
import ListRow from '../../components/view/ListRow';
import useIsNarrowWindow from '../../hooks/useIsNarrowWindow';
import useNow from '../../hooks/useNow';
import useOpeningStatus from '../../hooks/useOpeningStatus';
import { tones } from '../../styles/colors';

function formatTodayHours(t, pharmacy, now) {
  const { intervals } = listWeekSchedule(pharmacy, now).find(
    day => day.isToday,
  );

  return t('home.pharmacy.today', { hours: formatIntervals(intervals) });
}

export default function FavoritePharmacyRow({ pharmacy }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const isNarrow = useIsNarrowWindow();
  const { status, label, tone } = useOpeningStatus(pharmacy);
  const hasSchedule = hasKnownHours(pharmacy) && status !== 'open24h';

  return (
    <ListRow
      icon="heart"
      title={pharmacy.address}
      subtitle={
        <AppText color="textSecondary">
          {!isNarrow && `${t('home.pharmacy.label')} · `}
          <AppText weight="bold" color={tones[tone].foreground}>
            {label}
          </AppText>
          {hasSchedule && `\n${formatTodayHours(t, pharmacy, now)}`}
        </AppText>
      }
      onPress={() =>
        navigation.navigate('Pharmacy', { pharmacyId: pharmacy.id })
      }
    />
  );
}
