import { getSuccessBody } from '../createApiClient.js';
import { ADMIN } from './testLogins.js';

const PUBLIC_HOLIDAYS = [
  '01-01',
  '01-07',
  '02-23',
  '03-08',
  '05-01',
  '05-09',
  '06-12',
  '11-04',
];

function getNextHolidayDate(today) {
  const currentYear = new Date(today).getUTCFullYear();

  return [currentYear, currentYear + 1]
    .flatMap(year =>
      PUBLIC_HOLIDAYS.map(monthAndDay => `${year}-${monthAndDay}`),
    )
    .find(date => date > today);
}

/** Shortens the next public holiday's hours everywhere except in the 24-hour pharmacies. */
export async function loadSampleHoliday({ today, signIn }) {
  const { api } = await signIn(ADMIN);
  const date = getNextHolidayDate(today);
  const pharmacies = getSuccessBody(await api.get('/pharmacies')).items;

  async function setHours(pharmacyId, interval) {
    getSuccessBody(
      await api.put('/staff/special-hours', {
        pharmacyId,
        date,
        intervals: [interval],
      }),
    );
  }

  await setHours(null, { open: '10:00', close: '18:00' });
  for (const { id } of pharmacies.filter(pharmacy => pharmacy.is24h)) {
    await setHours(id, { open: '00:00', close: '24:00' });
  }
}
