import { test as baseTest, expect, type APIRequestContext } from '@playwright/test';
import { DEV_OPERATOR_API_KEY } from '../../../server/dev/devConfig.js';
import { createDatabase, type Database } from '../../../server/src/database/database.js';
import { createLogger } from '../../../server/src/logger.js';
import { createAppDriver, type AppDriver } from './appDriver.js';
import { createMemberSession, type Account } from './sessions.js';
import { API_URL } from './settings.js';

interface TestFixtures {
  app: AppDriver;
  /** Returns an HTTP client of the API for that member. A status other than 2xx throws. */
  connectApi: (account: Account) => Promise<APIRequestContext>;
  operatorApi: APIRequestContext;
  connectWithToken: (token: string) => Promise<APIRequestContext>;
}

interface WorkerFixtures {
  /** The run's database, for the factories in `server/test/factories`. */
  database: Database;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  database: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const database = createDatabase(process.env.BROWSER_TEST_DATABASE_URL ?? '', createLogger('error'), 3);
      await provide(database);
      await database.$client.end();
    },
    { scope: 'worker' },
  ],

  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await provide(page);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },

  app: ({ page, database }, provide) =>
    provide(createAppDriver(page, account => createMemberSession(database, account))),

  connectWithToken: async ({ playwright }, provide) => {
    const clients: APIRequestContext[] = [];
    await provide(async token => {
      const client = await playwright.request.newContext({
        baseURL: API_URL,
        extraHTTPHeaders: { Authorization: `Bearer ${token}` },
        failOnStatusCode: true,
      });
      clients.push(client);
      return client;
    });
    await Promise.all(clients.map(client => client.dispose()));
  },

  connectApi: ({ database, connectWithToken }, provide) =>
    provide(async account => connectWithToken((await createMemberSession(database, account)).accessToken)),

  operatorApi: async ({ connectWithToken }, provide) => provide(await connectWithToken(DEV_OPERATOR_API_KEY)),
});

export { expect };
