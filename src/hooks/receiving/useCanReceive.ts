import { hasRole } from '../../utils/roles';
import { useMember } from '../core/useMember';

export function useCanReceive(): boolean {
  return hasRole(useMember(), 'buyer', 'admin');
}
