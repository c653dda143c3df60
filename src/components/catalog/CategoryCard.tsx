import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/spacing';
import type { Category } from '../../types/catalog';
import { formatCount } from '../../utils/text';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { ProductImage } from '../shared/ProductImage';
import { Skeleton } from '../shared/Skeleton';
import { GridSkeleton } from './GridSkeleton';

const IMAGE_ASPECT_RATIO = 1.4;

export function CategoryCard({ category, onPress }: { category: Category; onPress: () => void }): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <ProductImage url={category.imageUrl} style={styles.image} />
      <View>
        <AppText variant="subheading" numberOfLines={2}>
          {category.name}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {formatCount(category.productCount, 'product')}
        </AppText>
      </View>
    </Card>
  );
}

export function CategoryCardsSkeleton(): ReactElement {
  return (
    <GridSkeleton>
      {Array.from({ length: 8 }, (_, index) => (
        <Card key={index} style={[styles.card, styles.skeletonCard]}>
          <Skeleton height="auto" radius={radii.control} style={styles.image} />
          <Skeleton width="70%" height={18} />
          <Skeleton width="45%" />
        </Card>
      ))}
    </GridSkeleton>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm },
  image: { aspectRatio: IMAGE_ASPECT_RATIO },
  skeletonCard: { flexBasis: '40%' },
});
