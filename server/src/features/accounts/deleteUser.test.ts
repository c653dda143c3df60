import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { DEV_PASSWORD } from '../../../dev/devConfig.js';
import { createMember, createUser } from '../../../test/factories/accounts.js';
import { createProduct } from '../../../test/factories/catalog.js';
import { createEmailAddress, createSoleAdmin } from '../../../test/factories/team.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { members, users } from './accounts.tables.js';

const server = setUpTestServer();
const { database, anonymous } = server;

const deleteUser = (email: string, password = DEV_PASSWORD) =>
  anonymous.post('/users/delete').send({ email, password });
const countUsers = (email: string) => database.$count(users, eq(users.email, email));

/** A buyer who reviewed a product and was then removed from their only business. */
async function createRemovedMember() {
  const { business, client: adminClient } = await createSoleAdmin(server);
  const member = await createMember(database, business);
  const product = await createProduct(database);
  await (await server.signIn(member)).put(`/products/${product.id}/review`).send({ stars: 5 }).expect(200);
  await adminClient.delete(`/team/members/${member.id}`).expect(204);
  return { member, product, adminClient };
}

test('a user without a business deletes their account with their password', async () => {
  const { email } = await createUser(database);

  await deleteUser(email).expect(204);

  expect(await countUsers(email)).toBe(0);
});

test("the deletion erases a former membership's name and address", async () => {
  const { member } = await createRemovedMember();

  await deleteUser(member.email).expect(204);

  expect(await database.select().from(members).where(eq(members.id, member.id))).toMatchObject([
    { userId: null, displayName: 'Former member', email: `${member.id}@deleted.invalid` },
  ]);
});

test("the deletion erases a former membership's reviews", async () => {
  const { member, product, adminClient } = await createRemovedMember();

  await deleteUser(member.email).expect(204);

  expect((await adminClient.get(`/products/${product.id}/reviews`)).body).toMatchObject({ items: [], ratingCount: 0 });
});

test('a wrong password gets the same refusal as an unknown address', async () => {
  const { email } = await createUser(database);

  const wrongPassword = await deleteUser(email, 'wrong password').expect(401);
  const unknownAddress = await deleteUser(createEmailAddress()).expect(401);

  expect(wrongPassword.body).toEqual(unknownAddress.body);
});

test('an active member is refused and keeps their account', async () => {
  const { admin } = await createSoleAdmin(server);

  await deleteUser(admin.email).expect(409);

  expect(await countUsers(admin.email)).toBe(1);
});

test('wrong passwords count toward the limit on failed sign-ins', async () => {
  const { email } = await createUser(database);
  await Promise.all(Array.from({ length: 10 }, () => deleteUser(email, 'wrong password').expect(401)));

  const response = await anonymous.post('/auth/login').send({ email, password: DEV_PASSWORD });

  expect(response.status).toBe(429);
});
