import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

interface ActionButtonProps {
  label: string;
  title?: string;
  onClick: () => unknown;
}

/** Runs `onClick`, shows its error beside the button, and refreshes the panel's lists. */
export function ActionButton({ label, title, onClick }: ActionButtonProps): ReactElement {
  const queryClient = useQueryClient();
  const action = useMutation({ mutationFn: async () => onClick(), onSettled: () => queryClient.invalidateQueries() });
  return (
    <>
      <button type="button" title={title} disabled={action.isPending} onClick={() => action.mutate()}>
        {label}
      </button>
      {action.error && <span role="alert">{action.error.message}</span>}
    </>
  );
}
