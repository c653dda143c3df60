import type { Page } from '@playwright/test';
import type { Database } from '../../../server/src/database/database.js';
import type { Member } from '../../../server/src/features/accounts/accounts.tables.js';
import { addCartLine } from '../../../server/src/features/cart/changeCartLines.js';
import { createMemberContext } from '../../../server/test/factories/orders.js';

export async function addToCart(database: Database, buyer: Member, productId: string, quantity: number) {
  await addCartLine(await createMemberContext(database, buyer), { productId, quantity });
}

/** Goes from Cart to Checkout, and waits for the quote. */
export async function openCheckout(page: Page) {
  await page.getByRole('button', { name: /^Go to checkout/ }).click();
  await page.getByText(/^Subtotal, /).waitFor();
}
