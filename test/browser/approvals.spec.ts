import { createBusiness, createMember } from '../../server/test/factories/accounts.js';
import { createAddress } from '../../server/test/factories/addresses.js';
import { createProduct } from '../../server/test/factories/catalog.js';
import { createOrder } from '../../server/test/factories/orders.js';
import { addToCart, openCheckout } from './support/cartSteps.js';
import { expect, test } from './support/fixtures.js';
import { API_URL } from './support/settings.js';

async function createTeam(database) {
  const business = await createBusiness(database);
  await createAddress(database, business);
  const buyer = await createMember(database, business, { displayName: 'Test Buyer', approvalLimitCents: 50_000 });
  const approver = await createMember(database, business, { roles: ['approver'] });
  const product = await createProduct(database, { basePriceCents: 72_000 });
  const submitOrder = () => createOrder(database, buyer, { lines: [{ productId: product.id, quantity: 1 }] });
  return { buyer, approver, product, submitOrder };
}

const getOrderStatus = async (api, orderId) => (await (await api.get(`/orders/${orderId}`)).json()).status;

test('acceptance 3: Approval limit', async ({ page, app, database, connectApi }) => {
  const { buyer, approver, product } = await createTeam(database);
  const approverApi = await connectApi(approver);
  const toggles = { approvals: true, shipments: true };
  await approverApi.put('/me/device', { data: { platform: 'android', token: approver.id, toggles } });
  await addToCart(database, buyer, product.id, 1);
  await app.signIn(buyer, '/app/cart');
  await openCheckout(page);

  await page.getByRole('button', { name: /Submit for approval/ }).click();

  const listPushTitles = async () => {
    const { pushes } = await (await page.request.get(`${API_URL}/dev/messages`)).json();
    return pushes.filter(push => push.token === approver.id).map(push => push.title);
  };
  await expect.poll(listPushTitles).toEqual([expect.stringContaining('needs your approval')]);
  expect((await (await approverApi.get('/orders')).json()).items).toMatchObject([{ status: 'pending_approval' }]);
  await app.signIn(approver, '/app/approvals');
  await expect(page.getByRole('button', { name: /Test Buyer.*\$720\.00.*Over the \$500\.00 limit/ })).toBeVisible();
});

test('acceptance 4: Reject', async ({ page, app, database, connectApi }) => {
  const { approver, submitOrder } = await createTeam(database);
  const order = await submitOrder();
  const approverApi = await connectApi(approver);
  await app.signIn(approver, `/app/approvals/${order.id}`);
  await page.getByRole('button', { name: /^Reject TC-/ }).click();

  await page.getByRole('button', { name: 'Reject order' }).click();

  await expect(page.getByText('Add a note to say why.')).toBeVisible();
  expect(await getOrderStatus(approverApi, order.id)).toBe('pending_approval');

  await page.getByLabel('Note', { exact: true }).fill('Order fewer');
  await page.getByRole('button', { name: 'Reject order' }).click();

  await expect(page.getByText('Rejected by Test Member: “Order fewer”')).toBeVisible();
  expect(await getOrderStatus(approverApi, order.id)).toBe('rejected');
});

test('approving takes two taps from the push', async ({ page, app, database }) => {
  const { approver, submitOrder } = await createTeam(database);
  const order = await submitOrder();
  await app.signIn(approver);

  await page.evaluate(path => window.fakeDevice.notifications.tapNotification(path), `/app/approvals/${order.id}`);
  await page.getByRole('button', { name: /^Approve TC-/ }).click();

  await expect(page.getByText('Approved by Test Member')).toBeVisible();
});

test('approving is disabled offline', async ({ page, app, database }) => {
  const { approver, submitOrder } = await createTeam(database);
  await submitOrder();
  await app.signIn(approver, '/app/approvals');
  const approveButton = page.getByRole('button', { name: /^Approve TC-/ });
  await expect(approveButton).toBeEnabled();

  await app.setOffline(true);

  await expect(approveButton).toBeDisabled();
});
