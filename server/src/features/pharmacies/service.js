import {
  countDaysBetween,
  getMoscowDate,
} from '@calendula/domain/moscowTime.js';
import { recordStaffAction } from '../../platform/audit.js';
import { runInTransaction } from '../../platform/database.js';
import { ApiError, assertFound } from '../../platform/errors.js';
import { findPharmacy } from './queries.js';
import {
  deleteSpecialHours,
  upsertSpecialHours,
} from './specialHoursQueries.js';

const MAX_DAYS_AHEAD = 400;

// A date outside this range is almost always a mistyped year.
function assertUpcomingDate(date, now) {
  const daysAhead = countDaysBetween(getMoscowDate(now), date);

  if (daysAhead < 0 || daysAhead > MAX_DAYS_AHEAD) {
    throw new ApiError(
      422,
      'SPECIAL_HOURS_DATE_OUT_OF_RANGE',
      `date must be 0 to ${MAX_DAYS_AHEAD} days ahead, received ${date}`,
      { maxDaysAhead: MAX_DAYS_AHEAD },
    );
  }
}

export function setSpecialHours({ pool, clock }, { staff, specialHours }) {
  const { pharmacyId, date } = specialHours;
  const now = clock.getNow();
  assertUpcomingDate(date, now);

  return runInTransaction(pool, async client => {
    if (pharmacyId !== null) {
      assertFound(
        await findPharmacy(client, { pharmacyId, now }),
        'PHARMACY_NOT_FOUND',
      );
    }

    const savedHours = await upsertSpecialHours(client, specialHours);
    await recordStaffAction(client, {
      staff,
      action: 'specialHours.set',
      entityId: savedHours.id,
      now,
    });

    return savedHours;
  });
}

export function removeSpecialHours({ pool, clock }, { staff, id }) {
  return runInTransaction(pool, async client => {
    const deletedHours = assertFound(
      await deleteSpecialHours(client, id),
      'SPECIAL_HOURS_NOT_FOUND',
    );
    await recordStaffAction(client, {
      staff,
      action: 'specialHours.delete',
      entityId: id,
      now: clock.getNow(),
    });

    return deletedHours;
  });
}
