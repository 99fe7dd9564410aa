import {
  registerShutdownHandler,
  runCommand,
} from '../server/src/platform/command.js';
import { developmentDatabaseUrl } from './database.js';
import { startEnvironment } from './startEnvironment.js';

const DEFAULT_PREVIEW_PORT = 5173;
const LABEL_WIDTH = 24;

function printRow(label, value) {
  console.log(`  ${label.padEnd(LABEL_WIDTH)}${value}`);
}

function printMailedCode({ to, code }) {
  if (code) {
    console.log(`Code for ${to}: ${code}`);
  }
}

function printSummary({ server, mailbox, previewUrl, testLogins }) {
  console.log('\nCalendula is running. Ctrl+C stops it.\n');
  printRow('App preview', previewUrl);
  printRow('Staff console', `${server.url}/console/`);
  printRow('API', server.url);
  printRow('Mailbox', mailbox.url);

  console.log(
    testLogins.length > 0
      ? '\nTest logins:\n'
      : '\nThe database holds imported data, so the sample data was not loaded.',
  );
  for (const { email, description } of testLogins) {
    printRow(email, description);
  }
  console.log(
    '\nAny email address can sign in. Its code appears here and in the preview.\n',
  );
}

await runCommand(async () => {
  const environment = await startEnvironment({
    databaseUrl: developmentDatabaseUrl,
    host: process.env.HOST,
    port: process.env.PORT,
    previewPort: process.env.PREVIEW_PORT ?? DEFAULT_PREVIEW_PORT,
    onMail: printMailedCode,
    onProgress: console.log,
  });

  registerShutdownHandler(environment.close);
  printSummary(environment);
});
