import { pipeline } from 'node:stream/promises';
import { from as copyFrom } from 'pg-copy-streams';

const CHUNK_ROW_COUNT = 100;

function formatValue(value) {
  if (Array.isArray(value)) {
    const elements = value.map(text => `"${text.replace(/["\\]/g, '\\$&')}"`);
    return formatValue(`{${elements}}`);
  }
  return typeof value === 'string'
    ? value.replace(/[\\\t\n\r]/g, '\\$&')
    : (value ?? '\\N');
}

function* generateChunks(rows, getValues) {
  for (let start = 0; start < rows.length; start += CHUNK_ROW_COUNT) {
    yield rows
      .slice(start, start + CHUNK_ROW_COUNT)
      .map(row => `${getValues(row).map(formatValue).join('\t')}\n`)
      .join('');
  }
}

/** Streams rows into a table. PostgreSQL stores one chunk while `getValues` computes the next. */
export async function copyRows(client, { table, columns, rows, getValues }) {
  await pipeline(
    generateChunks(rows, getValues),
    client.query(copyFrom(`COPY ${table} (${columns}) FROM STDIN`)),
  );
}
