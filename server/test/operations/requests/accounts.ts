import { randomUUID } from 'node:crypto';
import { DEV_PASSWORD } from '../../../dev/devConfig.js';
import { ALL_ROLES, type Member } from '../../../src/features/accounts/accounts.tables.js';
import { passwordResets, signUps } from '../../../src/features/accounts/emailLinks.tables.js';
import { invites } from '../../../src/features/team/team.tables.js';
import { createSecretToken, hashSecretToken } from '../../../src/utils/secretTokens.js';
import { createBusiness, createMember, createSession, createUser, FAR_FUTURE } from '../../factories/accounts.js';
import { buildEmptyRequest, withPathId, type RequestTable, type Tenant, type ValidRequest } from '../tenant.js';

const PROFILE = { businessName: 'Harbor School', businessType: 'school', timeZone: 'America/Los_Angeles' } as const;
const NEW_PASSWORD = 'a new long password';
const MEMBER_ACCESS = { roles: ['buyer'], approvalLimitCents: 50_000 };

const createEmail = (): string => `${randomUUID()}@example.com`;
const createBuyer = ({ database, business }: Tenant): Promise<Member> => createMember(database, business);

async function createSignUpToken({ database }: Tenant): Promise<string> {
  const token = createSecretToken();
  const link = { tokenHash: hashSecretToken(token), expiresAt: FAR_FUTURE };
  await database.insert(signUps).values({ ...PROFILE, ...link, email: createEmail(), displayName: 'Sam' });
  return token;
}

async function createResetToken({ database }: Tenant): Promise<string> {
  const token = createSecretToken();
  const userId = (await createUser(database)).id;
  await database.insert(passwordResets).values({ userId, tokenHash: hashSecretToken(token), expiresAt: FAR_FUTURE });
  return token;
}

async function createInvite({ database, business, admin }: Tenant): Promise<{ id: string; token: string }> {
  const token = createSecretToken();
  const { id } = await createMember(database, business, { status: 'invited', userId: null });
  await database
    .insert(invites)
    .values({ memberId: id, inviterId: admin.id, tokenHash: hashSecretToken(token), expiresAt: FAR_FUTURE });
  return { id, token };
}

async function buildRefreshRequest({ database, admin }: Tenant): Promise<ValidRequest> {
  return { body: { refreshToken: (await createSession(database, admin)).refreshToken } };
}

export const ACCOUNT_REQUESTS: RequestTable = {
  getHealth: buildEmptyRequest,
  getAppleAssociation: buildEmptyRequest,
  getAssetLinks: buildEmptyRequest,
  getLogo: buildEmptyRequest,
  getHomeLinkPage: buildEmptyRequest,
  getScreenLinkPage: () => ({ params: { screen: 'invite' }, query: { token: createSecretToken() } }),
  getDetailLinkPage: () => ({ params: { screen: 'orders', id: randomUUID() } }),

  signIn: async tenant => ({ body: { email: (await createBuyer(tenant)).email, password: DEV_PASSWORD } }),
  refreshSession: buildRefreshRequest,
  signOut: buildRefreshRequest,
  listTimeZones: buildEmptyRequest,
  requestSignUp: () => ({ body: { ...PROFILE, email: createEmail(), displayName: 'Sam' } }),
  previewSignUp: async tenant => ({ body: { token: await createSignUpToken(tenant) } }),
  completeSignUp: async tenant => ({ body: { token: await createSignUpToken(tenant), password: NEW_PASSWORD } }),
  requestPasswordReset: () => ({ body: { email: createEmail() } }),
  previewPasswordReset: async tenant => ({ body: { token: await createResetToken(tenant) } }),
  completePasswordReset: async tenant => ({ body: { token: await createResetToken(tenant), password: NEW_PASSWORD } }),
  deleteUser: async ({ database }) => ({ body: { email: (await createUser(database)).email, password: DEV_PASSWORD } }),

  getSignedInMember: buildEmptyRequest,
  updateProfile: () => ({ body: { displayName: 'Alex Admin' } }),
  changePassword: async tenant => ({
    caller: await createBuyer(tenant),
    body: { currentPassword: DEV_PASSWORD, password: NEW_PASSWORD },
  }),
  deleteAccount: async tenant => ({ caller: await createBuyer(tenant), body: { currentPassword: DEV_PASSWORD } }),
  registerDevice: () => ({
    body: { platform: 'ios', token: randomUUID(), toggles: { approvals: true, shipments: true } },
  }),
  unregisterDevice: buildEmptyRequest,
  updateBusinessProfile: ({ business }) => ({ body: { ...PROFILE, businessName: business.name } }),
  closeBusiness: async ({ database }) => ({
    caller: await createMember(database, await createBusiness(database), { roles: [...ALL_ROLES] }),
    body: { currentPassword: DEV_PASSWORD },
  }),

  listTeamMembers: buildEmptyRequest,
  getTeamMember: withPathId(createBuyer),
  updateMemberAccess: withPathId(createBuyer, { body: MEMBER_ACCESS }),
  removeMember: withPathId(createBuyer),
  inviteMember: () => ({ body: { ...MEMBER_ACCESS, email: createEmail() } }),
  resendInvite: withPathId(createInvite),
  revokeInvite: withPathId(createInvite),
  previewInvite: async tenant => ({ body: { token: (await createInvite(tenant)).token } }),
  acceptInvite: async tenant => ({
    body: { token: (await createInvite(tenant)).token, password: NEW_PASSWORD, displayName: 'Sam' },
  }),
};
