import { type ReactElement, useState } from 'react';
import type { ProductSort } from '../../types/catalog';
import { Chip } from '../shared/Chip';
import { ChipRow } from '../shared/ChipRow';
import { OptionSheet } from '../shared/OptionSheet';
import { FilterSheet } from './FilterSheet';
import { countFilters, type SearchFilters, SORT_OPTIONS } from './searchFilters';

interface FilterBarProps {
  query: string;
  filters: SearchFilters;
  sort: ProductSort;
  onChangeFilters: (filters: SearchFilters) => void;
  onChangeSort: (sort: ProductSort) => void;
}

export function FilterBar({ query, filters, sort, onChangeFilters, onChangeSort }: FilterBarProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'filters' | 'sort' | null>(null);
  const filterCount = countFilters(filters);
  const sortLabel = SORT_OPTIONS.find(option => option.value === sort)?.label ?? 'Sort';
  return (
    <>
      <ChipRow>
        <Chip
          icon="tune-variant"
          label={filterCount > 0 ? `Filters · ${filterCount}` : 'Filters'}
          isSelected={filterCount > 0}
          onPress={() => setOpenSheet('filters')}
        />
        {filters.category && (
          <Chip
            label={filters.category.name}
            accessibilityLabel={`Remove the filter ${filters.category.name}`}
            trailingIcon="close"
            onPress={() => onChangeFilters({ ...filters, category: null })}
          />
        )}
        <Chip
          label={sortLabel}
          accessibilityLabel={`Sort: ${sortLabel}`}
          trailingIcon="chevron-down"
          onPress={() => setOpenSheet('sort')}
        />
        <Chip
          role="checkbox"
          label="Preferred only"
          isSelected={filters.preferredOnly}
          onPress={() => onChangeFilters({ ...filters, preferredOnly: !filters.preferredOnly })}
        />
      </ChipRow>
      <FilterSheet
        isOpen={openSheet === 'filters'}
        onClose={() => setOpenSheet(null)}
        query={query}
        filters={filters}
        onApply={onChangeFilters}
      />
      <OptionSheet
        isOpen={openSheet === 'sort'}
        onClose={() => setOpenSheet(null)}
        title="Sort by"
        options={SORT_OPTIONS}
        value={sort}
        onSelect={onChangeSort}
      />
    </>
  );
}
