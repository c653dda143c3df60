import type { ReactElement } from 'react';
import { useCanBuy } from '../../hooks/cart/useCanBuy';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { ProductSummary } from '../../types/catalog';
import { MissingCredentialNotice } from '../documents/MissingCredentialNotice';
import { Notice } from '../shared/Notice';

/** Why the product cannot be bought, or why buying it needs approval. */
export function ProductRestriction({ product }: { product: ProductSummary }): ReactElement | null {
  const navigation = useAppNavigation();
  const canBuy = useCanBuy();
  const { policyStatus, policyReason, requiresCredential, category, categoryId } = product;
  if (policyStatus === 'blocked') {
    return (
      <Notice
        tone="error"
        icon="cancel"
        title={`Your business blocks ${category}`}
        message={policyReason ?? 'Ask an admin if you need this product.'}
      />
    );
  }
  if (!product.isActive) {
    return <Notice tone="neutral" title="No longer sold" message="This product has left the catalogue." />;
  }
  if (!canBuy) {
    return (
      <Notice
        tone="neutral"
        title="Only buyers can order"
        message="Share this with a buyer on your team, or add it to a shared list."
      />
    );
  }
  if (requiresCredential && product.isCredentialMissing) {
    return <MissingCredentialNotice type={requiresCredential} />;
  }
  if (policyStatus === 'non_preferred') {
    return (
      <Notice
        tone="warning"
        icon="shield-alert-outline"
        title="An order with this product needs approval"
        message={policyReason || `Your business prefers other products in ${category}.`}
        action={{
          label: 'See preferred products',
          onPress: () => navigation.push('Search', { categoryId, categoryName: category, preferredOnly: true }),
        }}
      />
    );
  }
  return null;
}
