import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

/** Runs queries, inside or outside a transaction. Transactions start with `runTransaction`. */
export type Executor = Omit<NodePgDatabase, 'transaction'>;
export type Database = Executor & { $client: pg.Pool };
export type Transaction = Executor & { $client: pg.PoolClient };

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export function createPool(databaseUrl: string, logger: Logger, poolSize: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: 10_000,
    // Compilation costs more than it saves on queries that take milliseconds.
    options: '-c jit=off',
  });
  // Without a listener on the pool and on each client, a lost connection is an uncaught exception.
  pool.on('error', error => logger.debug({ err: error }, 'Idle database connection removed'));
  pool.on('connect', client => client.on('error', error => logger.warn({ err: error }, 'Database connection lost')));
  return pool;
}

export function createDatabase(databaseUrl: string, logger: Logger, poolSize = 10): Database {
  return drizzle(createPool(databaseUrl, logger, poolSize), DRIZZLE_OPTIONS);
}

// One Drizzle instance per connection, so that prepared queries are reused across transactions.
const connectionsByClient = new WeakMap<pg.PoolClient, NodePgDatabase & Transaction>();

/** `work` must query through its argument only: taking a second connection can exhaust the pool. */
export async function runTransaction<Result>(
  database: Database,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  const connection = connectionsByClient.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
  connectionsByClient.set(client, connection);
  try {
    return await connection.transaction(() => work(connection));
  } finally {
    client.release();
  }
}

/**
 * Builds a query once per executor, because building the SQL of a frequent query costs more CPU than running it.
 * A query whose SQL varies is built once per `shape`, which must therefore have few possible values.
 */
export function definePreparedQuery<Query, Shape = void>(
  buildQuery: (executor: Executor, shape: Shape) => Query,
): (executor: Executor, shape: Shape) => Query {
  const queriesByExecutor = new WeakMap<Executor, Map<string, Query>>();
  return (executor, shape) => {
    const queriesByShape = queriesByExecutor.get(executor) ?? new Map<string, Query>();
    queriesByExecutor.set(executor, queriesByShape);
    const shapeKey = JSON.stringify(shape ?? null);
    const query = queriesByShape.get(shapeKey) ?? buildQuery(executor, shape);
    queriesByShape.set(shapeKey, query);
    return query;
  };
}

/** PostgreSQL plans a statement of this name anew for each set of values, so one large tenant gets a plan of its own. */
export const UNNAMED_STATEMENT = '';

/** Returns the row of a statement that always yields one, such as an INSERT with RETURNING. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) throw new Error(`Expected one row: rowCount=${rows.length}`);
  return row;
}

export function getDatabaseError(error: unknown): pg.DatabaseError | undefined {
  const cause = error instanceof Error && error.cause ? error.cause : error;
  return cause instanceof pg.DatabaseError ? cause : undefined;
}
