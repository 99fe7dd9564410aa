import { parseOpeningHours } from '@calendula/domain/openingHoursText.js';
import { normalizePhone } from '@calendula/domain/phone.js';
import { savePharmacies } from '../features/pharmacies/importQueries.js';
import { getPharmacyIdsByCode } from '../features/stock/importQueries.js';
import { checkLeadingZeros } from './checkLeadingZeros.js';
import { PHARMACY_LAYOUT } from './layouts.js';
import { openTable } from './table/openTable.js';
import { readRecordGroups } from './table/readRecordGroups.js';
import { runImportTransaction } from './transactions.js';
import { hasSwappedCoordinates, isInRussia } from './values/coordinates.js';

const UNKNOWN_HOURS = { hours: null, is24h: false };
const PHONE_SEPARATOR_PATTERN = /[,;\n]|доб/i;

function readHours(table, record) {
  const { hours: text } = record.values;
  if (!text) {
    return text === null ? UNKNOWN_HOURS : {};
  }

  const { error, ...openingHours } = parseOpeningHours(text);
  if (error) {
    table.addWarning(
      record,
      'hours',
      `${error}; the hours are saved as unknown`,
    );
    return UNKNOWN_HOURS;
  }
  return openingHours;
}

function readPhone(table, record) {
  const { phone: text } = record.values;
  if (!text) {
    return text;
  }

  const [firstNumber, ...otherParts] = text.split(PHONE_SEPARATOR_PATTERN);
  const phone = normalizePhone(firstNumber);
  if (!phone) {
    table.addError(
      record,
      'phone',
      'must be a Russian phone number with its area code, as in "+7 495 123-45-67"',
    );
  } else if (otherParts.some(Boolean)) {
    table.addWarning(record, 'phone', `only ${phone} is saved`);
  }
  return phone;
}

function checkCoordinates(table, record) {
  const { lat, lng } = record.values;

  if (hasSwappedCoordinates({ lat, lng })) {
    table.addError(
      record,
      'lat',
      `lat ${lat} and lng ${lng} are swapped; Moscow is at lat 55.75, lng 37.62`,
    );
  } else if (!isInRussia({ lat, lng })) {
    table.addError(
      record,
      'lat',
      `the point at lat ${lat}, lng ${lng} is outside Russia`,
    );
  }
}

export async function importPharmacies({ pool }, options) {
  const table = await openTable(PHARMACY_LAYOUT, options);
  const groups = await readRecordGroups(table, 'code');

  const pharmacies = [...groups.values()].map(([record]) => {
    checkCoordinates(table, record);
    return {
      ...record.values,
      ...readHours(table, record),
      phone: readPhone(table, record),
    };
  });
  if (!options.isForced) {
    const storedIdsByKey = await getPharmacyIdsByCode(pool);
    checkLeadingZeros(table, { groups, keyFieldName: 'code', storedIdsByKey });
  }
  options.report.assertNoErrors();

  options.onProgress({ stage: 'saving', count: pharmacies.length });
  return runImportTransaction(pool, client =>
    savePharmacies(client, pharmacies),
  );
}
