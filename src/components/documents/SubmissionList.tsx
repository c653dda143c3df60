import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { Button } from '../shared/Button';
import { EmptyState } from '../shared/EmptyState';
import { ListSkeleton } from '../shared/ListSkeleton';
import { PagedList } from '../shared/PagedList';
import { StickyFooter } from '../shared/StickyFooter';

interface SubmissionListProps<Submission> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Submission[] }>>;
  renderCard: (submission: Submission, loadedSubmissions: Submission[]) => ReactElement;
  emptyTitle: string;
  emptyMessage: string;
  addLabel: string;
  onAdd: () => void;
}

/** Credentials or tax exemptions. The add button is in the empty state, or else in a footer. */
export function SubmissionList<Submission extends { id: string }>({
  query,
  renderCard,
  emptyTitle,
  emptyMessage,
  addLabel,
  onAdd,
}: SubmissionListProps<Submission>): ReactElement {
  const submissions = query.data?.pages.flatMap(page => page.items) ?? [];
  const addAction = { label: addLabel, icon: 'plus', isDisabled: useIsOffline(), onPress: onAdd } as const;
  return (
    <>
      <PagedList
        query={query}
        keyExtractor={submission => submission.id}
        renderItem={({ item }) => renderCard(item, submissions)}
        skeleton={<ListSkeleton rowCount={3} rowHeight={136} />}
        empty={<EmptyState illustration="documents" title={emptyTitle} message={emptyMessage} action={addAction} />}
      />
      {submissions.length > 0 && (
        <StickyFooter>
          <Button {...addAction} />
        </StickyFooter>
      )}
    </>
  );
}
