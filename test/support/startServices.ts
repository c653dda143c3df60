import { createFakeDevice, type FakeDevice } from '../../dev/fakes/fakeDevice';
import { startConnectivityMonitor } from '../../src/services/core/connectivity';
import { setRuntime } from '../../src/services/core/runtime';
import { saveSession } from '../../src/services/core/session';
import { usePreferencesStore } from '../../src/store/preferences.store';
import { useSessionStore } from '../../src/store/session.store';
import { dismissToast } from '../../src/store/toast.store';
import type { Member } from '../../src/types/member';
import { buildMember, buildSession } from '../factories/member';
import { startLoopbackApi, type ApiRoutes, type LoopbackApi } from './loopbackApi';

export interface ServiceOptions {
  routes?: ApiRoutes;
  /** Null starts signed out. The default holds all three roles. */
  member?: Member | null;
  device?: FakeDevice;
}

let stopConnectivityMonitor: (() => void) | undefined;

afterEach(() => stopConnectivityMonitor?.());

/** Connects the service layer to a loopback API and a fake device, without rendering anything. */
export async function startServices(options: ServiceOptions = {}): Promise<{ api: LoopbackApi; device: FakeDevice }> {
  const { routes, member = buildMember(), device = createFakeDevice() } = options;
  const api = await startLoopbackApi(member ? { 'GET /me': member, ...routes } : routes);

  setRuntime({ apiBaseUrl: api.baseUrl, device });
  stopConnectivityMonitor?.();
  stopConnectivityMonitor = startConnectivityMonitor();
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  useSessionStore.setState(useSessionStore.getInitialState());
  dismissToast();
  if (member) {
    await saveSession(buildSession({ member }));
  }
  return { api, device };
}
