import type { ReactElement } from 'react';
import { SubmissionForm } from '../../components/documents/SubmissionForm';
import { useCredentialTypesQuery } from '../../hooks/finance/useSubmissions';
import type { AppScreenProps } from '../../navigation/routes';

export function CredentialFormScreen({ route }: AppScreenProps<'CredentialForm'>): ReactElement {
  return (
    <SubmissionForm
      resource="credentials"
      subjectsQuery={useCredentialTypesQuery()}
      getOption={({ type, label }) => ({ value: type, label })}
      initialSubject={route.params?.type}
    />
  );
}
