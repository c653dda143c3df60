import type { Database } from '../../../server/src/database/database.js';
import type { Member } from '../../../server/src/features/accounts/accounts.tables.js';
import { createSession } from '../../../server/test/factories/accounts.js';
import type { Session } from '../../../src/types/member';
import { API_URL } from './settings.js';

/** A member from the server's factories, or the e-mail address of a seeded one. */
export type Account = Member | string;

export type SessionFactory = (account: Account) => Promise<Session>;

async function findActiveMember(database: Database, email: string): Promise<Pick<Member, 'id'>> {
  const { rows } = await database.$client.query(`select id from members where email = $1 and status = 'active'`, [
    email,
  ]);
  if (rows.length === 0) {
    throw new Error(`No active member: email=${email}`);
  }
  return rows[0];
}

/** Skips the sign-in screen and the password hash. */
export async function createMemberSession(database: Database, account: Account): Promise<Session> {
  const member = typeof account === 'string' ? await findActiveMember(database, account) : account;
  const { accessToken, refreshToken } = await createSession(database, member);
  const response = await fetch(`${API_URL}/me`, { headers: { Authorization: `Bearer ${accessToken}` } });
  return { accessToken, refreshToken, member: await response.json() };
}
