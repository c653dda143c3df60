import { shipOrder } from '../../server/test/factories/shipments.js';
import { openReceiveScreen, scanCode, scanLabel } from '../browser/support/receivingSteps.js';
import { createWarehouseTeam } from './support/deliveries.js';
import { expect, scene } from './support/scene.js';

scene('counting a package', async ({ app, capture, connectApi, database, page }) => {
  const { admin, placeOrder } = await createWarehouseTeam(database, connectApi);
  const shipment = await shipOrder(database, admin, (await placeOrder()).id);
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).click();
  await app.signIn(admin);
  await openReceiveScreen(page);
  await capture('scanning');

  await scanLabel(page, shipment);
  await page.getByRole('textbox', { name: /^Quantity of .*Wipes/ }).fill('4');
  await page.getByText('Package matched').click();
  await capture('matched');

  await pressButton('Report damaged or extra items');
  await pressButton(/^Increase quantity of damaged .*Wipes/);
  await capture('discrepancies');
  await pressButton('Done');

  await pressButton('Close scanner');
  await expect(page.getByText('Discard changes?')).toBeVisible();
  await capture('discard');
  await pressButton('Keep editing');

  await app.failRequests('POST /receipts');
  await pressButton(/^Confirm \d/);
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('confirm-failed');

  await app.setOffline(true);
  await capture('matched-offline');
  await app.setOffline(false);

  await app.restoreRequests();
  await pressButton(/^Confirm \d/);
  await expect(page.getByText('8 units received', { exact: true })).toBeVisible();
  await capture('recorded');

  await pressButton('Scan another');
  await scanLabel(page, shipment);
  await expect(page.getByText('Already partly received')).toBeVisible();
  await capture('repeat-partial');

  await pressButton(/^Confirm \d/);
  await pressButton('Scan another');
  await scanLabel(page, shipment);
  await expect(page.getByText('Already received')).toBeVisible();
  await capture('repeat');
});

scene('finding a package', async ({ app, capture, connectApi, database, page }) => {
  const { admin, gloves, placeOrder } = await createWarehouseTeam(database, connectApi);
  const shipment = await shipOrder(database, admin, (await placeOrder()).id);
  await shipOrder(database, admin, (await placeOrder()).id);
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).click();
  await app.signIn(admin);
  await openReceiveScreen(page);

  await scanCode(page, { value: gloves.gtin, symbology: 'itf' });
  await expect(page.getByText('Which package is it?')).toBeVisible();
  await capture('chooser');
  await pressButton(`Order ${shipment.orderNumber} 4 units`);
  await capture('product');

  await pressButton('Scan something else');
  await scanCode(page, { value: '4006381333931', symbology: 'ean-13' });
  await expect(page.getByText('No package found')).toBeVisible();
  await capture('no-match');

  await pressButton('Scan again');
  await app.setOffline(true);
  await scanLabel(page, shipment);
  await capture('offline');

  await app.setOffline(false);
  await expect(page.getByText('Tap to confirm').last()).toBeVisible();
  await capture('scans-to-confirm');

  await app.holdRequests('GET /shipments/by-code');
  await scanCode(page, { value: gloves.gtin, symbology: 'itf' });
  await expect(page.getByText('Finding the package…')).toBeVisible();
  await capture('searching');
});

scene('camera denied', async ({ app, capture, page }) => {
  await app.signIn('solo@example.com');
  await page.getByRole('tab', { name: 'Orders' }).click();
  await app.setPermission('camera', 'denied');
  await page.getByRole('button', { name: 'Receive a delivery' }).click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await capture('camera-denied');
});
