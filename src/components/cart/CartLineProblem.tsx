import type { ReactElement } from 'react';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import type { ApiSchema } from '../../types/api';
import type { ProductSummary } from '../../types/catalog';
import { formatNumber } from '../../utils/text';
import { MissingCredentialNotice } from '../documents/MissingCredentialNotice';
import { Notice } from '../shared/Notice';

interface CartLineProblemProps {
  product: ProductSummary;
  problem: ApiSchema<'PurchaseProblem'>;
  onChangeQuantity: (quantity: number) => void;
}

/** Says why a line cannot be ordered, and offers the fix. */
export function CartLineProblem({ product, problem, onChangeQuantity }: CartLineProblemProps): ReactElement {
  const isOffline = useIsOffline();
  if (problem.code === 'credential_required' && product.requiresCredential) {
    return <MissingCredentialNotice type={product.requiresCredential} />;
  }

  function getFix(): { label: string; onPress: () => void } {
    if (problem.code === 'insufficient_stock' && product.stock > 0) {
      return { label: `Change to ${formatNumber(product.stock)}`, onPress: () => onChangeQuantity(product.stock) };
    }
    return { label: 'Remove from cart', onPress: () => onChangeQuantity(0) };
  }

  return <Notice tone="error" message={problem.message} action={isOffline ? undefined : getFix()} />;
}
