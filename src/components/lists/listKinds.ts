import type { ItemListSummary } from '../../types/lists';
import type { BadgeProps } from '../shared/Badge';

export const LIST_KIND_BADGES = {
  personal: { label: 'Only you', tone: 'neutral', icon: 'lock-outline' },
  shared: { label: 'Shared', tone: 'info', icon: 'account-multiple-outline' },
  curated: { label: 'Curated', tone: 'brand', icon: 'star-four-points-outline' },
} as const satisfies Record<ItemListSummary['kind'], BadgeProps>;
