import { submitCredentials } from '../browser/support/signInSteps.js';
import { scene } from './support/scene.js';

scene('sign-in', async ({ page, app, capture }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
  await capture('empty');

  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByText('Enter your password.').waitFor();
  await capture('invalid');

  await submitCredentials(page, 'nobusiness@example.com');
  await page.getByText("isn't part of a business").waitFor();
  await capture('refused');

  await page.getByRole('button', { name: 'Delete this account' }).click();
  await page.getByRole('dialog').waitFor();
  await capture('delete-account');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await app.setOffline(true);
  await submitCredentials(page, 'buyer@example.com');
  await page.getByText("We can't reach Tallycrate").waitFor();
  await capture('offline');
});
