import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/spacing';
import type { ItemListSummary } from '../../types/lists';
import { formatCount } from '../../utils/text';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { ProductImage } from '../shared/ProductImage';
import { Rail } from '../shared/Rail';

const COVER_COLORS = [colors.brandTint, colors.infoTint, colors.warningTint, colors.successTint];
const COVER_IMAGE_COUNT = 3;

export function CuratedListRail({ lists }: { lists: ItemListSummary[] }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Rail>
      {lists.map((list, listIndex) => (
        <Card key={list.id} onPress={() => navigation.navigate('ListDetail', { listId: list.id })} style={styles.card}>
          <View style={[styles.cover, { backgroundColor: COVER_COLORS[listIndex % COVER_COLORS.length] }]}>
            {list.imageUrls.slice(0, COVER_IMAGE_COUNT).map((url, imageIndex) => (
              <ProductImage key={imageIndex} url={url} size={62} style={styles.image} />
            ))}
          </View>
          <View style={styles.texts}>
            <AppText variant="label" numberOfLines={2}>
              {list.name}
            </AppText>
            <AppText variant="footnote" color="textSecondary">
              {formatCount(list.itemCount, 'product')}
            </AppText>
          </View>
        </Card>
      ))}
    </Rail>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, width: 232, gap: spacing.sm, padding: 6 },
  cover: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.lg,
    borderRadius: radii.notice,
  },
  image: { borderColor: colors.surface },
  texts: { paddingHorizontal: spacing.sm, paddingBottom: 6 },
});
