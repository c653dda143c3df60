import { and, eq, inArray } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { runTransaction, type Executor } from '../../database/database.js';
import { ApiError } from '../../http/apiError.js';
import { sessions } from '../auth/auth.tables.js';
import { carts } from '../cart/cart.tables.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { orders, UNFINISHED_ORDER_STATUSES } from '../orders/orders.tables.js';
import { lockBusinessAsAdmin } from '../team/admins.js';
import { invites } from '../team/team.tables.js';
import { businesses, members } from './accounts.tables.js';
import { eraseUser, lockUserProducts } from './deleteAccount.js';
import { confirmPassword, lockConfirmedUser } from './users.js';

async function assertNoOpenOrder(executor: Executor, businessId: string): Promise<void> {
  const openOrderCount = await executor.$count(
    orders,
    and(eq(orders.businessId, businessId), inArray(orders.status, UNFINISHED_ORDER_STATUSES)),
  );
  if (openOrderCount === 0) return;
  const message =
    openOrderCount === 1
      ? '1 order is still open. Receive or cancel it first.'
      : `${openOrderCount} orders are still open. Receive or cancel them first.`;
  throw new ApiError(409, 'open_orders', message, { openOrderCount });
}

/** A user without a business cannot sign in, so the caller can delete their account in the same step. */
export async function closeBusiness(
  context: MemberContext,
  { currentPassword, shouldDeleteAccount }: { currentPassword: string; shouldDeleteAccount: boolean },
): Promise<void> {
  const user = await confirmPassword(context, currentPassword);
  await runTransaction(context.database, async transaction => {
    const business = await lockBusinessAsAdmin(transaction, context);
    await lockConfirmedUser(transaction, user);
    await assertNoOpenOrder(transaction, business.id);

    const isInBusiness = eq(members.businessId, business.id);
    const memberIds = (await transaction.select({ id: members.id }).from(members).where(isInBusiness)).map(
      row => row.id,
    );
    // Only active members are notified, so this precedes their removal.
    await enqueueNotification(transaction, memberIds, {
      category: 'account',
      title: `${business.name} has closed its Tallycrate account`,
      body: `${context.member.displayName} closed the account, so its members can no longer sign in to it.`,
      path: '/app/',
      footnote: 'You can use this address to join another business or to create your own.',
    });
    await transaction.update(members).set({ status: 'removed' }).where(isInBusiness);
    await transaction.delete(sessions).where(inArray(sessions.memberId, memberIds));
    await transaction.delete(invites).where(inArray(invites.memberId, memberIds));
    await transaction.delete(carts).where(inArray(carts.memberId, memberIds));
    await transaction.update(businesses).set({ closedAt: context.clock.now() }).where(eq(businesses.id, business.id));
    if (shouldDeleteAccount) {
      await lockUserProducts(transaction, user);
      await eraseUser(transaction, user);
    }
  });
}
