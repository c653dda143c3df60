import { z } from 'zod';
import { PERMISSION_NAMES, PERMISSION_STATUSES } from '../../../src/services/device/permissions';
import type { FakeDevice } from '../fakeDevice';

const SETTINGS_KEY = 'fake-device-settings';

const settingsSchema = z.object({
  isConnected: z.boolean(),
  permissions: z.record(z.enum(PERMISSION_NAMES), z.enum(PERMISSION_STATUSES)),
  pushToken: z.object({ platform: z.enum(['ios', 'android']), token: z.string() }),
});

function restoreSettings(device: FakeDevice): void {
  const { data: settings } = settingsSchema.safeParse(JSON.parse(localStorage.getItem(SETTINGS_KEY) ?? 'null'));
  if (settings) {
    device.network.setConnected(settings.isConnected);
    device.notifications.setPushToken(settings.pushToken);
    PERMISSION_NAMES.forEach(name => device.permissions.setStatus(name, settings.permissions[name]));
  }
}

function saveSettings(device: FakeDevice): void {
  const settings = {
    isConnected: device.network.isConnected(),
    permissions: Object.fromEntries(PERMISSION_NAMES.map(name => [name, device.permissions.getStatus(name)])),
    pushToken: device.notifications.getPushToken(),
  };
  localStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}

/** A reload stands for an app restart, which leaves the phone's network state, permissions and push token unchanged. */
export function persistDeviceSettings(device: FakeDevice): void {
  restoreSettings(device);
  device.network.subscribe(() => saveSettings(device));
  device.permissions.subscribe(() => saveSettings(device));
}
