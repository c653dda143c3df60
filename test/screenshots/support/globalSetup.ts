import { startServers } from '../../browser/support/startServers.js';

export default function startSeededServers() {
  return startServers({ isSeeded: true });
}
