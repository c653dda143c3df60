import { eq, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { sumBy } from '../../utils/money.js';
import { getApprovalReasons } from '../approvals/approvalReasons.js';
import type { ApprovalReason } from '../orders/orders.tables.js';
import type { Cart } from './cart.schemas.js';
import { carts } from './cart.tables.js';
import { deleteLines, lockCart } from './cartRows.js';
import { addPreferredAlternatives } from './preferredAlternatives.js';
import { addTaxes, priceCart, type PricedCart, type PricedLine } from './priceCart.js';

function removeBlockedLines(context: MemberContext, blockedLines: PricedLine[]): Promise<void> {
  return runTransaction(context.database, async transaction => {
    await lockCart(transaction, context.member);
    const productIds = blockedLines.map(line => line.productId);
    // A concurrent read may have removed a line and left its notice already.
    const removedIds = await deleteLines(transaction, context.member, productIds);
    const notices = blockedLines
      .filter(line => removedIds.includes(line.productId))
      .map(line => `${line.product.title} was removed. ${line.problem?.message}`);
    await transaction
      .update(carts)
      .set({ notices: sql`${carts.notices} || ${sql.param(notices)}::text[]` })
      .where(eq(carts.memberId, context.member.id));
  });
}

/** Prices the cart, after replacing each line that a policy now blocks with a notice. */
export async function priceAllowedCart(context: MemberContext): Promise<PricedCart> {
  const cart = await priceCart(context.database, context);
  const blockedLines = cart.lines.filter(line => line.problem?.code === 'product_blocked');
  if (blockedLines.length === 0) return cart;
  await removeBlockedLines(context, blockedLines);
  return priceCart(context.database, context);
}

/** Uses the tax that checkout would start with: at the cart's address, with a valid exemption applied. */
function predictApprovalReasons({ member, config }: MemberContext, cart: PricedCart): ApprovalReason[] {
  const { lines, tax, rules } = cart;
  if (lines.length === 0) return [];
  const taxedLines = tax ? addTaxes(lines, tax.ratePpm, tax.exemption.exemptionId !== null) : [];
  return getApprovalReasons({
    totalCents: cart.subtotalCents + sumBy(taxedLines, line => line.taxCents),
    currency: config.CURRENCY,
    approvalLimitCents: member.approvalLimitCents,
    rules,
    products: lines.map(line => line.product),
  });
}

export async function readCart(context: MemberContext): Promise<Cart> {
  const cart = await priceAllowedCart(context);
  return {
    ...cart,
    lines: await addPreferredAlternatives(context.database, context, cart.lines),
    approvalReasons: predictApprovalReasons(context, cart),
  };
}
