import { test as baseTest, expect } from '@playwright/test';
import { preview } from 'vite';
import { createPreviewConfig } from '../../../dev/preview/createPreviewConfig.js';
import {
  startTestServer,
  TEST_START_TIME,
} from '../../support/startTestServer.js';
import { openPreview, setAppTime } from './appPage.js';

export const test = baseTest.extend({
  /** Options of `startTestServer`. A spec file that sets them gets a server of its own. */
  serverOptions: [{}, { scope: 'worker', option: true }],

  /** One server and database for all the tests of a worker. */
  server: [
    async ({ serverOptions }, use) => {
      const server = await startTestServer(serverOptions);
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  previewUrl: [
    async ({ server }, use) => {
      const previewServer = await preview(
        createPreviewConfig({
          host: '127.0.0.1',
          port: 0,
          apiUrl: server.url,
          outputDirectory: process.env.PREVIEW_BUILD_DIRECTORY,
        }),
      );
      await use(previewServer.resolvedUrls.local[0]);
      await previewServer.close();
    },
    { scope: 'worker' },
  ],

  /** Sets the server's clock and the app's. Each test begins at TEST_START_TIME. */
  setNow: [
    async ({ page, server }, use) => {
      async function setNow(time) {
        server.clock.setNow(time);
        await setAppTime(page, server.clock.getNow());
      }

      await setNow(TEST_START_TIME);
      await use(setNow);
    },
    { auto: true },
  ],

  /** Takes `{customer, route, params, language}`, all optional. */
  async openApp({ page, previewUrl }, use) {
    await use(options => openPreview(page, { url: previewUrl, ...options }));
  },

  /** Fails the test if any of its pages has an uncaught error. */
  pageErrorCheck: [
    async ({ context }, use) => {
      const pageErrors = [];
      context.on('weberror', webError => pageErrors.push(webError.error()));

      await use();
      expect(pageErrors).toEqual([]);
    },
    { auto: true },
  ],
});
