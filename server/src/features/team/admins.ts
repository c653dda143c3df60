import { and, arrayContains, eq, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import { ApiError } from '../../http/apiError.js';
import { members, type Business, type Member } from '../accounts/accounts.tables.js';
import { lockBusiness } from '../accounts/businesses.js';

export const matchActiveAdmins = (businessId: string | SQLWrapper): SQL | undefined =>
  and(eq(members.businessId, businessId), eq(members.status, 'active'), arrayContains(members.roles, ['admin']));

/** Checks the caller's role again under the lock, since another admin can have demoted them during the wait. */
export async function lockBusinessAsAdmin(transaction: Transaction, context: MemberContext): Promise<Business> {
  const business = await lockBusiness(transaction, context.business.id);
  const rowCount = await transaction.$count(
    members,
    and(matchActiveAdmins(business.id), eq(members.id, context.member.id)),
  );
  if (rowCount === 0) throw new ApiError(403, 'role_required', 'You need the admin role to do this.');
  return business;
}

export async function findLongestServingAdmin(
  transaction: Transaction,
  businessId: string,
): Promise<Member | undefined> {
  const [admin] = await transaction
    .select()
    .from(members)
    .where(matchActiveAdmins(businessId))
    .orderBy(members.createdAt)
    .limit(1);
  return admin;
}

/** The caller holds the business's lock. Roles are read here, since `member` can predate the lock. */
export async function assertNotLastAdmin(transaction: Transaction, member: Member): Promise<void> {
  const admins = await transaction
    .select({ id: members.id })
    .from(members)
    .where(matchActiveAdmins(member.businessId))
    .limit(2);
  if (admins.length === 1 && admins[0]?.id === member.id) {
    throw new ApiError(409, 'last_admin', "You're the last admin. Make someone else an admin first.");
  }
}
