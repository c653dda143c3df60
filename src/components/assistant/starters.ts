import type { Member } from '../../types/member';
import { hasRole } from '../../utils/roles';
import type { IconName } from '../shared/Icon';

export interface Starter {
  text: string;
  icon: IconName;
}

/** The example messages that the member's roles allow. */
export function listStarters(member: Member): Starter[] {
  const isBuyer = hasRole(member, 'buyer');
  const starters: (Starter | false)[] = [
    { text: 'Find copy paper', icon: 'magnify' },
    isBuyer && { text: 'Add two dozen legal pads', icon: 'cart-plus' },
    { text: 'Where is my order?', icon: 'truck-fast-outline' },
    isBuyer && { text: 'Reorder my last order', icon: 'repeat' },
    hasRole(member, 'approver') && { text: 'What waits for my approval?', icon: 'clipboard-check-outline' },
    hasRole(member, 'admin')
      ? { text: 'What did we spend this month?', icon: 'chart-bar' }
      : { text: 'Which categories are blocked?', icon: 'shield-check-outline' },
  ];
  return starters.filter(starter => starter !== false);
}
