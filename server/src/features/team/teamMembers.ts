import { and, arrayContains, count, eq, ne, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../context.js';
import type { Executor } from '../../database/database.js';
import { getRowOrNotFound } from '../../http/apiError.js';
import { createPage, decodeCursor } from '../../http/pagination.js';
import { createTextSchema } from '../../http/schemas.js';
import { members, type Member } from '../accounts/accounts.tables.js';
import { orders } from '../orders/orders.tables.js';
import type { TeamMember, TeamPage, TeamQuery } from './team.schemas.js';
import { invites } from './team.tables.js';

export interface TeamRow {
  member: Member;
  inviteExpiresAt: Date | null;
}

// Invites come first, then members by name.
const SORT_KEY = sql<string>`(${members.status} = 'active')::int || lower(${members.displayName})`;
const cursorSchema = z.tuple([createTextSchema(600), z.uuid()]);

const isOnTeam = (businessId: string): SQL | undefined =>
  and(eq(members.businessId, businessId), ne(members.status, 'removed'));

export function toTeamMember({ member, inviteExpiresAt }: TeamRow, now: Date): TeamMember {
  return {
    ...member,
    status: member.status === 'invited' ? 'invited' : 'active',
    invite: inviteExpiresAt && { expiresAt: inviteExpiresAt, isExpired: inviteExpiresAt <= now },
  };
}

/** Returns the business's active and invited members that match `condition`. */
export function findTeamRows(executor: Executor, businessId: string, condition: SQL): Promise<TeamRow[]> {
  return executor
    .select({ member: members, inviteExpiresAt: invites.expiresAt })
    .from(members)
    .leftJoin(invites, eq(invites.memberId, members.id))
    .where(and(isOnTeam(businessId), condition));
}

export async function getTeamRow(executor: Executor, businessId: string, memberId: string): Promise<TeamRow> {
  return getRowOrNotFound(await findTeamRows(executor, businessId, eq(members.id, memberId)), 'member');
}

export async function getTeamMember(
  { database, business, clock }: MemberContext,
  memberId: string,
): Promise<{ member: TeamMember; pendingOrderCount: number }> {
  const row = await getTeamRow(database, business.id, memberId);
  const pendingOrderCount = await database.$count(
    orders,
    and(eq(orders.businessId, business.id), eq(orders.status, 'pending_approval'), eq(orders.buyerId, memberId)),
  );
  return { member: toTeamMember(row, clock.now()), pendingOrderCount };
}

export async function listTeamMembers(
  { database, business, clock }: MemberContext,
  { query, role, status, limit, cursor }: TeamQuery,
): Promise<TeamPage> {
  const previousKey = decodeCursor(cursor, cursorSchema);
  const rows = await database
    .select({ member: members, inviteExpiresAt: invites.expiresAt, sortKey: SORT_KEY })
    .from(members)
    .leftJoin(invites, eq(invites.memberId, members.id))
    .where(
      and(
        isOnTeam(business.id),
        role && arrayContains(members.roles, [role]),
        status && eq(members.status, status),
        query ? sql`strpos(lower(${members.displayName} || ' ' || ${members.email}), lower(${query})) > 0` : undefined,
        previousKey && sql`(${SORT_KEY}, ${members.id}) > (${previousKey[0]}, ${previousKey[1]})`,
      ),
    )
    .orderBy(SORT_KEY, members.id)
    .limit(limit + 1);
  const statusCounts = await database
    .select({ status: members.status, memberCount: count() })
    .from(members)
    .where(isOnTeam(business.id))
    .groupBy(members.status);

  const page = createPage(rows, limit, row => [row.sortKey, row.member.id]);
  return {
    items: page.items.map(row => toTeamMember(row, clock.now())),
    nextCursor: page.nextCursor,
    activeCount: statusCounts.find(row => row.status === 'active')?.memberCount ?? 0,
    invitedCount: statusCounts.find(row => row.status === 'invited')?.memberCount ?? 0,
  };
}
