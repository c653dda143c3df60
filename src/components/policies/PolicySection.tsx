import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { EmptyState } from '../shared/EmptyState';
import type { IllustrationName } from '../shared/illustrations/Illustration';
import { ListSkeleton } from '../shared/ListSkeleton';
import { QueryView } from '../shared/QueryView';
import { ScrollContent } from '../shared/ScrollContent';
import { StickyFooter } from '../shared/StickyFooter';

interface PolicySectionProps<Item> {
  query: UseQueryResult<Item[]>;
  illustration: IllustrationName;
  emptyTitle: string;
  /** The empty state's message, and the introduction above the items. */
  description: string;
  addLabel: string;
  onAdd: () => void;
  renderItem: (item: Item) => ReactElement;
}

/** One tab of the Policies screen: its items, and the action that adds one. */
export function PolicySection<Item>(props: PolicySectionProps<Item>): ReactElement {
  const { query, description } = props;
  const addAction = { label: props.addLabel, icon: 'plus', isDisabled: useIsOffline(), onPress: props.onAdd } as const;
  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={4} rowHeight={96} />}>
      {items =>
        items.length === 0 ? (
          <EmptyState
            illustration={props.illustration}
            title={props.emptyTitle}
            message={description}
            action={addAction}
          />
        ) : (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <AppText variant="footnote" color="textSecondary">
                {description}
              </AppText>
              {items.map(props.renderItem)}
            </ScrollContent>
            <StickyFooter>
              <Button {...addAction} />
            </StickyFooter>
          </>
        )
      }
    </QueryView>
  );
}
