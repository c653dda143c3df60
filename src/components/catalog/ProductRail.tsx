import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProductSummary } from '../../types/catalog';
import { Rail } from '../shared/Rail';
import { ProductTile } from './ProductTile';

export const RAIL_TILE_WIDTH = 156;

/** A short row of tiles that scrolls from edge to edge of the screen. */
export function ProductRail({ products }: { products: ProductSummary[] }): ReactElement {
  return (
    <Rail>
      {products.map(product => (
        <View key={product.id} style={styles.cell}>
          <ProductTile product={product} />
        </View>
      ))}
    </Rail>
  );
}

const styles = StyleSheet.create({
  cell: { width: RAIL_TILE_WIDTH },
});
