import type { MemberContext, ServerContext } from '../../src/context.js';
import { products } from '../../src/features/catalog/catalog.tables.js';
import { createCuratedList } from '../../src/features/lists/curatedLists.js';
import { createList } from '../../src/features/lists/manageLists.js';
import type { DemoTeam } from './seedAccounts.js';

type QuantitiesBySku = Record<string, number>;

const CURATED_LISTS: { name: string; description: string; quantities: QuantitiesBySku }[] = [
  {
    name: 'Solo owner starter kit',
    description: 'Print, file and ship from your first desk.',
    quantities: {
      'ELE-109': 1,
      'PAP-101': 2,
      'OFF-101': 1,
      'PAK-101': 1,
      'OFF-105': 1,
      'OFF-106': 1,
      'PAP-106': 1,
      'PAK-106': 1,
    },
  },
  {
    name: 'Office restock',
    description: 'A month of paper, pens and coffee for a team of ten.',
    quantities: {
      'PAP-101': 20,
      'BRK-101': 4,
      'OFF-102': 3,
      'CLN-101': 4,
      'OFF-101': 3,
      'OFF-103': 2,
      'PAP-105': 2,
      'BRK-106': 2,
      'CLN-104': 1,
    },
  },
  {
    name: 'Classroom essentials',
    description: 'Start the term with supplies for 25 students.',
    quantities: {
      'CLS-101': 25,
      'CLS-102': 4,
      'CLS-104': 2,
      'CLS-103': 6,
      'CLS-105': 2,
      'OFF-103': 2,
      'CLN-105': 3,
      'CLN-103': 2,
    },
  },
  {
    name: 'Non-profit volunteer day',
    description: 'Keep a crew of 30 safe, fed and organized.',
    quantities: {
      'SAF-102': 1,
      'BRK-107': 2,
      'SAF-101': 2,
      'BRK-102': 3,
      'CLN-103': 3,
      'CLN-104': 2,
      'PAK-107': 2,
      'PAK-106': 1,
    },
  },
];

export async function seedLists(context: ServerContext, team: DemoTeam): Promise<void> {
  for (const { quantities, ...values } of CURATED_LISTS) {
    const items = Object.entries(quantities).map(([sku, quantity]) => ({ sku, quantity }));
    await createCuratedList(context, { ...values, items });
  }

  const rows = await context.database.select({ id: products.id, sku: products.sku }).from(products);
  const productIdsBySku = new Map(rows.map(row => [row.sku, row.id]));

  async function addList(
    owner: MemberContext,
    values: { name: string; shared: boolean },
    quantities: QuantitiesBySku,
  ): Promise<void> {
    const items = Object.entries(quantities).map(([sku, quantity]) => {
      const productId = productIdsBySku.get(sku);
      if (!productId) throw new Error(`The demo catalog lacks a list's product: sku=${sku}`);
      return { productId, quantity };
    });
    await createList(owner, { ...values, items });
  }

  await addList(
    team.frontDesk,
    { name: 'Kitchen and breakroom', shared: true },
    { 'BRK-101': 4, 'BRK-102': 6, 'BRK-110': 2, 'BRK-107': 2, 'CLN-106': 1, 'BRK-105': 1 },
  );
  await addList(
    team.buyer,
    { name: 'Print room', shared: false },
    { 'PAP-101': 40, 'ELE-107': 2, 'OFF-108': 3, 'PAP-103': 2 },
  );
}
