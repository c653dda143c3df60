import pg from 'pg';
import { SetupError } from '../src/config.js';
import { connectClient } from '../src/database/connectClient.js';
import { getDatabaseError } from '../src/database/database.js';

const INSUFFICIENT_PRIVILEGE = '42501';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function useMaintenanceDatabase(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await work(client);
  } catch (error) {
    if (getDatabaseError(error)?.code !== INSUFFICIENT_PRIVILEGE) throw error;
    throw new SetupError(`Role "${client.user}" cannot create databases. Run: ALTER ROLE "${client.user}" CREATEDB;`);
  } finally {
    await client.end();
  }
}

/** Creates the database that `databaseUrl` names, unless it exists. */
export function ensureDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const template = pg.escapeIdentifier(templateUrl ? getDatabaseName(templateUrl) : 'template0');
  return useMaintenanceDatabase(databaseUrl, async client => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [databaseName]);
    if (rowCount) return;
    await client.query(`create database ${pg.escapeIdentifier(databaseName)} template ${template} encoding 'UTF8'`);
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return useMaintenanceDatabase(databaseUrl, client =>
    client.query(`drop database if exists ${pg.escapeIdentifier(getDatabaseName(databaseUrl))}`),
  );
}
