import { sql } from 'drizzle-orm';

/**
 * The id of the address that prices a member's cart: the one they chose or, if there is none or it is archived, the
 * business's oldest. Needs the placeholders `memberId` and `businessId`.
 */
export const cartAddressId = sql<string | null>`(
  select candidate.id from addresses as candidate
  where candidate.business_id = ${sql.placeholder('businessId')} and candidate.archived_at is null
  order by (candidate.id = (select address_id from carts where member_id = ${sql.placeholder('memberId')})) is true desc,
    candidate.created_at, candidate.id
  limit 1)`;
