import type { ReactElement } from 'react';
import { ListActions } from '../../components/lists/ListActions';
import { ListContent } from '../../components/lists/ListContent';
import { ListSkeleton } from '../../components/shared/ListSkeleton';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { QueryView } from '../../components/shared/QueryView';
import { Screen } from '../../components/shared/Screen';
import { TopBar } from '../../components/shared/TopBar';
import { useListQuery } from '../../hooks/lists/useListQueries';
import type { AppScreenProps } from '../../navigation/routes';
import { hasErrorCode } from '../../services/core/apiError';

export function ListDetailScreen({ route }: AppScreenProps<'ListDetail'>): ReactElement {
  const { data, error, isFetching, refetch } = useListQuery(route.params.listId);
  // The cached copy of a list that was deleted or unshared must not stay on screen.
  const list = hasErrorCode(error, 'not_found') ? undefined : data;
  return (
    <Screen>
      <TopBar title="List" actions={list && <ListActions list={list} />} />
      <OfflineBanner message="Prices may have changed. Reconnect to edit or add to your cart." />
      <QueryView
        query={{ data: list, error, isFetching, refetch }}
        skeleton={<ListSkeleton rowCount={4} rowHeight={132} />}
      >
        {storedList => <ListContent key={storedList.id} storedList={storedList} onRefresh={refetch} />}
      </QueryView>
    </Screen>
  );
}
