import type { ListItem } from '../types/lists';
import { getAvailability, type Availability } from './availability';
import { getUnitPriceCents } from './pricing';
import { formatNumber } from './text';

const AVAILABILITY_PROBLEMS: Record<Exclude<Availability, 'available'>, string> = {
  blocked: 'Blocked by your business',
  discontinued: 'No longer sold',
  needsCredential: 'Needs a credential',
  outOfStock: 'Out of stock',
};

/** Why "Add all" is expected to skip the item, if it is. */
export function findItemProblem({ product, quantity }: ListItem): string | null {
  const availability = getAvailability(product);
  if (availability !== 'available') {
    return AVAILABILITY_PROBLEMS[availability];
  }
  return quantity > product.stock ? `Only ${formatNumber(product.stock)} left` : null;
}

export function getItemTotalCents({ product, quantity }: ListItem): number {
  return quantity * getUnitPriceCents(product.priceTiers, quantity);
}

/** Applies `changes` in order. A new product goes last, and a quantity of 0 removes one. */
export function applyItemChanges(items: ListItem[], changes: ListItem[]): ListItem[] {
  const itemsByProductId = new Map([...items, ...changes].map(item => [item.product.id, item]));
  return [...itemsByProductId.values()].filter(item => item.quantity > 0);
}
