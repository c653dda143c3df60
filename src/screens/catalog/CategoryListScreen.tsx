import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CategoryCard, CategoryCardsSkeleton } from '../../components/catalog/CategoryCard';
import { EmptyState } from '../../components/shared/EmptyState';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { PagedList } from '../../components/shared/PagedList';
import { Screen } from '../../components/shared/Screen';
import { TextField } from '../../components/shared/TextField';
import { TopBar } from '../../components/shared/TopBar';
import { useCategoryPagesQuery } from '../../hooks/catalog/useCategoriesQuery';
import { useDebouncedValue } from '../../hooks/core/useDebouncedValue';
import type { AppScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/spacing';

const MIN_CATEGORY_COUNT_FOR_FILTER = 20;
const CELL_PADDING = spacing.md / 2;

export function CategoryListScreen({ navigation }: AppScreenProps<'Categories'>): ReactElement {
  const [filterText, setFilterText] = useState('');
  const nameFilter = useDebouncedValue(filterText.trim());
  const categoryCount = useCategoryPagesQuery().data?.pages[0]?.items.length ?? 0;
  const query = useCategoryPagesQuery(nameFilter);
  return (
    <Screen>
      <TopBar title="Categories" />
      <OfflineBanner />
      {categoryCount >= MIN_CATEGORY_COUNT_FOR_FILTER && (
        <View style={styles.filter}>
          <TextField
            label="Find a category"
            icon="magnify"
            autoCorrect={false}
            maxLength={100}
            value={filterText}
            onChangeText={setFilterText}
          />
        </View>
      )}
      <PagedList
        query={query}
        numColumns={2}
        horizontalPadding={spacing.gutter - CELL_PADDING}
        keyExtractor={category => category.id}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <CategoryCard
              category={item}
              onPress={() => navigation.navigate('Search', { categoryId: item.id, categoryName: item.name })}
            />
          </View>
        )}
        skeleton={<CategoryCardsSkeleton />}
        empty={
          nameFilter === '' ? (
            <EmptyState
              illustration="orders"
              title="No categories yet"
              message="The store is being stocked. Pull down to check again."
            />
          ) : (
            <EmptyState
              illustration="search"
              title="No category by that name"
              message="There may still be products that match."
              action={{ label: 'Search products', onPress: () => navigation.navigate('Search', { query: nameFilter }) }}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING },
});
