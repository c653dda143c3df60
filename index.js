import { API_BASE_URL } from '@env';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createDeviceAdapters } from './src/adapters/deviceAdapters';

if (!API_BASE_URL) {
  throw new Error('API_BASE_URL was not set at build time; see .env.example');
}

const runtime = { apiBaseUrl: API_BASE_URL, device: createDeviceAdapters({ apiBaseUrl: API_BASE_URL }) };

AppRegistry.registerComponent(appName, () => () => createElement(App, runtime));
