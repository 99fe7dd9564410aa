import { openSession } from '../../server/src/features/auth/sessions.js';
import {
  dispatchAction,
  navigateTo,
  openPreview,
} from '../../test/e2e/support/appPage.js';
import { createApiClient } from '../createApiClient.js';
import { ANNA } from '../sampleData/testLogins.js';
import { createTranslator } from './createTranslator.js';
import { fetchProduct } from './sceneData.js';
import { pressControl } from './steps.js';

async function createSession(server, { email }, language) {
  const { user, accessToken, refreshToken } = await openSession(
    server.context,
    { email, language },
  );

  return { ...user, accessToken, refreshToken };
}

async function fillCart(context, qtyByProductName) {
  for (const [name, qty] of Object.entries(qtyByProductName)) {
    await dispatchAction(context.page, {
      type: 'cart/cartQtyChanged',
      payload: { product: await fetchProduct(context, name), qty },
    });
  }
}

/** Opens the scene's first screen, and returns the context that its steps receive. */
export async function openScene(page, scene, { app, language }) {
  const { login = ANNA, cart = {} } = scene;
  const { server, previewUrl, getProductId } = app;
  const customer = login && (await createSession(server, login, language));
  const context = {
    page,
    server,
    language,
    customer,
    getProductId,
    api: createApiClient(server.url, customer?.accessToken),
    t: await createTranslator(language),
  };

  if (scene.serverPath) {
    await page.goto(server.url + scene.serverPath);
    return context;
  }
  if (scene.route === 'Onboarding') {
    await page.goto(previewUrl);
    await pressControl(`common.language.${language}`)(context);
    return context;
  }

  await openPreview(page, { url: previewUrl, customer, language });
  await fillCart(context, cart);
  await navigateTo(page, scene.route, await scene.params?.(context));

  return context;
}
