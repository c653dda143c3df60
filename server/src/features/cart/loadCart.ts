import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery, getOnlyRow, type Executor } from '../../database/database.js';
import { selectJsonRows } from '../../database/jsonSelections.js';
import { getLocalDate } from '../../utils/dates.js';
import { members } from '../accounts/accounts.tables.js';
import { addresses, type Address } from '../addresses/addresses.tables.js';
import type { RuleTerms } from '../approvals/approvalReasons.js';
import type { BuyerContext } from '../catalog/productSummaries.js';
import { taxExemptions } from '../exemptions/exemptions.tables.js';
import { approvalRules } from '../policies/policies.tables.js';
import { getExemptionOffer, type ExemptionOffer } from '../tax/exemptionOffer.js';
import { taxRates, type TaxRate } from '../tax/tax.tables.js';
import { cartLines, carts } from './cart.tables.js';
import { cartAddressId } from './cartAddress.js';
import { storedLineColumns, type StoredLine } from './cartRows.js';

/** A cart with the terms that apply to it. */
export interface StoredCart {
  lines: StoredLine[];
  notices: string[];
  address: Address | null;
  /** Null without an address, or if its region has no rate. */
  tax: (TaxRate & { exemption: ExemptionOffer }) | null;
  rules: RuleTerms[];
}

const getCartQuery = definePreparedQuery(executor =>
  executor
    .select({
      address: addresses,
      taxRate: taxRates,
      notices: carts.notices,
      lines: selectJsonRows(storedLineColumns, {
        from: cartLines,
        where: eq(cartLines.memberId, members.id),
        orderBy: cartLines.position,
      }),
      rules: selectJsonRows(
        { thresholdAmountCents: approvalRules.thresholdAmountCents, approverIds: approvalRules.approverIds },
        {
          from: approvalRules,
          where: eq(approvalRules.businessId, members.businessId),
          orderBy: approvalRules.thresholdAmountCents,
        },
      ),
      exemptions: selectJsonRows(
        { id: taxExemptions.id, status: taxExemptions.status, expiresAt: taxExemptions.expiresAt },
        {
          from: taxExemptions,
          where: sql`${taxExemptions.businessId} = ${members.businessId} and ${taxExemptions.regionCode} = ${addresses.regionCode}`,
          orderBy: taxExemptions.id,
        },
      ),
    })
    .from(members)
    .leftJoin(carts, eq(carts.memberId, members.id))
    .leftJoin(addresses, eq(addresses.id, cartAddressId))
    .leftJoin(taxRates, eq(taxRates.regionCode, addresses.regionCode))
    .where(eq(members.id, sql.placeholder('memberId')))
    .prepare('load_cart'),
);

export async function loadCart(executor: Executor, { member, business, clock }: BuyerContext): Promise<StoredCart> {
  const rows = await getCartQuery(executor).execute({ memberId: member.id, businessId: business.id });
  const { taxRate, exemptions, notices, ...cart } = getOnlyRow(rows);
  const today = getLocalDate(clock.now(), business.timeZone);
  return {
    ...cart,
    notices: notices ?? [],
    tax: taxRate && { ...taxRate, exemption: getExemptionOffer(exemptions, taxRate.regionName, today) },
  };
}
