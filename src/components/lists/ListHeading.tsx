import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import type { ItemList } from '../../types/lists';
import { formatCount } from '../../utils/text';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { LIST_KIND_BADGES } from './listKinds';

export function ListHeading({ list }: { list: ItemList }): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="largeTitle">
        {list.name}
      </AppText>
      {!!list.description && <AppText color="textSecondary">{list.description}</AppText>}
      <View style={styles.facts}>
        <Badge {...LIST_KIND_BADGES[list.kind]} />
        <AppText variant="footnote" color="textSecondary" style={styles.count}>
          {formatCount(list.items.length, 'product')}
          {list.kind === 'shared' && ` · ${list.ownerName}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6, marginBottom: spacing.lg },
  facts: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  count: { flex: 1 },
});
