import path from 'node:path';
import { parseArgs } from 'node:util';
import { formatIssue } from '../src/imports/createImportReport.js';
import { IMPORT_TYPES, runImport } from '../src/imports/runImport.js';
import { systemClock } from '../src/platform/clock.js';
import { CommandError, runCommand } from '../src/platform/command.js';
import { readConfig } from '../src/platform/config.js';
import { createPool } from '../src/platform/database.js';
import { createLogger } from '../src/platform/logger.js';
import { applyMigrations } from '../src/platform/migrations.js';

const USAGE = `Usage: npm run import -- TYPE FILE [OPTIONS]
  TYPE                   ${IMPORT_TYPES.join(', ')}
  FILE                   CSV or XLSX; GeoJSON for service-area; may be gzipped (.gz)
  --column FIELD=HEADER  read FIELD from this column; #3 is the third, and no HEADER ignores FIELD
  --sheet NAME           the sheet to read, if several hold a table
  --pharmacy CODE        the pharmacy of a whole stock file
  --force                import a file that looks damaged`;

const PROGRESS_INTERVAL_MS = 1000;

const STAGE_LABELS = {
  reading: 'Rows read',
  images: 'Products with images stored',
  comparing: 'Rows to compare with the stored stock',
  saving: 'Rows to save',
};

const COUNT_LABELS = {
  createdCount: 'created',
  updatedCount: 'updated',
  unchangedCount: 'unchanged',
  rowCount: 'rows read',
  skippedCount: 'rows skipped',
  pharmacyCount: 'pharmacies',
  changedCount: 'stock rows changed',
  zeroedCount: 'of them zeroed',
  geometryCount: 'geometries',
};

function parseColumnOption(option) {
  const match = /^([^=]+)=(.*)$/s.exec(option);
  if (!match) {
    throw new CommandError(
      `--column must be FIELD=HEADER, received "${option}"`,
    );
  }
  return [match[1].trim(), match[2].trim()];
}

function parseCommandLine() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      column: { type: 'string', multiple: true, default: [] },
      sheet: { type: 'string' },
      pharmacy: { type: 'string' },
      force: { type: 'boolean' },
    },
  });

  const [type, file] = positionals;
  if (positionals.length !== 2 || !IMPORT_TYPES.includes(type)) {
    throw new CommandError(USAGE);
  }
  if (values.pharmacy !== undefined && type !== 'stock') {
    throw new CommandError(
      `--pharmacy applies only to stock, received the type ${type}`,
    );
  }

  return {
    type,
    // npm runs a script in the project's root, and keeps the operator's directory in INIT_CWD.
    filePath: path.resolve(process.env.INIT_CWD ?? '', file),
    columns: Object.fromEntries(values.column.map(parseColumnOption)),
    sheetName: values.sheet,
    pharmacyCode: values.pharmacy,
    isForced: values.force,
  };
}

function createProgressPrinter() {
  let lastStage;
  let lastTimeMs;

  return function printProgress({ stage, count }) {
    if (
      stage !== lastStage ||
      performance.now() - lastTimeMs >= PROGRESS_INTERVAL_MS
    ) {
      console.log(`${STAGE_LABELS[stage]}: ${count}…`);
      lastStage = stage;
      lastTimeMs = performance.now();
    }
  };
}

function printResult(type, { counts, warnings, warningCount, notes }) {
  notes.forEach(note => console.log(note));
  warnings.forEach(warning => console.log(`Warning: ${formatIssue(warning)}`));
  if (warningCount > warnings.length) {
    console.log(`Warnings not listed: ${warningCount - warnings.length}`);
  }

  const totals = Object.entries(counts).map(
    ([key, count]) => `${COUNT_LABELS[key]} ${count}`,
  );
  if (warningCount > 0) {
    totals.push(`warnings ${warningCount}`);
  }
  console.log(`Imported ${type}: ${totals.join(', ')}.`);
}

await runCommand(async () => {
  const options = parseCommandLine();
  const config = readConfig(
    process.env,
    process.env.MEDIA_DIRECTORY
      ? ['databaseUrl', 'mediaDirectory']
      : ['databaseUrl'],
  );
  await applyMigrations(config.databaseUrl);

  const pool = createPool({
    databaseUrl: config.databaseUrl,
    logger: createLogger(process.stderr),
    statementTimeoutMs: 0,
  });
  try {
    const result = await runImport(
      { pool, clock: systemClock, config },
      { ...options, onProgress: createProgressPrinter() },
    );
    printResult(options.type, result);
  } catch (error) {
    throw error instanceof CommandError
      ? new CommandError(
          `${error.message}\nThe file is rejected; nothing was changed.`,
        )
      : error;
  } finally {
    await pool.end();
  }
});
