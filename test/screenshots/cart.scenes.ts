import type { Cart } from '../../src/types/cart';
import { createStudio, fillCart } from './support/checkoutData.js';
import { scene } from './support/scene.js';

const QUANTITIES = { 'PAP-101': 50, 'ELE-102': 1, 'BRK-102': 5 };

scene('cart', async ({ page, app, database, capture }) => {
  const buyer = await createStudio(database);
  await fillCart(database, buyer, QUANTITIES);
  await app.signIn(buyer, '/app/cart');
  await page.getByText('Your business prefers').waitFor();
  await capture('filled');
  await page.getByRole('button', { name: /^Swap/ }).evaluate(button => button.scrollIntoView());
  await capture('swap');

  await page.getByRole('button', { name: 'Empty cart' }).scrollIntoViewIfNeeded();
  await capture('clear');
  await page.getByRole('button', { name: 'Empty cart' }).click();
  await page.getByText('Empty your cart?').waitFor();
  await capture('clear-confirmation');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await app.setOffline(true);
  await capture('offline');
});

scene('cart without content', async ({ page, app, database, capture }) => {
  await app.signIn(await createStudio(database), '/app/cart');
  await page.getByText('Your cart is empty').waitFor();
  await capture('empty');

  await app.holdRequests('GET /cart');
  await app.signIn('buyer@example.com', '/app/cart');
  await page.getByRole('progressbar').waitFor();
  await capture('loading');

  await app.failRequests('GET /cart');
  await page.goto('/app/cart');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('failed');
});

scene('cart with changed prices', async ({ page, app, database, capture }) => {
  const buyer = await createStudio(database);
  await fillCart(database, buyer, { 'PAP-101': 42, 'ELE-102': 1 });
  await database.$client.query('update cart_lines set unit_price_cents = unit_price_cents - 50 where member_id = $1', [buyer.id]);
  await app.signIn(buyer, '/app/cart');
  await page.getByRole('button', { name: /^Review prices/ }).waitFor();
  await capture('price-changed');

  await page.getByRole('button', { name: /^Review prices/ }).click();
  await page.getByRole('dialog').waitFor();
  await capture('price-confirmation');
});

scene('cart with refused lines and large amounts', async ({ page, app, database, capture }) => {
  const buyer = await createStudio(database);
  await fillCart(database, buyer, { 'ELE-102': 1 });
  await database.$client.query('update cart_lines set quantity = 9999, unit_price_cents = 16700 where member_id = $1', [buyer.id]);
  await app.editReplies<Cart>('GET /cart', cart => ({
    ...cart,
    notices: ['Ergonomic Office Chair was removed. Your business blocks Furniture: Ask Facilities for furniture.'],
  }));
  await app.signIn(buyer, '/app/cart');
  await page.getByText('left in stock').waitFor();
  await capture('refused');
});

scene('cart with a product that needs a credential', async ({ page, app, database, capture }) => {
  const buyer = await createStudio(database);
  await fillCart(database, buyer, { 'PAP-101': 2 });
  await app.editReplies<Cart>('GET /cart', cart => ({
    ...cart,
    lines: cart.lines.map(line => ({
      ...line,
      product: { ...line.product, requiresCredential: 'medical_license' },
      problem: { code: 'credential_required', message: 'This product needs a credential.' },
    })),
  }));
  await app.signIn(buyer, '/app/cart');
  await page.getByText('Medical license required').waitFor();
  await capture('credential-required');
});
