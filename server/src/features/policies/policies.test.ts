import { expect, test } from 'vitest';
import { createProduct } from '../../../test/factories/catalog.js';
import { createPolicy } from '../../../test/factories/policies.js';
import { createShopper } from '../../../test/shopper.js';
import { setUpTestServer } from '../../../test/testServer.js';

const server = setUpTestServer();
const { database } = server;

async function createAdminAndProduct() {
  const product = await createProduct(database);
  return { admin: await createShopper(server, { roles: ['buyer', 'admin'] }), product, categoryId: product.categoryId };
}

test('requires a reason for a block', async () => {
  const { admin, categoryId } = await createAdminAndProduct();

  const response = await admin.client.post('/policies').send({ categoryId, kind: 'block', reason: ' ' });

  expect(Object.keys(response.body.details.fields)).toEqual(['reason']);
});

test('allows one policy for a category', async () => {
  const { admin, categoryId } = await createAdminAndProduct();
  await createPolicy(database, admin.business, { categoryId });

  expect((await admin.client.post('/policies').send({ categoryId, kind: 'prefer' })).status).toBe(409);
});

test('refuses a preferred product from another category', async () => {
  const { admin, categoryId } = await createAdminAndProduct();
  const preferredProductIds = [(await createProduct(database)).id];

  expect((await admin.client.post('/policies').send({ categoryId, kind: 'prefer', preferredProductIds })).status).toBe(
    422,
  );
});

test('prefers the whole category when the policy lists no product', async () => {
  const { admin, product, categoryId } = await createAdminAndProduct();
  await admin.client.post('/policies').send({ categoryId, kind: 'prefer' });

  expect((await admin.addToCart(product, 1)).body.lines[0].product.policyStatus).toBe('preferred');
});

test('allows a category again once its block is deleted', async () => {
  const { admin, product, categoryId } = await createAdminAndProduct();
  const policy = await createPolicy(database, admin.business, { categoryId });

  await admin.client.delete(`/policies/${policy.id}`);

  expect((await admin.addToCart(product, 1)).status).toBe(200);
});

test('refuses a rule that names a member without the approver role', async () => {
  const { admin } = await createAdminAndProduct();

  const response = await admin.client
    .post('/approval-rules')
    .send({ thresholdAmountCents: 100, approverIds: [admin.member.id] });

  expect(response.status).toBe(422);
});
