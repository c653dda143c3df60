import type { ReactElement } from 'react';
import { useCartMutation } from '../../hooks/cart/useCartMutation';
import { dismissCartNotices } from '../../services/api/cart.service';
import { showErrorToast } from '../../store/toast.store';
import { Notice } from '../shared/Notice';

export function RemovedLinesNotice({ notices }: { notices: string[] }): ReactElement | null {
  const dismissNotices = useCartMutation(dismissCartNotices);
  if (notices.length === 0 || dismissNotices.isPending) {
    return null;
  }
  return (
    <Notice
      tone="error"
      icon="cancel"
      title="Your cart changed"
      message={notices.join('\n\n')}
      onDismiss={() => dismissNotices.mutate(undefined, { onError: showErrorToast })}
    />
  );
}
