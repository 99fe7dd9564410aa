import { createServer } from 'vite';
import { createPreviewConfig } from './createPreviewConfig.js';

/** Serves the app for a browser. `options` are those of `createPreviewConfig`. */
export async function startPreview(options) {
  const server = await createServer(createPreviewConfig(options));
  await server.listen();

  const { local, network } = server.resolvedUrls;

  return {
    url: new URL(local[0] ?? network[0]).origin,
    close: () => server.close(),
  };
}
