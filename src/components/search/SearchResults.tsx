import type { ReactElement } from 'react';
import { useProductSearchQuery } from '../../hooks/search/useProductSearchQuery';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { ProductPage, ProductSort } from '../../types/catalog';
import { formatCount, formatNumber } from '../../utils/text';
import { ProductGrid } from '../catalog/ProductGrid';
import { AppText } from '../shared/AppText';
import { EmptyState } from '../shared/EmptyState';
import { Notice } from '../shared/Notice';
import { useAnnouncement } from '../shared/useAnnouncement';
import { describeMatch } from './describeMatch';
import { countFilters, type SearchFilters } from './searchFilters';

interface SearchResultsProps {
  query: string;
  filters: SearchFilters;
  sort: ProductSort;
  onClearFilters: () => void;
}

export function SearchResults({ query, filters, sort, onClearFilters }: SearchResultsProps): ReactElement {
  const navigation = useAppNavigation();
  const params = {
    query: query || undefined,
    categoryId: filters.category?.id,
    minPriceCents: filters.minPriceCents ?? undefined,
    maxPriceCents: filters.maxPriceCents ?? undefined,
    preferredOnly: filters.preferredOnly ? 'true' : undefined,
    sort,
  };
  const searchQuery = useProductSearchQuery(params);
  const firstPage = searchQuery.data?.pages[0];
  return (
    <ProductGrid
      query={searchQuery}
      header={firstPage && firstPage.items.length > 0 && <ResultSummary query={query} page={firstPage} />}
      empty={
        countFilters(filters) > 0 ? (
          <EmptyState
            illustration="search"
            title="No products match"
            message="Your filters rule out every result."
            action={{ label: 'Clear filters', onPress: onClearFilters }}
          />
        ) : (
          <EmptyState
            illustration="search"
            title="No products found"
            message="Try a more general word, or scan the barcode of the one you have."
            action={{ label: 'Browse categories', onPress: () => navigation.navigate('Categories') }}
            secondaryAction={{
              label: 'Scan a barcode',
              icon: 'barcode-scan',
              onPress: () => navigation.navigate('Scan'),
            }}
          />
        )
      }
    />
  );
}

function ResultSummary({ query, page }: { query: string; page: ProductPage }): ReactElement {
  const matchDescription = describeMatch(query, page);
  const resultCount = page.isTotalCountCapped
    ? `${formatNumber(page.totalCount)}+ results`
    : formatCount(page.totalCount, 'result');
  useAnnouncement(resultCount);
  return (
    <>
      {matchDescription && <Notice tone="info" icon="auto-fix" message={matchDescription} />}
      <AppText variant="footnote" color="textSecondary">
        {resultCount} · business prices
      </AppText>
    </>
  );
}
