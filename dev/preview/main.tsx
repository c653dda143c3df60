import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createBrowserDevice } from '../fakes/browser/browserDevice';
import { exposePreviewBridge } from '../panel/previewBridge';
import { PreviewPage } from '../panel/PreviewPage';
import { simulateFontScale } from './fontScale';
import { listSmallTouchTargets } from './touchTargets';

const MAX_PHONE_WIDTH = 480;

const container = document.getElementById('phone');
if (!container) {
  throw new Error('index.html has no element with id="phone"');
}
const root = createRoot(container);

if (window.innerWidth > MAX_PHONE_WIDTH) {
  root.render(<PreviewPage appUrl={window.location.href} />);
} else {
  const device = createBrowserDevice();
  exposePreviewBridge(device);
  window.listSmallTouchTargets = listSmallTouchTargets;
  if (window.simulatedFontScale) {
    simulateFontScale(window.simulatedFontScale);
  }
  // The Vite server proxies /api, so the API needs no CORS rule.
  root.render(<App apiBaseUrl={`${window.location.origin}/api`} device={device} />);
}
