/**
 * Reports each new key of `groups` that is a stored key less its leading zeros. Excel drops them
 * from a numeric cell, and the upsert would create a duplicate.
 */
export function checkLeadingZeros(
  table,
  { groups, keyFieldName, storedIdsByKey },
) {
  for (const storedKey of storedIdsByKey.keys()) {
    const unpaddedKey = /^0+(\d+)$/.exec(storedKey)?.[1];

    if (
      groups.has(unpaddedKey) &&
      !groups.has(storedKey) &&
      !storedIdsByKey.has(unpaddedKey)
    ) {
      table.addError(
        groups.get(unpaddedKey)[0],
        keyFieldName,
        `is the stored ${storedKey} without its leading zeros; format the column as Text, or add --force if it is new`,
      );
    }
  }
}
