import { getDayStatus, listDayDoses } from '@calendula/domain/doses.js';
import { getLocalDate } from '@calendula/domain/localTime.js';
import { addDays } from '@calendula/domain/moscowTime.js';

/** Returns the DayButton props of `dayCount` days from `firstDate`. */
export function describeDays(
  { calendar, now, selectedDate },
  firstDate,
  dayCount,
) {
  const today = getLocalDate(now);

  return Array.from({ length: dayCount }, (_, index) => {
    const date = addDays(firstDate, index);

    return {
      date,
      status: getDayStatus(listDayDoses(calendar, date), now),
      isToday: date === today,
      isSelected: date === selectedDate,
    };
  });
}
