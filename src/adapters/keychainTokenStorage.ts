import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { sessionTokensSchema, type TokenStorage } from '../services/device/tokenStorage';

const SERVICE = 'com.tallycrate.app.session';

export function createKeychainTokenStorage(): TokenStorage {
  return {
    getTokens: async () => {
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? sessionTokensSchema.parse(JSON.parse(credentials.password)) : null;
    },
    saveTokens: async tokens => {
      await setGenericPassword('session', JSON.stringify(tokens), {
        service: SERVICE,
        // A backup restored to a second phone would reuse the refresh token, which revokes its family.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },
    clearTokens: async () => {
      await resetGenericPassword({ service: SERVICE });
    },
  };
}
