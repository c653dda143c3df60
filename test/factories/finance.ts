import { randomUUID } from 'node:crypto';
import type { AccountingStatus, Credential, Dashboard, TaxExemption } from '../../src/types/finance';
import type { Member } from '../../src/types/member';
import { buildMember } from './member';

const SUBMISSION = {
  status: 'approved',
  fileName: 'certificate.pdf',
  contentType: 'application/pdf',
  rejectionReason: null,
  createdAt: '2027-01-04T18:00:00Z',
  reviewedAt: null,
} as const;

export function buildStandardPlanAdmin(): Member {
  const member = buildMember();
  return { ...member, business: { ...member.business, plan: 'standard' } };
}

export function buildDashboard(overrides: Partial<Dashboard> = {}): Dashboard {
  return {
    from: '2026-12-01',
    to: '2027-01-10',
    currency: 'USD',
    totalCents: 94_000,
    savingsCents: 5000,
    previousPeriod: { from: '2026-10-01', to: '2026-11-10', totalCents: 100_000 },
    pending: { orderCount: 0, totalCents: 0 },
    byMonth: [
      { month: '2026-12', totalCents: 70_000 },
      { month: '2027-01', totalCents: 24_000 },
    ],
    byCategory: [{ id: 'paper', name: 'Paper', totalCents: 94_000 }],
    byMember: [{ id: 'dana', name: 'Dana Brooks', totalCents: 94_000 }],
    byCostCentre: [{ id: null, name: 'No cost centre', totalCents: 94_000 }],
    ...overrides,
  };
}

export function buildExemption(overrides: Partial<TaxExemption> = {}): TaxExemption {
  return { ...SUBMISSION, id: randomUUID(), regionCode: 'US-CA', expiresAt: '2099-12-31', ...overrides };
}

export function buildCredential(overrides: Partial<Credential> = {}): Credential {
  return {
    ...SUBMISSION,
    id: randomUUID(),
    memberId: randomUUID(),
    memberName: 'Sam Ortiz',
    type: 'medical_license',
    typeLabel: 'Medical license',
    expiresAt: null,
    ...overrides,
  };
}

export function buildAccountingStatus(overrides: Partial<AccountingStatus> = {}): AccountingStatus {
  return {
    connection: { url: 'https://books.example.com/hooks', signingSecret: 'whsec_c2VjcmV0', startDate: '2027-01-01' },
    syncedCount: 12,
    pendingCount: 0,
    failedCount: 0,
    lastSyncedAt: '2027-01-08T18:00:00Z',
    problems: [],
    ...overrides,
  };
}

export function buildFailedAccountingStatus(): AccountingStatus {
  const orderId = randomUUID();
  const problem = {
    id: orderId,
    orderId,
    orderNumber: 'TC-1042',
    eventType: 'order.placed',
    status: 'failed',
  } as const;
  return buildAccountingStatus({
    failedCount: 1,
    problems: [{ ...problem, attemptCount: 25, lastError: 'The partner answered with error 503.' }],
  });
}
