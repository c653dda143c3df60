import type { ReactElement } from 'react';
import { useCredentialsQuery, useCredentialTypesQuery } from '../../hooks/finance/useSubmissions';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Notice } from '../shared/Notice';

/** For a product that needs a credential of `type`: leads to its upload, or says that the upload is in review. */
export function MissingCredentialNotice({ type }: { type: string }): ReactElement {
  const navigation = useAppNavigation();
  const label = useCredentialTypesQuery().data?.find(candidate => candidate.type === type)?.label ?? 'Credential';
  const credentials = useCredentialsQuery('mine').data?.pages.flatMap(page => page.items);
  const isInReview = credentials?.some(credential => credential.type === type && credential.status === 'pending');
  return isInReview ? (
    <Notice
      icon="clock-outline"
      title={`${label} in review`}
      message="We'll tell you the result. You can buy this once it is approved."
      action={{ label: 'See your credentials', onPress: () => navigation.navigate('Credentials') }}
    />
  ) : (
    <Notice
      tone="warning"
      icon="card-account-details-outline"
      title={`${label} required`}
      message="You can buy this once your credential is approved."
      action={{ label: 'Add a credential', onPress: () => navigation.navigate('CredentialForm', { type }) }}
    />
  );
}
