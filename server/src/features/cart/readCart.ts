import { eq, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { sumBy } from '../../utils/money.js';
import { getApprovalReasons } from '../approvals/approvalReasons.js';
import { listApprovalRules } from '../approvals/approverRouting.js';
import type { ApprovalReason } from '../orders/orders.tables.js';
import { getExemptionOffer } from '../tax/exemptionOffer.js';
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

/** The tax that checkout would start with: at the cart's address, with a valid exemption applied. */
async function estimateTaxCents(context: MemberContext, { lines, taxRate }: PricedCart): Promise<number> {
  if (!taxRate) return 0;
  const { exemptionId } = await getExemptionOffer(context.database, context, taxRate);
  return sumBy(addTaxes(lines, taxRate.ratePpm, exemptionId !== null), line => line.taxCents);
}

async function predictApprovalReasons(context: MemberContext, cart: PricedCart): Promise<ApprovalReason[]> {
  if (cart.lines.length === 0) return [];
  const { approvalLimitCents } = context.member;
  const rules = await listApprovalRules(context.database, context.business.id);
  const isTotalRelevant = approvalLimitCents !== null || rules.length > 0;
  return getApprovalReasons({
    totalCents: cart.subtotalCents + (isTotalRelevant ? await estimateTaxCents(context, cart) : 0),
    currency: context.config.CURRENCY,
    approvalLimitCents,
    rules,
    products: cart.lines.map(line => line.product),
  });
}

export async function readCart(context: MemberContext): Promise<Cart> {
  const cart = await priceAllowedCart(context);
  return {
    ...cart,
    lines: await addPreferredAlternatives(context.database, context, cart.lines),
    approvalReasons: await predictApprovalReasons(context, cart),
  };
}
