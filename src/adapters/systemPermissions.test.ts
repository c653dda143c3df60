import { Platform } from 'react-native';
import { checkMultiple, PERMISSIONS, requestMultiple, requestNotifications } from 'react-native-permissions';
import type { Permission, PermissionStatus } from 'react-native-permissions';
import { createMemoryStorage } from '../../dev/fakes/fakeStorage';
import { createSystemPermissions } from './systemPermissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const { IOS, ANDROID } = PERMISSIONS;

function setSystemStatuses(platform: 'ios' | 'android', statuses: Partial<Record<Permission, PermissionStatus>>) {
  const readStatuses = jest
    .fn()
    .mockImplementation(async (permissions: Permission[]) =>
      Object.fromEntries(permissions.map(permission => [permission, statuses[permission]])),
    );
  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(checkMultiple).mockImplementation(readStatuses);
  jest.mocked(requestMultiple).mockImplementation(readStatuses);
}

test.each([
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
  ['granted', 'granted'],
] as const)("reports the library's %s as %s", async (systemStatus, expected) => {
  setSystemStatuses('ios', { [IOS.CAMERA]: systemStatus });

  expect(await createSystemPermissions(createMemoryStorage()).checkPermission('camera')).toBe(expected);
});

test('denies the microphone on iOS when speech recognition is refused', async () => {
  setSystemStatuses('ios', { [IOS.MICROPHONE]: 'granted', [IOS.SPEECH_RECOGNITION]: 'blocked' });

  expect(await createSystemPermissions(createMemoryStorage()).requestPermission('microphone')).toBe('denied');
});

test('accepts an approximate location on Android', async () => {
  setSystemStatuses('android', {
    [ANDROID.ACCESS_COARSE_LOCATION]: 'granted',
    [ANDROID.ACCESS_FINE_LOCATION]: 'denied',
  });

  expect(await createSystemPermissions(createMemoryStorage()).requestPermission('location')).toBe('granted');
});

test('remembers a refusal on Android after a restart', async () => {
  const storage = createMemoryStorage();
  setSystemStatuses('android', { [ANDROID.CAMERA]: 'denied' });

  await createSystemPermissions(storage).requestPermission('camera');

  expect(await createSystemPermissions(storage).checkPermission('camera')).toBe('denied');
});

test('reports a permission that was granted in Settings after a refusal', async () => {
  const permissions = createSystemPermissions(createMemoryStorage());
  setSystemStatuses('android', { [ANDROID.CAMERA]: 'denied' });
  await permissions.requestPermission('camera');

  setSystemStatuses('android', { [ANDROID.CAMERA]: 'granted' });

  expect(await permissions.checkPermission('camera')).toBe('granted');
});

test('notifies subscribers after a request', async () => {
  const permissions = createSystemPermissions(createMemoryStorage());
  const listener = jest.fn();
  permissions.subscribe(listener);
  jest.mocked(requestNotifications).mockResolvedValue({ status: 'granted', settings: {} });

  await permissions.requestPermission('notifications');

  expect(listener).toHaveBeenCalledWith('notifications');
});
