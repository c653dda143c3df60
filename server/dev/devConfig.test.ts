import { expect, test } from 'vitest';
import { getDevDatabaseUrl } from './devConfig.js';

test.each([undefined, ''])('a DATABASE_URL of %j means the local development database', databaseUrl => {
  expect(getDevDatabaseUrl({ DATABASE_URL: databaseUrl, PGUSER: 'dana' })).toBe(
    'postgres://dana@localhost/tallycrate_dev',
  );
});

test('a DATABASE_URL that is set replaces the default', () => {
  expect(getDevDatabaseUrl({ DATABASE_URL: 'postgres://localhost/store' })).toBe('postgres://localhost/store');
});
