import { randomUUID } from 'node:crypto';
import type { Cart } from '../../src/types/cart';
import type { Address, CostCentre, PaymentMethod, Quote } from '../../src/types/checkout';

export function buildPage<Item>(items: Item[]) {
  return { items, nextCursor: null };
}

export function buildAddress(overrides: Partial<Address> = {}): Address {
  return {
    id: randomUUID(),
    label: 'Head office',
    lines: '410 Pier Road',
    city: 'Oakland',
    postalCode: '94607',
    regionCode: 'US-CA',
    contactName: null,
    contactPhone: null,
    deliveryInstructions: null,
    consolidatedWeekday: 'monday',
    lat: null,
    lng: null,
    ...overrides,
  };
}

export function buildPaymentMethod(overrides: Partial<PaymentMethod> = {}): PaymentMethod {
  return {
    id: randomUUID(),
    kind: 'invoice',
    creditLimitCents: 1_000_000,
    balanceCents: 0,
    heldCents: 0,
    availableCents: 1_000_000,
    isUnderReview: false,
    instructions: 'Pay by bank transfer.',
    ...overrides,
  };
}

export function buildCostCentre(overrides: Partial<CostCentre> = {}): CostCentre {
  return { id: randomUUID(), name: 'Operations', monthlyBudgetCents: null, budget: null, ...overrides };
}

/** The quote of `cart` at a tax rate of 0%. */
export function buildQuote(cart: Cart, overrides: Partial<Quote> = {}): Quote {
  return {
    lines: cart.lines.map(line => ({ ...line, taxCents: 0, isTaxExempt: false })),
    notices: [],
    subtotalCents: cart.subtotalCents,
    savingsCents: cart.savingsCents,
    taxRatePpm: 0,
    taxCents: 0,
    totalCents: cart.subtotalCents,
    exemption: {
      isAvailable: false,
      isApplied: false,
      regionName: 'California',
      expiresAt: null,
      unavailableReason: 'No certificate for California',
    },
    estimatedDeliveryDates: { standard: '2027-01-14', fastest: '2027-01-12', consolidated_weekly: '2027-01-18' },
    approvalReasons: [],
    approverNames: [],
    paymentDeclineReason: null,
    ...overrides,
  };
}
