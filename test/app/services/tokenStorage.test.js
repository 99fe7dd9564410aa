import './support/mockDeviceLibraries';
import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { tokenStorage } from '../../../src/services/tokenStorage';

test('returns null when the keychain has no entry', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await tokenStorage.readTokens()).toBeNull();
});

test('reads back the two tokens and nothing else', async () => {
  await tokenStorage.writeTokens({
    accessToken: 'access',
    refreshToken: 'refresh',
    user: { id: '1' },
  });
  getGenericPassword.mockResolvedValue({
    password: setGenericPassword.mock.lastCall[1],
  });

  expect(await tokenStorage.readTokens()).toEqual({
    accessToken: 'access',
    refreshToken: 'refresh',
  });
});

test('stores tokens for this device only, readable while it is locked', async () => {
  await tokenStorage.writeTokens({
    accessToken: 'access',
    refreshToken: 'refresh',
  });

  expect(setGenericPassword.mock.lastCall[2]).toEqual({
    service: 'ru.calendula.app.session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('clears the keychain entry', async () => {
  await tokenStorage.clearTokens();

  expect(resetGenericPassword).toHaveBeenCalledWith({
    service: 'ru.calendula.app.session',
  });
});

test('has no pending revocations when the keychain has no entry', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await tokenStorage.readPendingRevocations()).toEqual([]);
});

test("stores pending revocations apart from the session's tokens", async () => {
  await tokenStorage.writePendingRevocations([]);

  expect(setGenericPassword.mock.lastCall[2].service).toBe(
    'ru.calendula.app.revocations',
  );
});
