import { createBusiness, createMember } from '../../server/test/factories/accounts.js';
import { createProduct } from '../../server/test/factories/catalog.js';
import { createOrder } from '../../server/test/factories/orders.js';
import { expect, test } from './support/fixtures.js';
import { sendAssistantMessage } from './support/scanSteps.js';

test('a spoken addition reaches the cart after a typed yes', async ({ page, app, database, connectApi }) => {
  const buyer = await createMember(database, await createBusiness(database));
  const product = await createProduct(database, { title: 'Canary Steno Pads' });
  await app.signIn(buyer, '/app/assistant');

  await page.getByRole('button', { name: 'Speak' }).click();
  await page.getByText('Listening…').waitFor();
  await page.evaluate(() => window.fakeDevice.dictation.speakText('add two dozen canary steno pads'));
  await page.getByText('Add 24 × Canary Steno Pads to your cart?').waitFor();
  await sendAssistantMessage(page, 'yes please');

  await page.getByText('Added 24 × Canary Steno Pads').waitFor();
  const cart = await (await (await connectApi(buyer)).get('/cart')).json();
  expect(cart.lines).toMatchObject([{ productId: product.id, quantity: 24 }]);
});

test("an order card in the assistant's reply opens the order", async ({ page, app, database }) => {
  const buyer = await createMember(database, await createBusiness(database));
  await createOrder(database, buyer);
  await app.signIn(buyer, '/app/assistant');

  await page.getByRole('button', { name: 'Where is my order?' }).click();
  await page.getByRole('button', { name: /^Order TC-/ }).click();

  await expect(page.getByRole('heading', { name: /^Order TC-/ })).toBeVisible();
});
