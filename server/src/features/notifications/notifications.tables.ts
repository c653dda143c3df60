import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sessions } from '../auth/auth.tables.js';

export const PUSH_PLATFORMS = ['ios', 'android'] as const;

/** A registration is deleted with its session, so sign-out, removal and a password reset all stop pushes. */
export const pushDevices = pgTable('push_devices', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  platform: text({ enum: PUSH_PLATFORMS }).notNull(),
  token: text().notNull().unique(),
  isApprovalsEnabled: boolean().notNull(),
  isShipmentsEnabled: boolean().notNull(),
});
