import { setTimeout as delay } from 'node:timers/promises';
import { setAppTime } from '../../test/e2e/support/appPage.js';

const IDLE_DURATION_MS = 350;
const MAP_RENDER_DURATION_MS = 2000;
const PERMISSION_NAMES = ['location', 'notifications', 'camera'];

/** Opens a page that many scenes use in turn, because a browser context is slow to start. */
export async function createScenePage({ app, browser, language }) {
  const page = await browser.newPage({
    locale: language,
    timezoneId: 'Europe/Moscow',
    reducedMotion: 'reduce',
  });
  const pageErrors = [];
  const pendingRequests = new Set();
  let settledRequestCount = 0;

  function settleRequest(request) {
    pendingRequests.delete(request);
    settledRequestCount += 1;
  }

  const routeHandlersByApiState = {
    pending: route => settleRequest(route.request()),
    failing: route => route.fulfill({ status: 503 }),
  };

  async function waitUntilIdle() {
    let previousCount;
    do {
      previousCount = settledRequestCount;
      await delay(IDLE_DURATION_MS);
      await page.evaluate(() => new Promise(window.requestAnimationFrame));
    } while (pendingRequests.size > 0 || settledRequestCount !== previousCount);

    // The map's frame draws bundled tiles, so no request shows its progress.
    if (page.frames().length > 1) {
      await delay(MAP_RENDER_DURATION_MS);
    }
  }

  async function resetPage({ permissions = 'granted', apiState }) {
    await page.unrouteAll();
    // A document of the preview's origin without the app, which would write to the storage again.
    await page.goto(`${app.previewUrl}api/health`);
    await page.evaluate(
      ([names, status]) => {
        localStorage.clear();
        names.forEach(name =>
          localStorage.setItem(`permission:${name}`, status),
        );
      },
      [PERMISSION_NAMES, permissions],
    );

    pendingRequests.clear();
    pageErrors.length = 0;
    if (apiState) {
      await page.route('**/api/**', routeHandlersByApiState[apiState]);
    }
  }

  page.on('request', request => pendingRequests.add(request));
  page.on('requestfinished', settleRequest);
  page.on('requestfailed', settleRequest);
  page.on('pageerror', error => pageErrors.push(`Uncaught ${error}`));
  await setAppTime(page, app.server.clock.getNow());

  return { page, pageErrors, waitUntilIdle, resetPage };
}
