import { and, desc, eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type Executor } from '../../database/database.js';
import { getLocalDate } from '../../utils/dates.js';
import type { BuyerContext } from '../catalog/productSummaries.js';
import { taxExemptions } from '../exemptions/exemptions.tables.js';
import type { TaxRate } from './tax.tables.js';

/** The exemption that checkout can apply in a region, or the reason that there is none. */
export type ExemptionOffer =
  | { exemptionId: string; expiresAt: string; unavailableReason: null }
  | { exemptionId: null; expiresAt: null; unavailableReason: string };

const getExemptionsQuery = definePreparedQuery(executor =>
  executor
    .select({ id: taxExemptions.id, status: taxExemptions.status, expiresAt: taxExemptions.expiresAt })
    .from(taxExemptions)
    .where(
      and(
        eq(taxExemptions.businessId, sql.placeholder('businessId')),
        eq(taxExemptions.regionCode, sql.placeholder('regionCode')),
      ),
    )
    .orderBy(desc(taxExemptions.expiresAt))
    .prepare('list_region_exemptions'),
);

export async function getExemptionOffer(
  executor: Executor,
  { business, clock }: BuyerContext,
  { regionCode, regionName }: TaxRate,
): Promise<ExemptionOffer> {
  const exemptions = await getExemptionsQuery(executor).execute({ businessId: business.id, regionCode });
  const approved = exemptions.find(exemption => exemption.status === 'approved');
  if (approved && approved.expiresAt >= getLocalDate(clock.now(), business.timeZone)) {
    return { exemptionId: approved.id, expiresAt: approved.expiresAt, unavailableReason: null };
  }

  let unavailableReason = `No certificate for ${regionName}`;
  if (approved) unavailableReason = `Your ${regionName} certificate has expired`;
  if (exemptions.some(exemption => exemption.status === 'pending')) {
    unavailableReason = `Your ${regionName} certificate is being reviewed`;
  }
  return { exemptionId: null, expiresAt: null, unavailableReason };
}
