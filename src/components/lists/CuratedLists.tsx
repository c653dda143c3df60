import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCuratedListsQuery, usePrefetchLists } from '../../hooks/lists/useListQueries';
import { radii, spacing } from '../../theme/spacing';
import { QueryView } from '../shared/QueryView';
import { SectionTitle } from '../shared/SectionTitle';
import { Skeleton, SkeletonGroup } from '../shared/Skeleton';
import { ListCard } from './ListCard';

export function CuratedLists(): ReactElement | null {
  const curatedQuery = useCuratedListsQuery();
  usePrefetchLists(curatedQuery.data);
  if (curatedQuery.data?.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionTitle title="Curated lists" subtitle="Ready to order, or to copy and make your own" />
      <QueryView
        query={curatedQuery}
        isCompact
        skeleton={
          <SkeletonGroup>
            <Skeleton height={132} radius={radii.card} />
          </SkeletonGroup>
        }
      >
        {lists => lists.map(list => <ListCard key={list.id} list={list} />)}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.xl },
});
