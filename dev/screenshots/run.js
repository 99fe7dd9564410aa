import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { CommandError, runCommand } from '../../server/src/platform/command.js';
import { findChromium } from '../findChromium.js';
import { captureScene } from './captureScene.js';
import { writeContactSheets, writeStrip } from './composeImages.js';
import { createScenePage } from './createScenePage.js';
import { parseOptions } from './parseOptions.js';
import { startSampleApp } from './startSampleApp.js';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const STRIP_PATH = path.join(PROJECT_DIRECTORY, 'docs/screens.png');
const CONCURRENT_PAGE_COUNT = 4;

async function createTarget({ size, language, textPercent }) {
  const [width, height] = size.split('x').map(Number);
  const directory = path.join(
    PROJECT_DIRECTORY,
    'screenshots',
    `${size}-${language}-${textPercent}`,
  );

  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });

  return { size, viewport: { width, height }, directory };
}

/** Prints each scene's problems, and returns their count. */
async function captureScenes(scenes, captureOptions) {
  const sceneIterator = scenes.values();
  let problemCount = 0;

  async function runWorker() {
    const scenePage = await createScenePage(captureOptions);

    for (const scene of sceneIterator) {
      for (const problem of await captureScene(
        scene,
        scenePage,
        captureOptions,
      )) {
        console.log(`${scene.name} (${captureOptions.language}): ${problem}`);
        problemCount += 1;
      }
    }
    await scenePage.page.close();
  }

  await Promise.all(Array.from({ length: CONCURRENT_PAGE_COUNT }, runWorker));
  return problemCount;
}

async function captureLanguage({ scenes, sizes, isStrip, ...options }) {
  const targets = await Promise.all(
    sizes.map(size => createTarget({ size, ...options })),
  );
  const problemCount = await captureScenes(scenes, { targets, ...options });

  for (const target of targets) {
    await writeContactSheets(scenes, target);
    console.log(`Wrote ${target.directory}`);
  }
  if (isStrip && problemCount === 0) {
    await writeStrip(scenes, targets[0], STRIP_PATH);
    console.log(`Wrote ${STRIP_PATH}`);
  }
  return problemCount;
}

await runCommand(async () => {
  const { languages, ...options } = parseOptions();
  const executablePath = findChromium();
  const app = await startSampleApp(options);
  let browser;
  let problemCount = 0;

  try {
    browser = await chromium.launch({ executablePath, handleSIGINT: false });
    // Playwright's own handler would exit before the database is dropped.
    process.once('SIGINT', () => browser.close());

    for (const language of languages) {
      problemCount += await captureLanguage({
        ...options,
        app,
        browser,
        language,
      });
    }
  } finally {
    await browser?.close();
    await app.close();
  }

  if (problemCount > 0) {
    throw new CommandError(`Problems found: ${problemCount}`);
  }
});
