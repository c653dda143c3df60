import type { ReactElement } from 'react';
import { Badge } from '../shared/Badge';

export function OfferBadge({ discountPct }: { discountPct: number }): ReactElement {
  return <Badge label={`${discountPct}% off`} tone="success" variant="filled" icon="tag" />;
}
