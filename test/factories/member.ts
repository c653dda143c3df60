import { randomUUID } from 'node:crypto';
import type { Member, Session } from '../../src/types/member';

export function buildMember(overrides: Partial<Member> = {}): Member {
  const businessId = overrides.business?.id ?? randomUUID();
  return {
    id: randomUUID(),
    businessId,
    email: 'dana@example.com',
    displayName: 'Dana Brooks',
    roles: ['buyer', 'approver', 'admin'],
    approvalLimitCents: null,
    business: {
      id: businessId,
      name: 'Northgate Studio',
      type: 'company',
      timeZone: 'America/Los_Angeles',
      plan: 'premium',
      accountingConnected: false,
      currency: 'USD',
    },
    termsUrl: null,
    privacyUrl: null,
    ...overrides,
  };
}

export function buildSession(overrides: Partial<Session> = {}): Session {
  return { accessToken: 'access-1', refreshToken: 'refresh-1', member: buildMember(), ...overrides };
}
