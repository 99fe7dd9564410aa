import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE = 'ru.calendula.app.session';
const ACCOUNT_NAME = 'tokens';

export const tokenStorage = {
  async readTokens() {
    const credentials = await getGenericPassword({ service: SERVICE });

    return credentials ? JSON.parse(credentials.password) : null;
  },

  async writeTokens({ accessToken, refreshToken }) {
    await setGenericPassword(
      ACCOUNT_NAME,
      JSON.stringify({ accessToken, refreshToken }),
      {
        service: SERVICE,
        // A notification action reads the tokens while the device is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      },
    );
  },

  async clearTokens() {
    await resetGenericPassword({ service: SERVICE });
  },
};
