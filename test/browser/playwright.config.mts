import { defineConfig } from '@playwright/test';
import { SHARED_CONFIG } from './support/settings.js';

export default defineConfig(SHARED_CONFIG, {
  testMatch: '*.spec.ts',
  globalSetup: './support/globalSetup.ts',
  fullyParallel: true,
  workers: process.env.CI ? 2 : 1,
});
