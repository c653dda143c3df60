import { startServers } from './startServers.js';

export default function startEmptyServers() {
  return startServers({ isSeeded: false });
}
