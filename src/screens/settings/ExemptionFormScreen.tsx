import type { ReactElement } from 'react';
import { SubmissionForm } from '../../components/documents/SubmissionForm';
import { useRegionsQuery } from '../../hooks/addresses/useRegionsQuery';
import type { AppScreenProps } from '../../navigation/routes';

export function ExemptionFormScreen({ route }: AppScreenProps<'ExemptionForm'>): ReactElement {
  return (
    <SubmissionForm
      resource="exemptions"
      subjectsQuery={useRegionsQuery()}
      getOption={region => ({ value: region.regionCode, label: region.regionName })}
      initialSubject={route.params?.regionCode}
    />
  );
}
