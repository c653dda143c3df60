import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createBrowserDevice } from '../fakes/browser/browserDevice';

const MAX_PHONE_WIDTH = 480;

const container = document.getElementById('phone');
if (!container) {
  throw new Error('index.html has no element with id="phone"');
}
const root = createRoot(container);

if (window.innerWidth > MAX_PHONE_WIDTH) {
  // The app measures its window, so a wide browser shows it in a frame of a phone's size.
  root.render(<iframe className="phone-frame" title="Tallycrate" src={window.location.href} />);
} else {
  const device = createBrowserDevice();
  // The Vite server proxies /api, so the API needs no CORS rule.
  root.render(<App apiBaseUrl={`${window.location.origin}/api`} device={device} />);
}
