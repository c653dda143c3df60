import type { ReactElement } from 'react';
import type { ApiSchema } from '../../types/api';
import { Notice } from '../shared/Notice';

export function ApprovalNotice({ reasons }: { reasons: ApiSchema<'ApprovalReason'>[] }): ReactElement | null {
  if (reasons.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="shield-alert-outline"
      title="This order will need approval"
      message={reasons.map(reason => `${reason.message}.`).join(' ')}
    />
  );
}
