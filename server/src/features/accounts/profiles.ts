import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { getOnlyRow, runTransaction } from '../../database/database.js';
import { getRowOrNotFound } from '../../http/apiError.js';
import type { SignedInMember } from '../auth/auth.schemas.js';
import { getSignedInMember } from '../auth/sessions.js';
import { rebuildDailySpend } from '../spend/recordSpend.js';
import { lockBusinessAsAdmin } from '../team/admins.js';
import type { BusinessProfile } from './accounts.schemas.js';
import { businesses, members } from './accounts.tables.js';
import { assertTimeZone } from './timeZones.js';

export async function updateProfile(context: MemberContext, displayName: string): Promise<SignedInMember> {
  const rows = await context.database
    .update(members)
    .set({ displayName })
    .where(and(eq(members.id, context.member.id), eq(members.status, 'active')))
    .returning();
  return getSignedInMember(context.database, context, getRowOrNotFound(rows, 'account'), context.business);
}

export async function updateBusinessProfile(
  context: MemberContext,
  { businessName, businessType, timeZone }: BusinessProfile,
): Promise<SignedInMember> {
  await assertTimeZone(context.database, timeZone);
  return runTransaction(context.database, async transaction => {
    const previousBusiness = await lockBusinessAsAdmin(transaction, context);
    const business = getOnlyRow(
      await transaction
        .update(businesses)
        .set({ name: businessName, type: businessType, timeZone })
        .where(eq(businesses.id, previousBusiness.id))
        .returning(),
    );
    if (timeZone !== previousBusiness.timeZone) await rebuildDailySpend(transaction, business);
    return getSignedInMember(transaction, context, context.member, business);
  });
}
