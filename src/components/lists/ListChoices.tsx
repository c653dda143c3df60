import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { useListItemChanges } from '../../hooks/lists/useListMutations';
import { useMemberListsQuery } from '../../hooks/lists/useListQueries';
import { spacing } from '../../theme/spacing';
import type { ProductSummary } from '../../types/catalog';
import type { MemberItemList } from '../../types/lists';
import { formatCount } from '../../utils/text';
import { NextTierHint } from '../catalog/NextTierHint';
import { Button } from '../shared/Button';
import { EmptyState } from '../shared/EmptyState';
import { ListRow } from '../shared/ListRow';
import { Notice } from '../shared/Notice';
import { QuantityStepper } from '../shared/QuantityStepper';
import { QueryView } from '../shared/QueryView';
import { Skeleton, SkeletonGroup } from '../shared/Skeleton';
import { LIST_KIND_BADGES } from './listKinds';

/** The member's lists, each with its quantity of `product`. */
export function ListChoices({ product }: { product: ProductSummary }): ReactElement {
  const listsQuery = useMemberListsQuery(product.id);
  const isOffline = useIsOffline();
  const lists = listsQuery.data?.pages.flatMap(page => page.items);

  if (!lists) {
    return <QueryView query={listsQuery} isCompact skeleton={<ListChoicesSkeleton />} />;
  }
  if (lists.length === 0) {
    return <EmptyState isCompact illustration="lists" title="No lists yet" message="Start one with this product." />;
  }
  return (
    <View>
      {isOffline && (
        <Notice tone="neutral" icon="cloud-off-outline" message="You're offline. Reconnect to change a list." />
      )}
      {lists.map(list => (
        <ListChoice key={list.id} list={list} product={product} isDisabled={isOffline} />
      ))}
      {listsQuery.hasNextPage && (
        <Button
          variant="text"
          size="medium"
          label={listsQuery.isFetchNextPageError ? "More lists didn't load. Retry" : 'Show more lists'}
          isLoading={listsQuery.isFetchingNextPage}
          onPress={() => void listsQuery.fetchNextPage()}
        />
      )}
    </View>
  );
}

interface ListChoiceProps {
  list: MemberItemList;
  product: ProductSummary;
  isDisabled: boolean;
}

function ListChoice({ list, product, isDisabled }: ListChoiceProps): ReactElement {
  const { pendingChanges, changeItem } = useListItemChanges(list.id);
  const quantity = pendingChanges.at(-1)?.quantity ?? list.productQuantity ?? 0;
  const setQuantity = (nextQuantity: number): void => changeItem({ product, quantity: nextQuantity });
  const badge = LIST_KIND_BADGES[list.kind];
  return (
    <>
      <ListRow
        icon={badge.icon}
        iconTone={badge.tone}
        title={list.name}
        subtitle={`${badge.label} · ${formatCount(list.itemCount, 'product')}`}
        trailing={
          quantity > 0 ? (
            <QuantityStepper
              isRemovable
              value={quantity}
              onChange={setQuantity}
              label={`this product in ${list.name}`}
              isDisabled={isDisabled}
            />
          ) : (
            <Button
              variant="tinted"
              size="small"
              label="Add"
              accessibilityLabel={`Add to ${list.name}`}
              isDisabled={isDisabled}
              onPress={() => setQuantity(1)}
            />
          )
        }
      />
      {quantity > 0 && !isDisabled && (
        <NextTierHint product={product} quantity={quantity} onChangeQuantity={setQuantity} />
      )}
    </>
  );
}

function ListChoicesSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={48} />
      <Skeleton height={48} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
