import { DEV_API_BASE_URL } from '@env';
import { useEffect, useState, type ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name as appName } from '../app.json';
import { createDeviceAdapters } from '../src/adapters/deviceAdapters';
import type { Device } from '../src/services/device/device';
import { createFakeBilling } from './fakes/fakeBilling';
import { createFakeDictation } from './fakes/fakeDictation';

const apiBaseUrl = DEV_API_BASE_URL ?? 'http://localhost:3000';
const adapters = createDeviceAdapters({ apiBaseUrl });

async function createDebugDevice(): Promise<Device> {
  const hasRecognizer = await adapters.dictation.checkAvailability();
  return {
    ...adapters,
    billing: createFakeBilling(adapters.storage),
    dictation: hasRecognizer ? adapters.dictation : createFakeDictation(),
  };
}

function DebugApp(): ReactElement | null {
  const [device, setDevice] = useState<Device>();

  useEffect(() => {
    void createDebugDevice().then(setDevice);
  }, []);

  return device ? <App apiBaseUrl={apiBaseUrl} device={device} /> : null;
}

AppRegistry.registerComponent(appName, () => DebugApp);
