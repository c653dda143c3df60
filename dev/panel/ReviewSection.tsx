import type { ReactElement } from 'react';
import type { ApiSchema, Page } from '../../src/types/api';
import { ActionButton } from './ActionButton';
import { ListSection } from './ListSection';
import { panelApi } from './panelApi';
import { usePolledResource } from './usePolledResource';

const REJECTION_REASON = 'The document is not legible. Please upload a clearer copy.';

type PendingDocument = ApiSchema<'OperatorTaxExemption'> | ApiSchema<'OperatorCredential'>;

interface ReviewSectionProps {
  title: string;
  path: '/operator/exemptions' | '/operator/credentials';
}

function formatSubject(document: PendingDocument): string {
  return 'regionCode' in document ? document.regionCode : `${document.typeLabel}, ${document.memberName}`;
}

export function ReviewSection({ title, path }: ReviewSectionProps): ReactElement {
  const { data: page, error } = usePolledResource<Page<PendingDocument>>(path);
  return (
    <ListSection title={title} emptyMessage="None pending." error={error}>
      {page?.items.map(document => (
        <li key={document.id}>
          <div>
            {formatSubject(document)} <small>{document.businessName}</small>
          </div>
          <ActionButton label="Approve" onClick={() => panelApi.post(`${path}/${document.id}/approve`)} />
          <ActionButton
            label="Reject"
            onClick={() => panelApi.post(`${path}/${document.id}/reject`, { reason: REJECTION_REASON })}
          />
        </li>
      ))}
    </ListSection>
  );
}
