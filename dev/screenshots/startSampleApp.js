import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, preview } from 'vite';
import { startTestServer } from '../../test/support/startTestServer.js';
import { createPreviewConfig } from '../preview/createPreviewConfig.js';
import { createSampleContext } from '../sampleData/createSampleContext.js';
import { loadSampleData } from '../sampleData/loadSampleData.js';
import { LONG_NAME, LONG_NAME_PRODUCT } from './sceneData.js';

// A browser has no system font scale, so the build multiplies the type tokens.
function createTextScalePlugin(textPercent) {
  return {
    name: 'text-scale',
    transform: {
      filter: { id: /src\/styles\/typography\.js$/ },
      handler: code =>
        code.replace(
          /(fontSize|lineHeight): \d+/g,
          `$& * ${textPercent / 100}`,
        ),
    },
  };
}

async function buildPreview(outputDirectory, textPercent) {
  await import('../../map-page/build.js');
  await build(
    createPreviewConfig({
      outputDirectory,
      plugins: [createTextScalePlugin(textPercent)],
    }),
  );
}

async function loadSceneData(server) {
  await loadSampleData(server);

  const { getProductId } = await createSampleContext(server);
  await server.queryRows('UPDATE products SET name = $1 WHERE id = $2', [
    LONG_NAME,
    getProductId(LONG_NAME_PRODUCT),
  ]);

  return { getProductId };
}

/** Starts a server on a temporary database with the sample data, and a built preview of the app. */
export async function startSampleApp({ textPercent }) {
  const server = await startTestServer();
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'calendula-screenshots-'),
  );

  async function removeResources() {
    await server.close();
    await rm(outputDirectory, { recursive: true });
  }

  try {
    const [{ getProductId }] = await Promise.all([
      loadSceneData(server),
      buildPreview(outputDirectory, textPercent),
    ]);
    const previewServer = await preview(
      createPreviewConfig({
        host: '127.0.0.1',
        port: 0,
        apiUrl: server.url,
        outputDirectory,
      }),
    );

    return {
      server,
      getProductId,
      previewUrl: previewServer.resolvedUrls.local[0],
      async close() {
        await previewServer.close();
        await removeResources();
      },
    };
  } catch (error) {
    await removeResources();
    throw error;
  }
}
