import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCategoryPagesQuery } from '../../hooks/catalog/useCategoriesQuery';
import { usePreferencesStore } from '../../store/preferences.store';
import { spacing } from '../../theme/spacing';
import type { Category } from '../../types/catalog';
import { CategoryTiles } from '../catalog/CategoryTiles';
import { Chip } from '../shared/Chip';
import { ChipRow } from '../shared/ChipRow';
import { ScrollContent } from '../shared/ScrollContent';
import { SectionTitle } from '../shared/SectionTitle';
import { TypeAheadList } from './TypeAheadList';

const MAX_CATEGORY_COUNT = 12;

interface SearchSuggestionsProps {
  text: string;
  onSelectQuery: (query: string) => void;
  onSelectCategory: (category: Category) => void;
}

/** Completions of the typed text; with no text, recent searches and categories. */
export function SearchSuggestions({ text, onSelectQuery, onSelectCategory }: SearchSuggestionsProps): ReactElement {
  const prefix = text.trim();
  return (
    <ScrollContent contentStyle={styles.content}>
      {prefix === '' ? (
        <>
          <RecentSearches onSelectQuery={onSelectQuery} />
          <CategoryShortcuts onSelectCategory={onSelectCategory} />
        </>
      ) : (
        <TypeAheadList prefix={prefix} onSelectQuery={onSelectQuery} onSelectCategory={onSelectCategory} />
      )}
    </ScrollContent>
  );
}

function RecentSearches({ onSelectQuery }: Pick<SearchSuggestionsProps, 'onSelectQuery'>): ReactElement | null {
  const recentSearches = usePreferencesStore(state => state.recentSearches);
  const clearRecentSearches = usePreferencesStore(state => state.clearRecentSearches);
  if (recentSearches.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle
        isSmall
        title="Recent searches"
        action={{ label: 'Clear', accessibilityLabel: 'Clear recent searches', onPress: clearRecentSearches }}
      />
      <ChipRow isWrapping>
        {recentSearches.map(query => (
          <Chip key={query} icon="history" label={query} onPress={() => onSelectQuery(query)} />
        ))}
      </ChipRow>
    </>
  );
}

function CategoryShortcuts({
  onSelectCategory,
}: Pick<SearchSuggestionsProps, 'onSelectCategory'>): ReactElement | null {
  const categories = useCategoryPagesQuery().data?.pages[0]?.items ?? [];
  if (categories.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle isSmall title="Browse a category" />
      <CategoryTiles categories={categories.slice(0, MAX_CATEGORY_COUNT)} onSelect={onSelectCategory} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md },
});
