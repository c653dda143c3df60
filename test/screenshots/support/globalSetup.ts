import { startServers } from '../../browser/support/startServers.js';

export default function startSeededServers() {
  Object.assign(process.env, { TERMS_URL: 'https://example.com/terms', PRIVACY_URL: 'https://example.com/privacy' });
  return startServers({ isSeeded: true });
}
