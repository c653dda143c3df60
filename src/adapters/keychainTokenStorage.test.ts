import { ACCESSIBLE, setGenericPassword } from 'react-native-keychain';
import { createKeychainTokenStorage } from './keychainTokenStorage';

jest.mock('react-native-keychain', () => {
  const passwords = new Map<string, string>();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    setGenericPassword: jest.fn(async (_username, password, { service }) => passwords.set(service, password)),
    getGenericPassword: jest.fn(async ({ service }) => passwords.has(service) && { password: passwords.get(service) }),
    resetGenericPassword: jest.fn(async ({ service }) => passwords.delete(service)),
  };
});

const tokens = { accessToken: 'access', refreshToken: 'refresh' };

test('returns saved tokens after a restart', async () => {
  await createKeychainTokenStorage().saveTokens(tokens);

  expect(await createKeychainTokenStorage().getTokens()).toEqual(tokens);
});

test('returns null after the tokens are cleared', async () => {
  const storage = createKeychainTokenStorage();
  await storage.saveTokens(tokens);

  await storage.clearTokens();

  expect(await storage.getTokens()).toBeNull();
});

test('keeps tokens out of backups to other devices', async () => {
  await createKeychainTokenStorage().saveTokens(tokens);

  expect(jest.mocked(setGenericPassword).mock.lastCall?.[2]).toMatchObject({
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
