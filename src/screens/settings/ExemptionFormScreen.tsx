import type { ReactElement } from 'react';
import { SubmissionForm } from '../../components/documents/SubmissionForm';
import { useRegionsQuery } from '../../hooks/addresses/useRegionsQuery';

export function ExemptionFormScreen(): ReactElement {
  return (
    <SubmissionForm
      resource="exemptions"
      subjectsQuery={useRegionsQuery()}
      getOption={region => ({ value: region.regionCode, label: region.regionName })}
    />
  );
}
