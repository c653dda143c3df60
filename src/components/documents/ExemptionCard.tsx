import type { ReactElement } from 'react';
import { useRegionsQuery } from '../../hooks/addresses/useRegionsQuery';
import { withdrawSubmission } from '../../services/api/submission.service';
import type { TaxExemption } from '../../types/finance';
import { isSubmissionActive } from './isSubmissionActive';
import { SubmissionCard } from './SubmissionCard';

export function ExemptionCard({ exemption }: { exemption: TaxExemption }): ReactElement {
  const region = useRegionsQuery().data?.find(candidate => candidate.regionCode === exemption.regionCode);
  const regionName = region?.regionName ?? exemption.regionCode;
  const isActive = isSubmissionActive(exemption);
  return (
    <SubmissionCard
      resource="exemptions"
      submission={exemption}
      title={regionName}
      removal={{
        label: isActive ? 'Withdraw' : 'Remove',
        message: isActive
          ? `This certificate won't apply to new orders for ${regionName}. Past orders don't change.`
          : "It leaves this list. Past orders don't change.",
        removeSubmission: () => withdrawSubmission('exemptions', exemption.id),
      }}
    />
  );
}
