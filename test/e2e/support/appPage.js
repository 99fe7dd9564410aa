import { signedIn } from '../../../src/redux/slices/sessionSlice.js';
import {
  languageChanged,
  onboardingCompleted,
} from '../../../src/redux/slices/settingsSlice.js';

export function dispatchAction(page, action) {
  return page.evaluate(pageAction => {
    window.calendulaPreview.store.dispatch(pageAction);
  }, action);
}

async function signIn(page, { accessToken, refreshToken, ...user }) {
  await page.evaluate(
    tokens =>
      window.calendulaPreview.store.dispatch(
        (dispatch, getState, { apiClient }) => apiClient.startSession(tokens),
      ),
    { accessToken, refreshToken },
  );
  await dispatchAction(page, signedIn(user));
}

/** `route` names a stack screen, or a tab such as `CatalogTab`. */
export async function navigateTo(page, route, params) {
  const navigateArguments = route.endsWith('Tab')
    ? ['Tabs', { screen: route, params }, { pop: true }]
    : [route, params];

  await page.waitForFunction(() => {
    const { navigationRef } = window.calendulaPreview;

    return (
      navigationRef.isReady() &&
      navigationRef.getRootState().routeNames.includes('Tabs')
    );
  });
  await page.evaluate(
    pageArguments =>
      window.calendulaPreview.navigationRef.navigate(...pageArguments),
    navigateArguments,
  );
}

/** Opens the preview after onboarding. `customer` is a user with tokens; without one, the app has a guest. */
export async function openPreview(
  page,
  { url, customer, route = 'HomeTab', params, language = 'ru' },
) {
  await page.goto(url);
  await page.waitForFunction(() => 'calendulaPreview' in window);
  await page.evaluate(() => window.calendulaPreview.store.ready);

  await dispatchAction(page, languageChanged(language));
  if (customer) {
    await signIn(page, customer);
  }
  await dispatchAction(page, onboardingCompleted());
  await navigateTo(page, route, params);
}

/** Sets the app's clock, now and after each later page load. */
export async function setAppTime(page, now) {
  await page.addInitScript(timestampMs => {
    window.addEventListener('calendulaPreviewReady', () =>
      window.calendulaPreview.services.clock.setNow(timestampMs),
    );
  }, now.getTime());
  await page.evaluate(
    timestampMs => window.calendulaPreview?.services.clock.setNow(timestampMs),
    now.getTime(),
  );
}
