import { hasRole } from '../../utils/roles';
import { useMember } from '../core/useMember';

/** Only buyers have a cart. Other members can browse. */
export function useCanBuy(): boolean {
  return hasRole(useMember(), 'buyer');
}
