import {
  requestLocation,
  selectPosition,
  updatePosition,
} from '../../../src/redux/slices/locationSlice';
import { createTestStore } from '../support/createTestStore';
import { hangRequest } from '../support/requestHandlers';

async function startAtPosition(position) {
  const app = await createTestStore({
    apiUrl: 'https://api.example.com',
    handleRequest: hangRequest,
  });
  app.services.location.setPosition(position);

  return app;
}

async function startWithPermission() {
  const app = await startAtPosition({ lat: 55.7, lng: 37.6 });
  await app.dispatch(requestLocation());
  await app.waitForState(selectPosition, { lat: 55.7, lng: 37.6 });

  return app;
}

test('shows no permission prompt at start', async () => {
  const app = await startAtPosition({ lat: 55.7, lng: 37.6 });

  expect(await app.services.location.getPermissionStatus()).toBe(
    'undetermined',
  );
});

test('has no position when the permission is declined', async () => {
  const app = await startAtPosition({ lat: 55.7, lng: 37.6 });
  app.services.location.setPromptResult('denied');

  const { payload: status } = await app.dispatch(requestLocation());

  expect(status).toBe('denied');
  expect(app.select(selectPosition)).toBeNull();
});

test('keeps the last position when the device has no fix', async () => {
  const app = await startWithPermission();
  app.services.location.setPosition(null);

  await app.dispatch(updatePosition());

  expect(app.select(selectPosition)).toEqual({ lat: 55.7, lng: 37.6 });
});

test('reads the position at start once the permission is granted', async () => {
  const app = await startWithPermission();
  app.services.location.setPosition({ lat: 55.8, lng: 37.5 });

  const restartedApp = await app.restart({ handleRequest: hangRequest });

  await restartedApp.waitForState(selectPosition, { lat: 55.8, lng: 37.5 });
});

test('forgets the position when the permission was revoked in the background', async () => {
  const app = await startWithPermission();
  app.services.location.setPermissionStatus('denied');

  app.services.appState.setActive(true);

  await app.waitForState(selectPosition, null);
});
