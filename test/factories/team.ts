import { randomUUID } from 'node:crypto';
import type { TeamMember, TeamPage } from '../../src/types/team';

export function buildTeamMember(overrides: Partial<TeamMember> = {}): TeamMember {
  return {
    id: randomUUID(),
    email: 'sam@example.com',
    displayName: 'Sam Ortiz',
    roles: ['buyer'],
    status: 'active',
    approvalLimitCents: 50_000,
    invite: null,
    ...overrides,
  };
}

export function buildInvitedMember({ isExpired = false } = {}): TeamMember {
  const email = 'riley@example.com';
  const invite = { expiresAt: '2027-01-24T12:00:00.000Z', isExpired };
  return buildTeamMember({ email, displayName: email, status: 'invited', invite });
}

export function buildTeamPage(items: TeamMember[]): TeamPage {
  const invitedCount = items.filter(member => member.invite).length;
  return { items, nextCursor: null, activeCount: items.length - invitedCount, invitedCount };
}
