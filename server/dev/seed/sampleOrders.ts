import type { DemoTeam } from './seedAccounts.js';

export const SAMPLE_BUDGETS_CENTS = { Operations: 300_000, IT: 400_000, Studio: 200_000, Facilities: null };

export type SampleOutcome =
  | 'pending'
  | 'expired'
  | 'rejected'
  | 'cancelled'
  | 'placed'
  | 'shipped'
  | 'partially_received'
  | 'credited'
  | 'received';

export interface SampleOrder {
  buyer: keyof DemoTeam;
  costCentre: keyof typeof SAMPLE_BUDGETS_CENTS;
  quantitiesBySku: Record<string, number>;
  daysAgo: number;
  outcome: SampleOutcome;
}

type Routine = Omit<SampleOrder, 'daysAgo' | 'outcome'> & { intervalDays: number };

const ROUTINES: Routine[] = [
  {
    buyer: 'buyer',
    costCentre: 'Operations',
    intervalDays: 31,
    quantitiesBySku: { 'PAP-101': 30, 'OFF-101': 4, 'OFF-102': 3 },
  },
  {
    buyer: 'frontDesk',
    costCentre: 'Operations',
    intervalDays: 26,
    quantitiesBySku: { 'BRK-101': 10, 'BRK-102': 12, 'BRK-107': 4, 'BRK-106': 3 },
  },
  {
    buyer: 'frontDesk',
    costCentre: 'Facilities',
    intervalDays: 43,
    quantitiesBySku: { 'CLN-101': 24, 'CLN-104': 4, 'CLN-103': 12 },
  },
  {
    buyer: 'studioLead',
    costCentre: 'Studio',
    intervalDays: 38,
    quantitiesBySku: { 'PAK-103': 8, 'PAK-106': 10, 'SAF-101': 12, 'PAP-103': 6 },
  },
  {
    buyer: 'approver',
    costCentre: 'IT',
    intervalDays: 52,
    quantitiesBySku: { 'ELE-107': 4, 'ELE-106': 8, 'ELE-104': 3 },
  },
  {
    buyer: 'admin',
    costCentre: 'Operations',
    intervalDays: 67,
    quantitiesBySku: { 'PAP-101': 60, 'PAP-105': 10, 'OFF-103': 12 },
  },
];

const SINGLE_ORDERS: SampleOrder[] = [
  { daysAgo: 331, outcome: 'received', buyer: 'admin', costCentre: 'IT', quantitiesBySku: { 'ELE-101': 2 } },
  {
    daysAgo: 262,
    outcome: 'received',
    buyer: 'studioLead',
    costCentre: 'Studio',
    quantitiesBySku: { 'TLS-101': 3, 'TLS-107': 2, 'TLS-104': 3 },
  },
  {
    daysAgo: 201,
    outcome: 'received',
    buyer: 'approver',
    costCentre: 'IT',
    quantitiesBySku: { 'ELE-103': 2, 'ELE-113': 4 },
  },
  {
    daysAgo: 139,
    outcome: 'received',
    buyer: 'frontDesk',
    costCentre: 'Facilities',
    quantitiesBySku: { 'SAF-102': 4, 'SAF-104': 6, 'SAF-109': 8 },
  },
  {
    daysAgo: 96,
    outcome: 'received',
    buyer: 'admin',
    costCentre: 'IT',
    quantitiesBySku: { 'ELE-105': 3, 'ELE-111': 5 },
  },
  { daysAgo: 74, outcome: 'expired', buyer: 'buyer', costCentre: 'Studio', quantitiesBySku: { 'CLS-107': 4 } },
  {
    daysAgo: 58,
    outcome: 'credited',
    buyer: 'buyer',
    costCentre: 'Operations',
    quantitiesBySku: { 'OFF-106': 10, 'PAP-106': 6 },
  },
  {
    daysAgo: 33,
    outcome: 'received',
    buyer: 'approver',
    costCentre: 'IT',
    quantitiesBySku: { 'ELE-101': 3, 'ELE-106': 6 },
  },
  { daysAgo: 19, outcome: 'rejected', buyer: 'buyer', costCentre: 'Operations', quantitiesBySku: { 'BRK-109': 1 } },
  { daysAgo: 13, outcome: 'cancelled', buyer: 'buyer', costCentre: 'Operations', quantitiesBySku: { 'OFF-109': 4 } },
  {
    daysAgo: 8,
    outcome: 'received',
    buyer: 'admin',
    costCentre: 'Operations',
    quantitiesBySku: { 'PAP-101': 50, 'BRK-101': 12, 'OFF-104': 10 },
  },
  {
    daysAgo: 7,
    outcome: 'partially_received',
    buyer: 'buyer',
    costCentre: 'Studio',
    quantitiesBySku: { 'PAK-101': 10, 'PAK-102': 12, 'PAK-105': 4 },
  },
  {
    daysAgo: 6,
    outcome: 'pending',
    buyer: 'frontDesk',
    costCentre: 'IT',
    quantitiesBySku: { 'ELE-101': 1, 'ELE-105': 2 },
  },
  {
    daysAgo: 4,
    outcome: 'shipped',
    buyer: 'buyer',
    costCentre: 'Facilities',
    quantitiesBySku: { 'SAF-101': 20, 'CLN-101': 24 },
  },
  {
    daysAgo: 2,
    outcome: 'pending',
    buyer: 'studioLead',
    costCentre: 'Studio',
    quantitiesBySku: { 'TLS-101': 6, 'TLS-107': 3 },
  },
  { daysAgo: 1, outcome: 'placed', buyer: 'admin', costCentre: 'IT', quantitiesBySku: { 'ELE-107': 5, 'ELE-104': 6 } },
  {
    daysAgo: 0,
    outcome: 'pending',
    buyer: 'buyer',
    costCentre: 'Operations',
    quantitiesBySku: { 'PAP-101': 50, 'ELE-102': 1, 'BRK-103': 5 },
  },
];

const QUANTITY_FACTORS = [1, 0.7, 1.3, 0.9, 1.5];

function repeatRoutine({ intervalDays, ...routine }: Routine, routineIndex: number): SampleOrder[] {
  const latestDaysAgo = 11 + 3 * routineIndex;
  return Array.from({ length: Math.ceil((365 - latestDaysAgo) / intervalDays) }, (_, index) => {
    const factor = QUANTITY_FACTORS[(index + routineIndex) % QUANTITY_FACTORS.length] ?? 1;
    const quantities = Object.entries(routine.quantitiesBySku).map(([sku, quantity]) => [
      sku,
      Math.round(quantity * factor),
    ]);
    const daysAgo = latestDaysAgo + index * intervalDays;
    return { ...routine, quantitiesBySku: Object.fromEntries(quantities), daysAgo, outcome: 'received' };
  });
}

/** A year of orders, oldest first. */
export const SAMPLE_ORDERS = [...ROUTINES.flatMap(repeatRoutine), ...SINGLE_ORDERS].toSorted(
  (left, right) => right.daysAgo - left.daysAgo,
);
