import { useMemo, useState, type ReactElement } from 'react';
import { CreateListSheet } from '../../components/lists/CreateListSheet';
import { CuratedLists } from '../../components/lists/CuratedLists';
import { ListCard } from '../../components/lists/ListCard';
import { Card } from '../../components/shared/Card';
import { EmptyState } from '../../components/shared/EmptyState';
import { IconButton } from '../../components/shared/IconButton';
import { ListSkeleton } from '../../components/shared/ListSkeleton';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { PagedList } from '../../components/shared/PagedList';
import { Screen } from '../../components/shared/Screen';
import { TopBar } from '../../components/shared/TopBar';
import { useMemberListsQuery, usePrefetchLists } from '../../hooks/lists/useListQueries';

export function ListsScreen(): ReactElement {
  const listsQuery = useMemberListsQuery();
  const [isCreating, setIsCreating] = useState(false);
  usePrefetchLists(useMemo(() => listsQuery.data?.pages.flatMap(page => page.items), [listsQuery.data]));
  return (
    <Screen>
      <TopBar title="Lists" actions={<IconButton icon="plus" label="New list" onPress={() => setIsCreating(true)} />} />
      <OfflineBanner message="Reconnect to change lists." />
      <PagedList
        query={listsQuery}
        keyExtractor={list => list.id}
        renderItem={({ item }) => <ListCard list={item} />}
        skeleton={<ListSkeleton rowCount={4} rowHeight={132} />}
        empty={
          <Card>
            <EmptyState
              isCompact
              illustration="lists"
              title="No lists yet"
              message="Save what you buy often, then add it all to your cart in one tap."
              action={{ label: 'Create a list', icon: 'plus', onPress: () => setIsCreating(true) }}
            />
          </Card>
        }
        footer={<CuratedLists />}
      />
      <CreateListSheet isOpen={isCreating} onClose={() => setIsCreating(false)} />
    </Screen>
  );
}
