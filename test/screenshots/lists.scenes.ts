import { createItemList } from '../../server/test/factories/lists.js';
import type { ItemList } from '../../src/types/lists';
import { createStudio, fillCart } from './support/checkoutData.js';
import { scene } from './support/scene.js';

scene('lists', async ({ page, app, capture }) => {
  await app.signIn('buyer@example.com');
  await page.getByRole('button', { name: /^Office restock/ }).waitFor();
  await page.getByRole('heading', { name: 'Curated lists' }).evaluate(title => title.scrollIntoView({ block: 'center' }));
  await capture('home');

  await page.getByRole('button', { name: 'See all: Curated lists' }).click();
  await page.getByRole('button', { name: /^Office restock, / }).waitFor();
  await capture('filled');

  await page.getByRole('button', { name: /^Office restock, / }).click();
  await page.getByRole('button', { name: /^Add all to cart/ }).waitFor();
  await capture('curated');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Print room/ }).click();
  await page.getByRole('button', { name: 'List options' }).waitFor();
  await capture('detail');

  await app.setOffline(true);
  await capture('detail-offline');
  await page.getByRole('button', { name: 'Back' }).click();
  await capture('offline');
});

scene('list actions', async ({ page, app, capture }) => {
  await app.signIn('admin@example.com', '/app/lists');
  await page.getByRole('button', { name: /^Kitchen and breakroom/ }).click();
  await page.getByRole('button', { name: 'List options' }).waitFor();
  await capture('shared');

  await page.getByRole('button', { name: 'List options' }).click();
  await capture('options');
  await page.getByRole('button', { name: 'Delete list' }).click();
  await capture('delete');
});

scene('lists without content', async ({ page, app, database, capture }) => {
  await app.signIn(await createStudio(database), '/app/lists');
  await page.getByRole('button', { name: /^Office restock, / }).waitFor();
  await capture('empty');

  await page.getByRole('button', { name: 'Create a list' }).click();
  await page.getByRole('textbox', { name: 'List name' }).fill('Monthly restock');
  await capture('create');
  await page.getByRole('button', { name: 'Create list' }).click();
  await page.getByRole('button', { name: /^Monthly restock/ }).click();
  await page.getByText('Nothing here yet').waitFor();
  await capture('detail-empty');

  await app.holdRequests('GET /lists');
  await app.signIn('approver@example.com', '/app/lists');
  await page.getByRole('progressbar').waitFor();
  await capture('loading');

  await app.failRequests('GET /lists');
  await page.goto('/app/lists');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('failed');
});

scene('list with long text, large amounts and skipped items', async ({ page, app, database, capture }) => {
  const buyer = await createStudio(database);
  const { rows: items } = await database.$client.query<{ productId: string; quantity: number }>(
    `select id as "productId", 9999 as quantity from products where sku in ('ELE-101', 'BRK-110') order by sku desc`,
  );
  const name = 'Everything for the second-floor expansion and the spring volunteer weekend';
  const list = await createItemList(database, buyer, { name, shared: true, items });
  await app.editReplies<ItemList>(`GET /lists/${list.id}`, reply => ({
    ...reply,
    items: reply.items.map(item => ({ ...item, product: { ...item.product, stock: item.product.stock && 9999 } })),
  }));
  await app.signIn(buyer, `/app/lists/${list.id}`);
  await page.getByText('Out of stock').waitFor();
  await capture('long');

  await page.getByRole('button', { name: /^Add all to cart/ }).click();
  await page.getByRole('dialog').waitFor();
  await capture('skipped');
});

scene('adding to a list', async ({ page, app, database, capture }) => {
  const buyer = await createStudio(database);
  await createItemList(database, buyer, { name: 'Print room' });
  await createItemList(database, buyer, { name: 'Kitchen and breakroom', shared: true });
  await fillCart(database, buyer, { 'PAP-101': 50 });
  await app.signIn(buyer, '/app/cart');
  await page.getByRole('button', { name: 'Save cart as a list' }).click();
  await capture('save-cart');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('link', { name: /Copy Paper/ }).click();
  await page.getByRole('button', { name: 'Add to a list' }).click();
  await page.getByRole('button', { name: 'Add to Print room' }).click();
  await page.getByText('Only you · 1 product').waitFor();
  await capture('add-product');
});
