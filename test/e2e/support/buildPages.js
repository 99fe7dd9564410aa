import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build } from 'vite';
import { buildWebPages } from '../../../dev/buildWebPages.js';
import { createPreviewConfig } from '../../../dev/preview/createPreviewConfig.js';

/** Playwright's global set-up. It returns the teardown, and workers inherit its environment variables. */
export default async function buildPages() {
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'calendula-preview-'),
  );
  process.env.PREVIEW_BUILD_DIRECTORY = outputDirectory;

  await buildWebPages();
  await build(createPreviewConfig({ outputDirectory }));

  return () => rm(outputDirectory, { recursive: true });
}
