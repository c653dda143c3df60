import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { members } from '../accounts/accounts.tables.js';
import { reroutePendingOrders } from '../approvals/reroutePendingOrders.js';
import { assertNotLastAdmin, lockBusinessAsAdmin } from './admins.js';
import type { MemberAccess, TeamMember } from './team.schemas.js';
import { getTeamRow, toTeamMember } from './teamMembers.js';

export async function updateMemberAccess(
  context: MemberContext,
  memberId: string,
  access: MemberAccess,
): Promise<TeamMember> {
  return runTransaction(context.database, async transaction => {
    const business = await lockBusinessAsAdmin(transaction, context);
    const row = await getTeamRow(transaction, business.id, memberId);
    if (!access.roles.includes('admin')) await assertNotLastAdmin(transaction, row.member);

    await transaction.update(members).set(access).where(eq(members.id, memberId));
    await reroutePendingOrders(transaction, context.business.id);
    return toTeamMember({ ...row, member: { ...row.member, ...access } }, context.clock.now());
  });
}
