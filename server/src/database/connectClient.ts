import pg from 'pg';
import { SetupError } from '../config.js';

/** Opens one connection for a set-up step, and reports a failure with its fix. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return client;
  } catch (error) {
    await client.end();
    const cause = error instanceof AggregateError ? error.errors[0] : error;
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as role "${client.user}": ${cause.message}\n` +
        'Start PostgreSQL, create a role (createuser --createdb --pwprompt tallycrate), and set in server/.env:\n' +
        '  DATABASE_URL=postgres://tallycrate:PASSWORD@localhost:5432/DATABASE',
    );
  }
}
