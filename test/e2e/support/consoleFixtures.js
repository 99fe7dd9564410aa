import { expect } from '@playwright/test';
import { createTestStaffAccount } from '../../support/factories/accounts.js';
import { test as baseTest } from './fixtures.js';

const CONSOLE_VIEWPORT = { width: 1280, height: 800 };

function createStorageState(origin, { accessToken, refreshToken }) {
  const tokensEntry = {
    name: 'calendula.console.tokens',
    value: JSON.stringify({ accessToken, refreshToken }),
  };

  return { cookies: [], origins: [{ origin, localStorage: [tokensEntry] }] };
}

function throwOnPolicyViolation() {
  document.addEventListener('securitypolicyviolation', event => {
    throw new Error(`${event.violatedDirective} blocked ${event.blockedURI}`);
  });
}

function disableIntervals() {
  window.setInterval = () => 0;
}

export const test = baseTest.extend({
  // Redefined to get a separate server: these tests create chain-wide coupons, promotions and hours.
  serverOptions: [{}, { scope: 'worker' }],

  /**
   * Opens the console in a browser context of its own, at the server's time, and returns the page.
   * Without `staff` it is signed out. Intervals are off by default, so that polling cannot hide a
   * lost signal. An uncaught error or a Content Security Policy violation fails the test.
   */
  async openConsole({ browser, server }, use) {
    const contexts = [];
    const pageErrors = [];

    await use(
      async ({
        staff,
        path = '/',
        hasIntervals = false,
        prepareContext,
      } = {}) => {
        const context = await browser.newContext({
          viewport: CONSOLE_VIEWPORT,
          storageState: staff && createStorageState(server.url, staff),
        });
        contexts.push(context);
        context.on('weberror', webError => pageErrors.push(webError.error()));

        await context.clock.install({ time: server.clock.getNow() });
        await context.addInitScript(throwOnPolicyViolation);
        if (!hasIntervals) {
          await context.addInitScript(disableIntervals);
        }
        await prepareContext?.(context);

        const page = await context.newPage();
        await page.goto(`${server.url}/console/#${path}`);
        return page;
      },
    );

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },

  /** As `openConsole`, for a new pharmacist of `pharmacy`. */
  async openPharmacistConsole({ server, openConsole }, use) {
    await use(async ({ pharmacy, ...options }) =>
      openConsole({
        staff: await createTestStaffAccount(server, {
          role: 'pharmacist',
          pharmacy,
        }),
        ...options,
      }),
    );
  },

  async openAdminConsole({ server, openConsole }, use) {
    await use(async path =>
      openConsole({
        staff: await createTestStaffAccount(server, { role: 'admin' }),
        path,
      }),
    );
  },
});
