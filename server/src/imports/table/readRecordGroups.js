import { isDeepStrictEqual } from 'node:util';
import { CommandError } from '../../platform/command.js';

const MAX_RECORD_COUNT = 1_000_000;

/**
 * Reads a whole table into memory, as a Map from each key to its records. Rows may repeat a key
 * only if they agree in every field outside `variableFieldNames`.
 */
export async function readRecordGroups(
  table,
  keyFieldName,
  variableFieldNames = [],
) {
  const groups = new Map();
  let recordCount = 0;

  function addRecord(record) {
    const group = groups.get(record.values[keyFieldName]);
    if (!group) {
      groups.set(record.values[keyFieldName], [record]);
      return;
    }

    const [{ rowNumber, values }] = group;
    const conflictingNames = Object.keys(values).filter(
      name =>
        !variableFieldNames.includes(name) &&
        !isDeepStrictEqual(values[name], record.values[name]),
    );
    if (conflictingNames.length > 0) {
      table.addError(
        record,
        keyFieldName,
        `is a duplicate of row ${rowNumber} with a different ${conflictingNames.join(', ')}`,
      );
    }
    group.push(record);
  }

  for await (const records of table.readBatches()) {
    recordCount += records.length;
    if (recordCount > MAX_RECORD_COUNT) {
      throw new CommandError(
        `The file is too large: the limit is ${MAX_RECORD_COUNT} rows.`,
      );
    }
    records.forEach(addRecord);
  }
  return groups;
}
