import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors } from '../../theme/colors';
import { shadows } from '../../theme/shadows';
import { radii, spacing } from '../../theme/spacing';
import type { Category } from '../../types/catalog';
import { AppPressable } from '../shared/AppPressable';
import { AppText } from '../shared/AppText';
import { ProductImage } from '../shared/ProductImage';

const MIN_CELL_WIDTH = 70;

interface CategoryTilesProps {
  categories: Category[];
  maxRowCount?: number;
  onSelect: (category: Category) => void;
}

/** Four tiles a row, or three when large text would break a name in the middle of a word. */
export function CategoryTiles({ categories, maxRowCount = Infinity, onSelect }: CategoryTilesProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = (width - 2 * spacing.gutter) / 4 >= MIN_CELL_WIDTH * fontScale ? 4 : 3;
  return (
    <View style={styles.grid}>
      {categories.slice(0, maxRowCount * columnCount).map(category => (
        <AppPressable
          key={category.id}
          onPress={() => onSelect(category)}
          style={[styles.cell, { width: `${100 / columnCount}%` }]}
        >
          <View style={styles.picture}>
            <ProductImage url={category.imageUrl} />
          </View>
          <AppText variant="caption" weight="semiBold" align="center" numberOfLines={2}>
            {category.name}
          </AppText>
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginHorizontal: -5 },
  cell: { gap: 6 },
  picture: {
    marginHorizontal: 5,
    padding: 6,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
});
