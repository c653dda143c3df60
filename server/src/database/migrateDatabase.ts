import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import { SetupError } from '../config.js';
import { connectClient } from './connectClient.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function migrateDatabase(databaseUrl: string, migrationsDirectory = MIGRATIONS_DIRECTORY): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    // Held until the connection closes, so that instances that start together migrate one at a time.
    await client.query(`select pg_advisory_lock(hashtext('tallycrate_migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
    await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => undefined) });
  } finally {
    await client.end();
  }
}

export async function assertMigrated(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    const table = await client.query(`select where to_regclass('drizzle.__drizzle_migrations') is not null`);
    const appliedCount = table.rowCount && (await client.query('select from drizzle.__drizzle_migrations')).rowCount;
    if ((appliedCount ?? 0) < readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).length) {
      throw new SetupError('The database has pending migrations. Run: npm --prefix server run migrate');
    }
  } finally {
    await client.end();
  }
}
