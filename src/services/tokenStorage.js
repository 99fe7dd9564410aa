import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SESSION_SERVICE = 'ru.calendula.app.session';
const REVOCATIONS_SERVICE = 'ru.calendula.app.revocations';
const ACCOUNT_NAME = 'tokens';

async function readEntry(service) {
  const credentials = await getGenericPassword({ service });

  return credentials ? JSON.parse(credentials.password) : null;
}

async function writeEntry(service, value) {
  await setGenericPassword(ACCOUNT_NAME, JSON.stringify(value), {
    service,
    // A notification action reads the tokens while the device is locked.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}

export const tokenStorage = {
  readTokens: () => readEntry(SESSION_SERVICE),
  writeTokens: ({ accessToken, refreshToken }) =>
    writeEntry(SESSION_SERVICE, { accessToken, refreshToken }),

  async clearTokens() {
    await resetGenericPassword({ service: SESSION_SERVICE });
  },

  readPendingRevocations: async () =>
    (await readEntry(REVOCATIONS_SERVICE)) ?? [],
  writePendingRevocations: entries => writeEntry(REVOCATIONS_SERVICE, entries),
};
