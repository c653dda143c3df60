import { sql } from 'drizzle-orm';
import { beforeEach, expect, test, vi } from 'vitest';
import { createUser } from '../test/factories/accounts.js';
import { setUpTestServer } from '../test/testServer.js';
import { prepareDevDatabase } from './prepareDevDatabase.js';

const server = setUpTestServer();
const seedUser = async () => void (await createUser(server.database, 'seeded@example.com'));

beforeEach(async () => {
  await server.database.execute(sql`drop schema if exists tallycrate_dev; delete from users`);
});

test('refuses a database that holds data without the mark', async () => {
  await createUser(server.database);

  await expect(prepareDevDatabase(server.context, seedUser)).rejects.toThrow('did not create');
});

test('seeds once', async () => {
  const seedData = vi.fn(seedUser);

  await prepareDevDatabase(server.context, seedData);
  await prepareDevDatabase(server.context, seedData);

  expect(seedData).toHaveBeenCalledOnce();
});

test('starts over after an interrupted seed', async () => {
  const interruptedSeed = () => seedUser().then(() => Promise.reject(new Error('Interrupted')));
  await expect(prepareDevDatabase(server.context, interruptedSeed)).rejects.toThrow('Interrupted');

  await expect(prepareDevDatabase(server.context, seedUser)).resolves.toBeUndefined();
});
