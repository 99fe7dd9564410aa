import { specialHoursInputSchema } from '@calendula/domain/schemas/pharmacies.js';
import { z } from 'zod';

export const EMPTY_SPECIAL_HOURS_VALUES = {
  date: '',
  pharmacyId: '',
  mode: 'open',
  intervals: [{ open: '10:00', close: '18:00' }],
};

export function toSpecialHoursValues({ date, pharmacyId, intervals }) {
  const schedule = intervals.length > 0 ? { intervals } : { mode: 'closed' };

  return {
    ...EMPTY_SPECIAL_HOURS_VALUES,
    ...schedule,
    date,
    pharmacyId: pharmacyId ?? '',
  };
}

function toSpecialHoursInput({ date, pharmacyId, mode, intervals }) {
  return {
    date,
    pharmacyId: pharmacyId || null,
    intervals: mode === 'open' ? intervals : [],
  };
}

export const specialHoursFormSchema = z.preprocess(
  toSpecialHoursInput,
  specialHoursInputSchema,
);
