import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { subDays } from 'date-fns/subDays';
import { and, eq, getTableColumns, gt, lt, sql } from 'drizzle-orm';
import type { MemberContext, ServerContext } from '../../context.js';
import { definePreparedQuery, getOnlyRow, type Executor, type Transaction } from '../../database/database.js';
import { selectJsonObject } from '../../database/jsonSelections.js';
import { createSecretToken, hashSecretToken } from '../../utils/secretTokens.js';
import { findConnection } from '../accounting/getAccountingStatus.js';
import { businesses, members, type Business, type Member } from '../accounts/accounts.tables.js';
import { getPlan } from '../accounts/businesses.js';
import { getLegalLinks } from '../accounts/legalLinks.js';
import type { Session, SignedInMember } from './auth.schemas.js';
import { sessions, sessionTokens } from './auth.tables.js';

const ACCESS_TOKEN_MINUTES = 15;
export const SESSION_IDLE_DAYS = 60;

export async function getSignedInMember(
  executor: Executor,
  context: ServerContext,
  member: Member,
  business: Business,
): Promise<SignedInMember> {
  const plan = getPlan(business, context.clock.now());
  const accountingConnected = (await findConnection(executor, business.id)) !== undefined;
  return {
    ...member,
    ...getLegalLinks(context.config),
    business: { ...business, plan, accountingConnected, currency: context.config.CURRENCY },
  };
}

export async function issueTokens(
  executor: Executor,
  now: Date,
  sessionId: string,
  predecessorId?: string,
): Promise<Omit<Session, 'member'>> {
  const accessToken = createSecretToken();
  const refreshToken = createSecretToken();
  await executor.insert(sessionTokens).values({
    sessionId,
    predecessorId,
    accessTokenHash: hashSecretToken(accessToken),
    accessExpiresAt: addMinutes(now, ACCESS_TOKEN_MINUTES),
    refreshTokenHash: hashSecretToken(refreshToken),
  });
  return { accessToken, refreshToken };
}

export async function startSession(
  transaction: Transaction,
  context: ServerContext,
  member: Member,
  business: Business,
): Promise<Session> {
  const now = context.clock.now();
  const expiresAt = addDays(now, SESSION_IDLE_DAYS);
  const session = getOnlyRow(await transaction.insert(sessions).values({ memberId: member.id, expiresAt }).returning());
  const tokens = await issueTokens(transaction, now, session.id);
  return { ...tokens, member: await getSignedInMember(transaction, context, member, business) };
}

const getSessionQuery = definePreparedQuery(executor =>
  executor
    .select({
      sessionId: sessions.id,
      member: selectJsonObject(getTableColumns(members)),
      business: selectJsonObject(getTableColumns(businesses)),
    })
    .from(sessionTokens)
    .innerJoin(sessions, eq(sessions.id, sessionTokens.sessionId))
    .innerJoin(members, eq(members.id, sessions.memberId))
    .innerJoin(businesses, eq(businesses.id, members.businessId))
    .where(
      and(
        eq(sessionTokens.accessTokenHash, sql.placeholder('accessTokenHash')),
        gt(sessionTokens.accessExpiresAt, sql.placeholder('now')),
        eq(members.status, 'active'),
      ),
    )
    .prepare('find_session'),
);

export async function findSession(
  context: ServerContext,
  accessToken: string,
): Promise<Pick<MemberContext, 'sessionId' | 'member' | 'business'> | undefined> {
  const [session] = await getSessionQuery(context.database).execute({
    accessTokenHash: hashSecretToken(accessToken),
    now: context.clock.now(),
  });
  return session;
}

export async function revokeMemberSessions(executor: Executor, memberId: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.memberId, memberId));
}

export async function deleteExpiredSessions({ database, clock }: ServerContext): Promise<void> {
  await database.delete(sessions).where(lt(sessions.expiresAt, clock.now()));
  await database
    .delete(sessionTokens)
    .where(lt(sessionTokens.accessExpiresAt, subDays(clock.now(), SESSION_IDLE_DAYS)));
}
