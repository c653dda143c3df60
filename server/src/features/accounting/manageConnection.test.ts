import { expect, test } from 'vitest';
import { createConnectedCustomer, createCustomer } from '../../../test/accountingCustomer.js';
import { createMember } from '../../../test/factories/accounts.js';
import { setUpTestServer } from '../../../test/testServer.js';

const server = setUpTestServer();
const { database } = server;

test('keeps the signing secret when the address changes', async () => {
  const customer = await createConnectedCustomer(server);
  const { connection } = await customer.getStatus();

  const { body } = await customer.connect({ url: 'https://books.example.com/new' });

  expect(body.connection.signingSecret).toBe(connection.signingSecret);
});

test.each(['http://books.example.com', 'https://user:secret@books.example.com', 'books'])(
  'refuses the address %s',
  async url => {
    const { body } = await (await createCustomer(server)).connect({ url }).expect(422);

    expect(body.details.fields).toHaveProperty('url');
  },
);

test('refuses an address that the connector reports as private', async () => {
  const customer = await createCustomer(server);
  customer.setPartnerResult({ failure: 'private_address' });

  await customer.connect().expect(422);

  expect((await customer.getStatus()).connection).toBeNull();
});

test('reports a redirect as a failed test', async () => {
  const customer = await createConnectedCustomer(server);
  customer.setPartnerResult({ status: 301 });

  const { body } = await customer.client.post('/accounting/connection/test');

  expect(body.errorMessage).toContain('redirect');
});

test('hides the connection from a member who is not an admin', async () => {
  const { business } = await createConnectedCustomer(server);
  const client = await server.signIn(await createMember(database, business, { roles: ['buyer', 'approver'] }));

  expect((await client.get('/accounting')).status).toBe(403);
});

test('reports a connection in the business record', async () => {
  const { client } = await createConnectedCustomer(server);

  expect((await client.get('/me')).body.business.accountingConnected).toBe(true);
});

test('reports no connection in the business record after a disconnect', async () => {
  const { client } = await createConnectedCustomer(server);

  await client.delete('/accounting/connection').expect(204);

  expect((await client.get('/me')).body.business.accountingConnected).toBe(false);
});
