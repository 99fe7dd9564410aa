import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import { SOURCE_DATA_DIRECTORY } from './directories.js';

function readTable(fileName) {
  const text = readFileSync(path.join(SOURCE_DATA_DIRECTORY, fileName), 'utf8');

  return Papa.parse(text, {
    header: true,
    delimiter: ';',
    skipEmptyLines: true,
  }).data;
}

/** Rows of a product import. `packTemplates` and `packColor` describe their images. */
export const productRows = readTable('products.csv');
export const pharmacyRows = readTable('pharmacies.csv');

/** Returns the first row with this name, which is the name's main form and dosage. */
export function getProductRow(name) {
  const productRow = productRows.find(row => row.name === name);
  if (!productRow) {
    throw new Error(`products.csv has no row with name "${name}"`);
  }
  return productRow;
}
