import { eq, inArray } from 'drizzle-orm';
import type { MemberContext } from '../../src/context.js';
import { getOnlyRow } from '../../src/database/database.js';
import { categories, products } from '../../src/features/catalog/catalog.tables.js';
import { saveCostCentre } from '../../src/features/costCentres/saveCostCentre.js';
import { saveApprovalRule } from '../../src/features/policies/approvalRules.js';
import { savePolicy } from '../../src/features/policies/policies.js';
import { SAMPLE_BUDGETS_CENTS } from './sampleOrders.js';
import type { DemoTeam } from './seedAccounts.js';

const PREFERRED_BREAKROOM_SKUS = ['BRK-101', 'BRK-102', 'BRK-105', 'BRK-106', 'BRK-107'];

async function getCategoryId({ database }: MemberContext, name: string): Promise<string> {
  return getOnlyRow(await database.select().from(categories).where(eq(categories.name, name))).id;
}

export async function seedPolicies({ admin, approver }: DemoTeam): Promise<void> {
  const preferredProducts = await admin.database
    .select()
    .from(products)
    .where(inArray(products.sku, PREFERRED_BREAKROOM_SKUS));
  await savePolicy(admin, {
    categoryId: await getCategoryId(admin, 'Furniture'),
    kind: 'block',
    reason: 'Ask Facilities for furniture',
    preferredProductIds: [],
  });
  await savePolicy(admin, {
    categoryId: await getCategoryId(admin, 'Breakroom'),
    kind: 'prefer',
    reason: 'Our agreed breakroom range',
    preferredProductIds: preferredProducts.map(product => product.id),
  });
  await savePolicy(admin, {
    categoryId: await getCategoryId(admin, 'Paper'),
    kind: 'prefer',
    reason: null,
    preferredProductIds: [],
  });
  await saveApprovalRule(admin, { thresholdAmountCents: 100_000, approverIds: [approver.member.id, admin.member.id] });
  for (const [name, monthlyBudgetCents] of Object.entries(SAMPLE_BUDGETS_CENTS)) {
    await saveCostCentre(admin, { name, monthlyBudgetCents });
  }
}
