import type { Member, Role } from '../types/member';

/** True when the member holds at least one of `roles`. */
export function hasRole(member: Pick<Member, 'roles'>, ...roles: Role[]): boolean {
  return roles.some(role => member.roles.includes(role));
}
