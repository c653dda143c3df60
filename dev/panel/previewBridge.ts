import { createSession } from '../../src/services/api/auth.service';
import { startSession } from '../../src/services/core/session';
import type { FakeDevice } from '../fakes/fakeDevice';
import { TEST_PASSWORD } from '../testLogins';

/** What the panel may do to the app, which runs in a frame with its own copy of every module. */
export interface PreviewBridge {
  device: FakeDevice;
  signInTestUser: (email: string) => Promise<void>;
}

declare global {
  interface Window {
    previewBridge?: PreviewBridge;
  }
}

export function exposePreviewBridge(device: FakeDevice): void {
  window.previewBridge = {
    device,
    signInTestUser: async email => startSession(await createSession({ email, password: TEST_PASSWORD })),
  };
}
