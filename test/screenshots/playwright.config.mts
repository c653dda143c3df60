import { defineConfig } from '@playwright/test';
import { SHARED_CONFIG } from '../browser/support/settings.js';

const HEIGHTS_BY_WIDTH: Record<string, number> = { 320: 640, 390: 844, 430: 932 };

/** `SCREENSHOT_WIDTHS=320,390,430` captures each scene at each width. */
const widths = (process.env.SCREENSHOT_WIDTHS ?? '390').split(',');

export default defineConfig(SHARED_CONFIG, {
  testMatch: '*.scenes.ts',
  globalSetup: './support/globalSetup.ts',
  projects: widths.map(width => ({
    name: width,
    use: { viewport: { width: Number(width), height: HEIGHTS_BY_WIDTH[width] ?? 844 }, deviceScaleFactor: 2 },
  })),
});
