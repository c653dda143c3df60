import { bigint, customType, timestamp, uuid } from 'drizzle-orm/pg-core';

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers row types from these builders. */

export const createIdColumn = () => uuid().primaryKey().defaultRandom();

export const createCentsColumn = () => bigint({ mode: 'number' });

/** Millisecond precision, so that a `Date` read from the column compares equal to it in a cursor. */
export const createTimeColumn = () => timestamp({ withTimezone: true, precision: 3 });

export const createBinaryColumn = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
