import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { TopBar } from './TopBar';
import { useGoBackAction } from './useGoBackAction';

/** The whole screen for a member who followed a link to it, or lost the admin role while on it. */
export function AdminOnlyView({ title, message }: { title: string; message: string }): ReactElement {
  const goBackAction = useGoBackAction();
  return (
    <Screen>
      <TopBar title={title} />
      <EmptyState illustration="restricted" title="You don't have access" message={message} action={goBackAction} />
    </Screen>
  );
}
