import type { TaxExemption } from '../exemptions/exemptions.tables.js';

type RegionExemption = Pick<TaxExemption, 'id' | 'status' | 'expiresAt'>;

/** The exemption that checkout can apply in a region, or the reason that there is none. */
export type ExemptionOffer =
  | { exemptionId: string; expiresAt: string; unavailableReason: null }
  | { exemptionId: null; expiresAt: null; unavailableReason: string };

/** `exemptions` are the business's in one region, and `today` is the date in its time zone. */
export function getExemptionOffer(exemptions: RegionExemption[], regionName: string, today: string): ExemptionOffer {
  const [approved] = exemptions
    .filter(exemption => exemption.status === 'approved')
    .toSorted((left, right) => right.expiresAt.localeCompare(left.expiresAt));
  if (approved && approved.expiresAt >= today) {
    return { exemptionId: approved.id, expiresAt: approved.expiresAt, unavailableReason: null };
  }

  let unavailableReason = `No certificate for ${regionName}`;
  if (approved) unavailableReason = `Your ${regionName} certificate has expired`;
  if (exemptions.some(exemption => exemption.status === 'pending')) {
    unavailableReason = `Your ${regionName} certificate is being reviewed`;
  }
  return { exemptionId: null, expiresAt: null, unavailableReason };
}
