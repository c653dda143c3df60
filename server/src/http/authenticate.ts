import { timingSafeEqual } from 'node:crypto';
import type { Request } from 'express';
import type { MemberContext, ServerContext } from '../context.js';
import type { Member, Role } from '../features/accounts/accounts.tables.js';
import { findSession } from '../features/auth/sessions.js';
import { hashSecretToken } from '../utils/secretTokens.js';
import { ApiError } from './apiError.js';

function getBearerToken(request: Request): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export function assertRole(member: Member, roles: readonly Role[]): void {
  if (!roles.some(role => member.roles.includes(role))) {
    throw new ApiError(403, 'role_required', `You need the ${roles.join(' or ')} role to do this.`);
  }
}

export async function authenticateMember(
  context: ServerContext,
  request: Request,
  roles: readonly Role[],
): Promise<MemberContext> {
  const session = await findSession(context, getBearerToken(request));
  if (!session) throw new ApiError(401, 'unauthenticated', 'Sign in to continue.');
  assertRole(session.member, roles);
  return { ...context, ...session };
}

export function authenticateOperator(context: ServerContext, request: Request): ServerContext {
  // timingSafeEqual needs inputs of equal length.
  const actualHash = Buffer.from(hashSecretToken(getBearerToken(request)));
  const expectedHash = Buffer.from(hashSecretToken(context.config.OPERATOR_API_KEY));
  if (!timingSafeEqual(actualHash, expectedHash)) {
    throw new ApiError(401, 'unauthenticated', 'Send the operator API key as a bearer token.');
  }
  return context;
}
