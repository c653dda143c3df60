import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../test/testServer.js';
import { enqueueMail } from '../features/notifications/enqueueNotification.js';
import { deleteExpiredRows } from './maintenance.jobs.js';

const server = setUpTestServer();
const { database } = server;

test.each([
  ['deletes a job that failed for good 8 days ago', 8, true, 0],
  ['keeps a job that failed for good 6 days ago', 6, true, 1],
  ['keeps a job of 8 days ago that has attempts left', 8, false, 1],
])('%s', async (_rule, dayCount, hasFailed, expectedRowCount) => {
  await enqueueMail(database, 'buyer@example.com', { title: 'Title', body: 'Body', path: '/app/' });
  const [{ id }] = (await database.execute(sql`select max(id) as id from graphile_worker.jobs`)).rows;
  if (hasFailed) await database.execute(sql`select graphile_worker.permanently_fail_jobs(array[${id}::bigint])`);
  server.clock.advanceTime({ days: dayCount });

  await deleteExpiredRows.run(server.context, {});

  const { rowCount } = await database.execute(sql`select from graphile_worker.jobs where id = ${id}`);
  expect(rowCount).toBe(expectedRowCount);
});
