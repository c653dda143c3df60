import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme/spacing';
import type { ItemListSummary } from '../../types/lists';
import { formatCount } from '../../utils/text';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { Card } from '../shared/Card';
import { Icon } from '../shared/Icon';
import { ThumbnailRow } from '../shared/ThumbnailRow';
import { LIST_KIND_BADGES } from './listKinds';

export function ListCard({ list }: { list: ItemListSummary }): ReactElement {
  const navigation = useAppNavigation();
  const badge = LIST_KIND_BADGES[list.kind];
  const itemCount = formatCount(list.itemCount, 'product');
  return (
    <Card
      accessibilityLabel={`${list.name}, ${itemCount}, ${badge.label}`}
      onPress={() => navigation.navigate('ListDetail', { listId: list.id })}
    >
      <View style={styles.heading}>
        <View style={styles.titles}>
          <AppText variant="subheading" numberOfLines={2}>
            {list.name}
          </AppText>
          <AppText variant="footnote" color="textSecondary" numberOfLines={2}>
            {list.description ?? (list.kind === 'shared' ? `${itemCount} · ${list.ownerName}` : itemCount)}
          </AppText>
        </View>
        {list.kind !== 'curated' && <Badge {...badge} />}
      </View>
      {list.itemCount > 0 && (
        <View style={styles.preview}>
          <ThumbnailRow urls={list.imageUrls} totalCount={list.itemCount} maxCount={4} size={52} />
          <Icon name="chevron-right" color="textSecondary" />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  titles: { flex: 1, gap: 2 },
  preview: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
