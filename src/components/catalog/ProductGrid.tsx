import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import type { ProductSummary } from '../../types/catalog';
import { PagedList } from '../shared/PagedList';
import { GridSkeleton } from './GridSkeleton';
import { ProductTile } from './ProductTile';
import { ProductTileSkeleton } from './ProductTileSkeleton';

const CELL_PADDING = spacing.md / 2;

interface ProductGridProps {
  query: UseInfiniteQueryResult<InfiniteData<{ items: ProductSummary[] }>>;
  header?: ReactNode;
  empty: ReactNode;
}

export function ProductGrid({ query, header, empty }: ProductGridProps): ReactElement {
  return (
    <PagedList
      query={query}
      numColumns={2}
      renderItem={renderCell}
      keyExtractor={product => product.id}
      horizontalPadding={spacing.gutter - CELL_PADDING}
      hasCartShortcut
      header={header ? <View style={styles.header}>{header}</View> : null}
      skeleton={<ProductGridSkeleton />}
      empty={empty}
    />
  );
}

function renderCell({ item }: ListRenderItemInfo<ProductSummary>): ReactElement {
  return (
    <View style={styles.cell}>
      <ProductTile product={item} />
    </View>
  );
}

function ProductGridSkeleton(): ReactElement {
  return (
    <GridSkeleton>
      {Array.from({ length: 6 }, (_, index) => (
        <ProductTileSkeleton key={index} style={styles.skeletonTile} />
      ))}
    </GridSkeleton>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: CELL_PADDING, paddingBottom: spacing.md },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING },
  skeletonTile: { flexBasis: '40%', flexGrow: 1 },
});
