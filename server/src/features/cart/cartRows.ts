import { and, eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type Executor, type Transaction } from '../../database/database.js';
import type { Member } from '../accounts/accounts.tables.js';
import { cartLines, carts } from './cart.tables.js';

export interface StoredLine {
  productId: string;
  quantity: number;
  unitPriceCents: number;
}

export const storedLineColumns = {
  productId: cartLines.productId,
  quantity: cartLines.quantity,
  unitPriceCents: cartLines.unitPriceCents,
};

const memberId = sql.placeholder('memberId');

const getLockQuery = definePreparedQuery(executor =>
  executor
    .insert(carts)
    .values({ memberId, businessId: sql.placeholder('businessId') })
    .onConflictDoUpdate({ target: carts.memberId, set: { notices: sql`${carts.notices}` } })
    .prepare('lock_cart'),
);

/** Creates the member's cart if needed and locks it. In a checkout this lock follows the business lock. */
export async function lockCart(transaction: Transaction, member: Member): Promise<void> {
  await getLockQuery(transaction).execute({ memberId: member.id, businessId: member.businessId });
}

const getLinesQuery = definePreparedQuery(executor =>
  executor
    .select(storedLineColumns)
    .from(cartLines)
    .where(eq(cartLines.memberId, memberId))
    .orderBy(cartLines.position)
    .prepare('list_cart_lines'),
);

export function listStoredLines(executor: Executor, member: Member): Promise<StoredLine[]> {
  return getLinesQuery(executor).execute({ memberId: member.id });
}

const getSaveQuery = definePreparedQuery(executor =>
  executor
    .insert(cartLines)
    .select(
      sql`select ${memberId}::uuid, line.*, nextval((select pg_get_serial_sequence('cart_lines', 'position')::regclass))
        from json_to_recordset(${sql.placeholder('lines')}) as line("productId" uuid, quantity integer, "unitPriceCents" bigint)`,
    )
    .onConflictDoUpdate({
      target: [cartLines.memberId, cartLines.productId],
      set: { quantity: sql`excluded.quantity`, unitPriceCents: sql`excluded.unit_price_cents` },
    })
    .prepare('save_cart_lines'),
);

export async function saveLines(transaction: Transaction, member: Member, lines: StoredLine[]): Promise<void> {
  const values = lines.map(({ productId, quantity, unitPriceCents }) => ({ productId, quantity, unitPriceCents }));
  await getSaveQuery(transaction).execute({ memberId: member.id, lines: JSON.stringify(values) });
}

const getDeleteQuery = definePreparedQuery(executor =>
  executor
    .delete(cartLines)
    .where(and(eq(cartLines.memberId, memberId), sql`${cartLines.productId} = any(${sql.placeholder('productIds')})`))
    .returning({ productId: cartLines.productId })
    .prepare('delete_cart_lines'),
);

/** Returns the ids of the products that were in the cart. */
export async function deleteLines(transaction: Transaction, member: Member, productIds: string[]): Promise<string[]> {
  const rows = await getDeleteQuery(transaction).execute({ memberId: member.id, productIds });
  return rows.map(row => row.productId);
}
