import { hasRole } from '../../utils/roles';
import { useMember } from '../core/useMember';

export function useCanReceive(): boolean {
  const member = useMember();
  return hasRole(member, 'buyer') || hasRole(member, 'admin');
}
