import { createStudio } from './support/checkoutData.js';
import { scene } from './support/scene.js';

const ADDRESSES_LINK = '/app/settings/addresses';

scene('addresses', async ({ page, app, database, capture }) => {
  await app.signIn(await createStudio(database, { roles: ['buyer', 'admin'] }), ADDRESSES_LINK);
  await page.getByText('Your cart goes here').waitFor();
  await capture('list');

  await page.getByRole('button', { name: 'Remove Head office' }).click();
  await page.getByRole('dialog').waitFor();
  await capture('remove');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Edit Head office' }).click();
  await page.getByText('Location added').waitFor();
  await capture('form-edit');
  await page.getByRole('button', { name: 'Back' }).click();

  await app.setOffline(true);
  await capture('offline');
});

scene('address form', async ({ page, app, capture }) => {
  await app.signIn('solo@example.com', ADDRESSES_LINK);
  await page.getByRole('button', { name: 'Add an address' }).waitFor();
  await capture('empty');

  await page.getByRole('button', { name: 'Add an address' }).click();
  await page.getByRole('button', { name: 'Save address' }).click();
  await page.getByText('Enter the city.').waitFor();
  await capture('form-invalid');

  await app.setPermission('location', 'denied');
  await page.getByText('Open Settings').evaluate(link => link.scrollIntoView({ block: 'center' }));
  await capture('form-location-denied');
});

scene('addresses without content', async ({ page, app, capture }) => {
  await app.holdRequests('GET /addresses');
  await app.signIn('buyer@example.com', ADDRESSES_LINK);
  await page.getByRole('progressbar').waitFor();
  await capture('loading');

  await app.failRequests('GET /addresses');
  await page.goto(ADDRESSES_LINK);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('failed');
});
