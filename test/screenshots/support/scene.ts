import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from '../../browser/support/fixtures.js';
import { PROJECT_DIRECTORY } from '../../browser/support/settings.js';

const NOTCH_INSETS = { top: 47, bottom: 34 };
const STATUS_BAR_INSETS = { top: 20, bottom: 0 };
const MIN_NOTCHED_WIDTH = 360;
const MAX_CAPTURE_ATTEMPTS = 5;

/** `SCREENSHOT_FONT_SCALE=1.3` simulates a system text size of 130%. */
const FONT_SCALE = Number(process.env.SCREENSHOT_FONT_SCALE ?? 1);

/** Resolves when two consecutive frames are equal, which means that images are loaded and transitions have ended. */
async function waitForStableFrame(page: Page): Promise<void> {
  await page.waitForFunction(
    () => document.fonts.status === 'loaded' && [...document.images].every(image => image.complete),
  );
  let previousFrame: Buffer | undefined;
  for (let attempt = 0; attempt < MAX_CAPTURE_ATTEMPTS; attempt += 1) {
    const frame = await page.screenshot({ animations: 'disabled', scale: 'css', type: 'jpeg' });
    if (previousFrame?.equals(frame)) {
      return;
    }
    previousFrame = frame;
  }
}

async function expectNoSeriousViolations(page: Page, name: string): Promise<void> {
  // Legacy mode skips a second page that only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] }).analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')}`));
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}

async function expectNoSmallTouchTargets(page: Page, name: string): Promise<void> {
  const smallTargets = await page.evaluate(() => window.listSmallTouchTargets?.() ?? []);
  expect.soft(smallTargets, `touch targets under 44 pt in ${name}`).toEqual([]);
}

/** A Playwright test on the seeded database. `capture(name)` writes `screenshots/WIDTH[-xFONT_SCALE]/AREA-NAME.png`. */
export const scene = test.extend<{ capture: (name: string) => Promise<void> }>({
  page: async ({ page, viewport }, provide) => {
    const session = await page.context().newCDPSession(page);
    const insets = (viewport?.width ?? 0) >= MIN_NOTCHED_WIDTH ? NOTCH_INSETS : STATUS_BAR_INSETS;
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    if (FONT_SCALE !== 1) {
      await page.addInitScript(fontScale => (window.simulatedFontScale = fontScale), FONT_SCALE);
    }
    await provide(page);
  },

  capture: async ({ page }, provide, { file, project }) => {
    const areaName = path.basename(file, '.scenes.ts');
    const directoryName = FONT_SCALE === 1 ? project.name : `${project.name}-x${FONT_SCALE}`;
    await provide(async name => {
      await waitForStableFrame(page);
      const screenshotPath = path.join(PROJECT_DIRECTORY, 'screenshots', directoryName, `${areaName}-${name}.png`);
      await page.screenshot({ path: screenshotPath, animations: 'disabled' });
      if (process.env.CHECK_ACCESSIBILITY) {
        await expectNoSeriousViolations(page, name);
        await expectNoSmallTouchTargets(page, name);
      }
    });
  },
});

export { expect };
