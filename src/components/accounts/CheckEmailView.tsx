import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { showErrorToast, showToast } from '../../store/toast.store';
import { EmptyState } from '../shared/EmptyState';
import { Screen } from '../shared/Screen';
import { ScrollContent } from '../shared/ScrollContent';
import { TopBar } from '../shared/TopBar';

interface CheckEmailViewProps<Request> {
  title: string;
  message: string;
  /** The request that sent the link, and the mutation that repeats it. */
  request: Request;
  mutation: UseMutationResult<void, Error, Request>;
  onChangeEmail: () => void;
}

export function CheckEmailView<Request>({
  title,
  message,
  request,
  mutation,
  onChangeEmail,
}: CheckEmailViewProps<Request>): ReactElement {
  function resendLink(): void {
    mutation.mutate(request, {
      onSuccess: () => showToast('Sent again'),
      onError: showErrorToast,
    });
  }

  return (
    <Screen>
      <TopBar title={title} />
      <ScrollContent>
        <EmptyState
          illustration="mail"
          title="Check your e-mail"
          message={`${message} Open it on this phone. If it doesn't arrive, look in your spam folder.`}
          action={{
            label: 'Send again',
            icon: 'email-sync-outline',
            isLoading: mutation.isPending,
            onPress: resendLink,
          }}
          secondaryAction={{ label: 'Use a different address', onPress: onChangeEmail }}
        />
      </ScrollContent>
    </Screen>
  );
}
