import {
  formatDayMonth,
  formatTime,
} from '@calendula/domain/client/formatDate.js';
import { formatClosingTime } from '@calendula/domain/client/formatOpeningHours.js';
import {
  MS_PER_MINUTE,
  countDaysBetween,
  getMoscowDate,
  toMoscowMoment,
} from '@calendula/domain/moscowTime.js';
import { WEEKDAYS, getOpeningState } from '@calendula/domain/openingHours.js';
import { useTranslation } from 'react-i18next';
import useNow from './useNow';

const APPEARANCE_BY_STATUS = {
  open24h: { tone: 'success', icon: 'weather-night' },
  open: { tone: 'success', icon: 'clock-outline' },
  closingSoon: { tone: 'pending', icon: 'clock-alert-outline' },
  break: { tone: 'pending', icon: 'pause-circle-outline' },
  closed: { tone: 'neutral', icon: 'clock-outline' },
  unknown: { tone: 'neutral', icon: 'help-circle-outline' },
};

function formatOpeningTime(t, opensAt, now) {
  const dayOffset = countDaysBetween(
    getMoscowDate(now),
    getMoscowDate(opensAt),
  );
  const time = formatTime(opensAt);

  if (dayOffset === 0) {
    return t('pharmacies.status.opensToday', { time });
  }
  if (dayOffset === 1) {
    return t('pharmacies.status.opensTomorrow', { time });
  }

  const day =
    dayOffset < WEEKDAYS.length
      ? t(`pharmacies.onWeekday.${toMoscowMoment(opensAt).isoWeekday()}`)
      : formatDayMonth(opensAt);

  return t('pharmacies.status.opensLater', { day, time });
}

function formatLabel(t, { status, changesAt }, now) {
  if (changesAt === null) {
    return t(`pharmacies.status.${status}`);
  }
  if (status === 'closed') {
    return formatOpeningTime(t, changesAt, now);
  }

  return t(`pharmacies.status.${status}`, {
    time: formatClosingTime(formatTime(changesAt)),
    minuteCount: Math.ceil((changesAt - now) / MS_PER_MINUTE),
  });
}

/** Returns the opening state with its `label`, `tone` and `icon`, updated every minute. */
export default function useOpeningStatus(pharmacy) {
  const { t } = useTranslation();
  const now = useNow();
  const state = getOpeningState(pharmacy, now);

  return {
    ...state,
    ...APPEARANCE_BY_STATUS[state.status],
    label: formatLabel(t, state, now),
  };
}
