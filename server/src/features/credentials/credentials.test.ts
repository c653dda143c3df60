import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createBusiness, createMember } from '../../../test/factories/accounts.js';
import { createProduct } from '../../../test/factories/catalog.js';
import { createCredential, PDF_CONTENT } from '../../../test/factories/documents.js';
import { setUpTestServer, type TestClient } from '../../../test/testServer.js';
import { runTransaction } from '../../database/database.js';
import { privateDocuments } from '../documents/documents.tables.js';
import { deleteMemberDocuments } from './deleteMemberDocuments.js';

const server = setUpTestServer();

async function createTeam() {
  const business = await createBusiness(server.database);
  const buyer = await createMember(server.database, business, { displayName: 'Dana Reyes' });
  const admin = await createMember(server.database, business, { roles: ['admin'] });
  return { business, buyer, buyerClient: await server.signIn(buyer), adminClient: await server.signIn(admin) };
}

function uploadCredential(client: TestClient, type: string) {
  return client.post('/credentials').field({ type }).attach('document', PDF_CONTENT, 'license.pdf');
}

function countDocuments(documentId: string) {
  return server.database.$count(privateDocuments, eq(privateDocuments.id, documentId));
}

test('lists the types that products require, with labels', async () => {
  const { buyerClient } = await createTeam();
  await createProduct(server.database, { requiresCredential: 'hvac_certification' });

  const { body } = await buyerClient.get('/credential-types');

  expect(body.items).toContainEqual({ type: 'hvac_certification', label: 'HVAC certification' });
});

test('refuses a type that no product requires', async () => {
  const { buyerClient } = await createTeam();

  const { body } = await uploadCredential(buyerClient, 'pilot_license').expect(422);

  expect(body.details.fields).toHaveProperty('type');
});

test('unlocks a credential-only product once the operator approves the upload', async () => {
  const { buyerClient } = await createTeam();
  const product = await createProduct(server.database, { requiresCredential: 'medical_license' });
  const { body: credential } = await uploadCredential(buyerClient, 'medical_license').expect(201);

  await server.operator.post(`/operator/credentials/${credential.id}/approve`).expect(200);

  expect((await buyerClient.get(`/products/${product.id}`)).body.isCredentialMissing).toBe(false);
});

test('requires a reason to reject', async () => {
  const { buyer } = await createTeam();
  const credential = await createCredential(server.database, buyer, { status: 'pending' });

  const response = await server.operator.post(`/operator/credentials/${credential.id}/reject`).send({ reason: ' ' });

  expect(response.status).toBe(422);
});

test("shows an admin the team's credentials with their owners", async () => {
  const { buyer, adminClient } = await createTeam();
  await createCredential(server.database, buyer);

  const { body } = await adminClient.get('/credentials?scope=team');

  expect(body.items).toMatchObject([{ memberName: 'Dana Reyes', typeLabel: 'Medical license', status: 'approved' }]);
});

test("refuses a buyer the team's credentials", async () => {
  const { buyerClient } = await createTeam();

  expect((await buyerClient.get('/credentials?scope=team')).status).toBe(403);
});

test("hides a colleague's document from a buyer", async () => {
  const { business, buyerClient } = await createTeam();
  const credential = await createCredential(server.database, await createMember(server.database, business));

  expect((await buyerClient.get(`/credentials/${credential.id}/document`)).status).toBe(404);
});

test('shows the owner that an admin revoked a credential', async () => {
  const { buyer, buyerClient, adminClient } = await createTeam();
  const credential = await createCredential(server.database, buyer);

  await adminClient.post(`/credentials/${credential.id}/revoke`).expect(200);

  expect((await buyerClient.get('/credentials')).body.items).toMatchObject([{ status: 'revoked' }]);
});

test("answers 404 when an admin revokes another business's credential", async () => {
  const { adminClient } = await createTeam();
  const credential = await createCredential(server.database, (await createTeam()).buyer);

  expect((await adminClient.post(`/credentials/${credential.id}/revoke`)).status).toBe(404);
});

test('refuses to approve a credential that an admin revoked', async () => {
  const credential = await createCredential(server.database, (await createTeam()).buyer, { status: 'revoked' });

  expect((await server.operator.post(`/operator/credentials/${credential.id}/approve`)).status).toBe(409);
});

test('deletes the document of a withdrawn credential', async () => {
  const { buyer, buyerClient } = await createTeam();
  const credential = await createCredential(server.database, buyer);

  await buyerClient.delete(`/credentials/${credential.id}`).expect(204);

  expect(await countDocuments(credential.documentId)).toBe(0);
});

test("deletes one member's documents and keeps a colleague's", async () => {
  const { business, buyer } = await createTeam();
  const own = await createCredential(server.database, buyer);
  const colleagues = await createCredential(server.database, await createMember(server.database, business));

  await runTransaction(server.database, transaction => deleteMemberDocuments(transaction, buyer.id));

  expect([await countDocuments(own.documentId), await countDocuments(colleagues.documentId)]).toEqual([0, 1]);
});

test('pages credentials newest first', async () => {
  const { buyer, buyerClient } = await createTeam();
  const oldest = await createCredential(server.database, buyer);
  await createCredential(server.database, buyer);
  const { body: firstPage } = await buyerClient.get('/credentials?limit=1');

  const { body } = await buyerClient.get('/credentials').query({ limit: 1, cursor: firstPage.nextCursor });

  expect(body).toMatchObject({ items: [{ id: oldest.id }], nextCursor: null });
});
