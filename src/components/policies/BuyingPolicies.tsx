import type { ReactElement } from 'react';
import { usePoliciesQuery } from '../../hooks/policies/usePolicies';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Policy } from '../../types/governance';
import { formatCount } from '../../utils/text';
import { ThumbnailRow } from '../shared/ThumbnailRow';
import { PolicyCard } from './PolicyCard';
import { PolicySection } from './PolicySection';

function describePolicy({ kind, reason, preferredProducts }: Policy): string {
  if (kind === 'block') {
    return `Blocked · ${reason}`;
  }
  return preferredProducts.length === 0
    ? 'Preferred · The whole category'
    : `${formatCount(preferredProducts.length, 'preferred product')} · Others need approval`;
}

export function BuyingPolicies(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <PolicySection
      query={usePoliciesQuery()}
      illustration="policies"
      emptyTitle="No buying policies yet"
      description="Point your team to the products you prefer, or block a category that they shouldn't buy."
      addLabel="Add a policy"
      onAdd={() => navigation.navigate('PolicyForm')}
      renderItem={policy => (
        <PolicyCard
          key={policy.id}
          icon={policy.kind === 'block' ? 'cancel' : 'check-decagram'}
          tone={policy.kind === 'block' ? 'error' : 'success'}
          title={policy.category}
          subtitle={describePolicy(policy)}
          onPress={() => navigation.navigate('PolicyForm', { policy })}
        >
          {policy.preferredProducts.length > 0 && (
            <ThumbnailRow urls={policy.preferredProducts.map(product => product.imageUrl)} maxCount={5} size={44} />
          )}
        </PolicyCard>
      )}
    />
  );
}
