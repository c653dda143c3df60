import type { Page } from '@playwright/test';
import { enqueueNotification } from '../../server/src/features/notifications/enqueueNotification.js';
import { formatOrderNumber } from '../../server/src/features/orders/formatOrderNumber.js';
import { createBusiness, createMember } from '../../server/test/factories/accounts.js';
import { createExemption } from '../../server/test/factories/documents.js';
import { createOrder } from '../../server/test/factories/orders.js';
import { expect, test } from './support/fixtures.js';

test.use({ viewport: { width: 1280, height: 900 } });

function getPhone(page: Page) {
  return page.frameLocator('iframe[title="Tallycrate"]');
}

function getPanelItem(page: Page, sectionTitle: string, text: string) {
  return page.getByRole('region', { name: sectionTitle }).getByRole('listitem').filter({ hasText: text });
}

const notification = { category: 'shipments', body: 'It is on its way.', path: '/app/orders' } as const;

test('a mail link in the panel opens its screen', async ({ page, app, database }) => {
  const member = await createMember(database, await createBusiness(database));
  await app.signIn(member);
  await enqueueNotification(database, [member.id], { ...notification, title: 'Order shipped' });
  const mail = getPanelItem(page, 'Mail', member.email);

  await mail.getByRole('button', { name: 'Open link' }).click();

  await expect(getPhone(page).getByRole('tab', { name: 'Orders' })).toHaveAttribute('aria-selected', 'true');
});

test('a push in the panel opens its screen once notifications are granted', async ({ page, app, database }) => {
  const member = await createMember(database, await createBusiness(database));
  const title = `Shipped to ${member.email}`;
  await app.signIn(member);
  const registration = page.waitForResponse('**/me/device');
  await page.getByRole('radiogroup', { name: 'notifications' }).getByLabel('granted').check();
  await registration;
  await enqueueNotification(database, [member.id], { ...notification, title });
  const push = getPanelItem(page, 'Pushes', title);

  await push.getByRole('button', { name: 'Tap' }).click();

  await expect(getPhone(page).getByRole('tab', { name: 'Orders' })).toHaveAttribute('aria-selected', 'true');
});

test('airplane mode in the panel takes the app offline', async ({ page, app, database }) => {
  await app.signIn(await createMember(database, await createBusiness(database)), '/app/orders');

  await page.getByLabel('Airplane mode').check();

  await expect(
    getPhone(page)
      .getByText(/offline/i)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
});

test('a test login in the panel signs in', async ({ page, database }) => {
  await createMember(database, await createBusiness(database), { email: 'solo@example.com' });
  await page.goto('/');

  await page.getByRole('button', { name: 'solo@example.com' }).click();

  await expect(getPhone(page).getByRole('tab', { name: 'Orders' })).toBeVisible();
});

test('an order shipped from the panel has a label that the app matches', async ({ page, app, database }) => {
  const buyer = await createMember(database, await createBusiness(database));
  const order = await createOrder(database, buyer);
  const orderNumber = formatOrderNumber(order.sequenceNumber);
  await app.signIn(buyer, `/app/orders/${order.id}`);
  await page.getByRole('radiogroup', { name: 'camera' }).getByLabel('granted').check();
  await getPanelItem(page, 'Orders to ship', orderNumber).getByRole('button', { name: 'Ship' }).click();
  await getPanelItem(page, 'Packages to receive', orderNumber).getByRole('button', { name: 'Deliver' }).click();
  await page.reload();
  await getPhone(page)
    .getByRole('button', { name: /receiv/i })
    .click();
  await getPhone(page).getByTestId('fake-camera').waitFor();

  await getPanelItem(page, 'Packages to receive', orderNumber).getByRole('button', { name: 'Scan label' }).click();

  await expect(getPhone(page).getByText('Package matched')).toBeVisible();
});

for (const [decision, expectedStatus] of [
  ['Approve', 'approved'],
  ['Reject', 'rejected'],
]) {
  test(`${decision} in the panel leaves an exemption ${expectedStatus}`, async ({ page, database, operatorApi }) => {
    const business = await createBusiness(database, { name: `${decision} Exemption Co.` });
    const exemption = await createExemption(database, business, { status: 'pending' });
    await page.goto('/');
    const item = getPanelItem(page, 'Exemptions to review', business.name);

    await item.getByRole('button', { name: decision }).click();

    await item.waitFor({ state: 'detached' });
    const response = await operatorApi.get(`/operator/exemptions?status=${expectedStatus}&limit=100`);
    expect((await response.json()).items).toContainEqual(expect.objectContaining({ id: exemption.id }));
  });
}
