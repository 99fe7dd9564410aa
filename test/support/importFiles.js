import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, beforeEach } from 'node:test';
import writeExcelFile from 'write-excel-file/node';
import { runImport } from '../../server/src/imports/runImport.js';
import { setUpTestServer } from './setUpTestServer.js';

const RESET_QUERY = `
  DELETE FROM stock;
  DELETE FROM stock_imports;
  DELETE FROM products;
  DELETE FROM pharmacies;
  DELETE FROM service_area`;

export function joinLines(lines, newline = '\r\n') {
  return lines.map(line => line + newline).join('');
}

/** Returns the bytes of a workbook, given `{sheetName: rows}`. */
export function createWorkbook(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'dd.mm.yyyy',
  }));

  return writeExcelFile(sheets).toBuffer();
}

/** Starts a server and returns it with file helpers. By default each test begins with no imported data. */
export async function setUpImportTests({ shouldResetData = true } = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'calendula-import-'));
  const server = await setUpTestServer();

  if (shouldResetData) {
    beforeEach(() => server.context.pool.query(RESET_QUERY));
  }
  after(() => rm(directory, { recursive: true }));

  /** `content` is bytes, text or an array of lines. Returns the file's path. */
  async function writeImportFile(fileName, content) {
    const filePath = path.join(directory, fileName);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(
      filePath,
      Array.isArray(content) ? joinLines(content) : content,
    );

    return filePath;
  }

  async function importFile(
    type,
    content,
    { fileName = 'import.csv', context = server.context, ...options } = {},
  ) {
    const filePath = await writeImportFile(fileName, content);

    return runImport(context, { type, filePath, ...options });
  }

  async function selectValues(text) {
    return (await server.queryRows(text)).map(Object.values);
  }

  return { server, directory, writeImportFile, importFile, selectValues };
}
