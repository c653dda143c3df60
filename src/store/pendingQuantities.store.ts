import { create } from 'zustand';
import type { ProductSummary } from '../types/catalog';

export interface QuantityChange {
  product: ProductSummary;
  quantity: number;
}

/**
 * The newest unconfirmed quantity of each product, by product id. The query cache holds only what the server
 * confirmed, so removing an entry is the whole rollback.
 */
export const usePendingQuantitiesStore = create<{ changes: ReadonlyMap<string, QuantityChange> }>(() => ({
  changes: new Map(),
}));

export function addPendingChange(change: QuantityChange): void {
  usePendingQuantitiesStore.setState(({ changes }) => ({ changes: new Map(changes).set(change.product.id, change) }));
}

export function isNewestChange(change: QuantityChange): boolean {
  return usePendingQuantitiesStore.getState().changes.get(change.product.id) === change;
}

/** Does nothing if a newer change of the same product has replaced `change`. */
export function removePendingChange(change: QuantityChange): void {
  usePendingQuantitiesStore.setState(({ changes }) => ({
    changes: new Map([...changes].filter(([, pendingChange]) => pendingChange !== change)),
  }));
}

export function clearPendingChanges(): void {
  usePendingQuantitiesStore.setState({ changes: new Map() });
}
