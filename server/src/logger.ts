import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino, stdSerializers, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config.js';

/** Drizzle's messages and PostgreSQL's details contain query parameters, which can be secrets. */
export function serializeError(error: Error): object {
  if (error instanceof DrizzleQueryError) {
    return { query: error.query, cause: error.cause && serializeError(error.cause) };
  }
  if (error instanceof pg.DatabaseError) {
    return { message: error.message, code: error.code, constraint: error.constraint };
  }
  return { type: error.name, message: error.message, stack: stdSerializers.err(error).stack };
}

export function createLogger(level: Config['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
