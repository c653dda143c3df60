import { sql } from 'drizzle-orm';
import supertest from 'supertest';
import { expect, test, vi } from 'vitest';
import { setUpTestServer } from '../test/testServer.js';
import { createApp } from './http/createApp.js';
import { createLogger } from './logger.js';

const server = setUpTestServer();

function createRecordingLogger() {
  const lines: string[] = [];
  return { lines, logger: createLogger('info', { write: line => lines.push(line) }) };
}

test('logs a request without its token, query or password', async () => {
  const { lines, logger } = createRecordingLogger();

  await supertest(createApp({ ...server.context, logger }))
    .post('/auth/login?token=secret')
    .auth('secret', { type: 'bearer' })
    .send({ email: 'user@example.com', password: 'secret' });

  await vi.waitFor(() => expect(JSON.parse(lines[0])).toMatchObject({ path: '/auth/login', status: 401 }));
  expect(lines.join()).not.toContain('secret');
});

test('logs a failed query without its parameters', async () => {
  const { lines, logger } = createRecordingLogger();

  await server.database
    .execute(sql`select ${'secret'} from missing_table`)
    .catch(error => logger.error({ err: error }, 'Failed'));

  expect(lines.join()).toContain('missing_table');
  expect(lines.join()).not.toContain('secret');
});
