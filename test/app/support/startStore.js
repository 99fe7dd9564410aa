import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import {
  languageChanged,
  onboardingCompleted,
} from '../../../src/redux/slices/settingsSlice';
import { createTestStore } from './createTestStore';

/** Starts the store without the UI, against `server` and at its time. `customer` is signed in. */
export async function startStore({
  server,
  customer,
  language,
  isOnboarded = true,
  services = {},
  handleRequest,
}) {
  const { clock = createFakeClock() } = services;
  await clock.setNow(await server.clock.getNow());

  const app = await createTestStore({
    apiUrl: server.url,
    services: { ...services, clock },
    handleRequest,
  });

  if (isOnboarded) {
    app.dispatch(onboardingCompleted());
  }
  if (language) {
    app.dispatch(languageChanged(language));
  }
  if (customer) {
    await app.signIn(customer);
  }
  return app;
}
