import type { Page } from '@playwright/test';
import type { ScannedCode } from '../../../src/services/device/camera';

export async function scanCode(page: Page, code: ScannedCode): Promise<void> {
  await page.waitForFunction(() => window.fakeDevice.camera.isScanning());
  await page.evaluate(scannedCode => window.fakeDevice.camera.scanCode(scannedCode), code);
}

/** Shows the camera a package's label: application identifier 00, then the SSCC. */
export function scanLabel(page: Page, { labelBarcode }: { labelBarcode: string }): Promise<void> {
  return scanCode(page, { value: `00${labelBarcode}`, symbology: 'code-128' });
}

/** Grants the camera and opens Receive from the Orders tab. */
export async function openReceiveScreen(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Orders' }).click();
  await page.evaluate(() => window.fakeDevice.permissions.setStatus('camera', 'granted'));
  await page.getByRole('button', { name: 'Receive a delivery' }).click();
}

/** Resolves once the app has written `text` to its offline cache, which it does after a delay. */
export async function waitUntilCached(page: Page, text: string): Promise<void> {
  await page.waitForFunction(expected => localStorage.getItem('queryCache')?.includes(expected), text);
}
