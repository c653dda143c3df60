import type { ReactElement } from 'react';
import { useRegionsQuery } from '../../hooks/addresses/useRegionsQuery';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { withdrawSubmission } from '../../services/api/submission.service';
import type { TaxExemption } from '../../types/finance';
import { isSubmissionActive } from './isSubmissionActive';
import { SubmissionCard } from './SubmissionCard';

interface ExemptionCardProps {
  exemption: TaxExemption;
  /** All listed exemptions, one of which may have replaced a rejected one. */
  exemptions: TaxExemption[];
}

export function ExemptionCard({ exemption, exemptions }: ExemptionCardProps): ReactElement {
  const navigation = useAppNavigation();
  const region = useRegionsQuery().data?.find(candidate => candidate.regionCode === exemption.regionCode);
  const regionName = region?.regionName ?? exemption.regionCode;
  const isActive = isSubmissionActive(exemption);
  const isReplaced = exemptions.some(other => other.regionCode === exemption.regionCode && isSubmissionActive(other));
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
      onUploadAgain={
        isReplaced ? undefined : () => navigation.navigate('ExemptionForm', { regionCode: exemption.regionCode })
      }
    />
  );
}
