import { z } from 'zod';
import { createTextSchema, dateSchema } from '../../http/schemas.js';
import { ACCOUNTING_EVENT_TYPES, SYNC_STATUSES } from './accounting.tables.js';

export const connectionBodySchema = z.object({
  url: createTextSchema(2000, 0).pipe(
    z
      .url({ protocol: /^https$/, normalize: true, abort: true, error: 'Enter an address that starts with https://.' })
      .refine(url => !new URL(url).username && !new URL(url).password, 'Leave the user name and password out.'),
  ),
  startDate: dateSchema,
});

const syncProblemSchema = z
  .object({
    id: z.string(),
    orderId: z.string(),
    orderNumber: z.string(),
    eventType: z.enum(ACCOUNTING_EVENT_TYPES),
    status: z.enum(SYNC_STATUSES),
    attemptCount: z.int(),
    lastError: z.string().nullable(),
  })
  .meta({ id: 'SyncProblem' });

export const accountingStatusSchema = z
  .object({
    connection: z.object({ url: z.string(), signingSecret: z.string(), startDate: z.string() }).nullable(),
    syncedCount: z.int(),
    pendingCount: z.int(),
    failedCount: z.int(),
    lastSyncedAt: z.date().nullable(),
    problems: z.array(syncProblemSchema).meta({ description: 'Up to 10 events whose last attempt failed' }),
  })
  .meta({ id: 'AccountingStatus' });

export const connectionTestSchema = z.object({
  errorMessage: z.string().nullable().meta({ description: 'Null if the partner acknowledged the test event' }),
});

export type ConnectionBody = z.output<typeof connectionBodySchema>;
export type AccountingStatus = z.input<typeof accountingStatusSchema>;
export type ConnectionTest = z.input<typeof connectionTestSchema>;
