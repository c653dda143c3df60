import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { dropDatabase, ensureDatabase, replaceDatabaseName } from '../dev/databases.js';
import { readDevConfig } from '../dev/devConfig.js';
import { createFakeAdapters } from '../dev/fakes/fakeAdapters.js';
import { createFakeClock } from '../dev/fakes/fakeClock.js';
import type { Environment } from '../src/config.js';
import { createDatabase } from '../src/database/database.js';
import type { Member } from '../src/features/accounts/accounts.tables.js';
import { createApp } from '../src/http/createApp.js';
import { createHttpServer } from '../src/http/createHttpServer.js';
import { runDueJobs } from '../src/jobs/worker.js';
import { createLogger } from '../src/logger.js';
import { createSession } from './factories/accounts.js';
import { getListeningPort } from './mocks/getListeningPort.js';

export type TestServer = ReturnType<typeof setUpTestServer>;
export type TestClient = ReturnType<typeof supertest.agent>;

/** Call once at the top of a test file. The file gets its own database, and each test a clock at the real time. */
export function setUpTestServer(environment: Environment = {}) {
  const templateDatabaseUrl = inject('templateDatabaseUrl');
  const databaseUrl = replaceDatabaseName(templateDatabaseUrl, `tallycrate_test_${randomUUID().slice(0, 8)}`);
  const config = readDevConfig({ DATABASE_URL: databaseUrl, LOG_LEVEL: 'error', ...environment });
  const logger = createLogger(config.LOG_LEVEL);
  const database = createDatabase(databaseUrl, logger);
  const clock = createFakeClock();
  const context = { ...createFakeAdapters(clock), clock, config, logger, database };
  const httpServer = createHttpServer(createApp(context));

  beforeAll(async () => {
    await ensureDatabase(databaseUrl, templateDatabaseUrl);
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  });
  beforeEach(() => clock.setTime(new Date()));
  afterAll(async () => {
    httpServer.close();
    await database.$client.end();
    await dropDatabase(databaseUrl);
  });

  const createClient = (token: string) => supertest.agent(httpServer).auth(token, { type: 'bearer' });

  return {
    context,
    database,
    clock,
    anonymous: supertest.agent(httpServer),
    operator: createClient(config.OPERATOR_API_KEY),
    createClient,
    getPort: () => getListeningPort(httpServer),
    signIn: async (member: Member) => createClient((await createSession(database, member)).accessToken),
    runJobs: () => runDueJobs(context),
  };
}
