import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect } from 'react';
import { type Control, Controller, useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';
import { useFilterCategoriesQuery } from '../../hooks/search/useFilterCategoriesQuery';
import { spacing } from '../../theme/spacing';
import { formatAmountInput } from '../../utils/amountInput';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Chip } from '../shared/Chip';
import { ChipRow } from '../shared/ChipRow';
import { FieldError } from '../shared/FieldError';
import { FormAmountField } from '../shared/FormAmountField';
import { Sheet } from '../shared/Sheet';
import { SwitchRow } from '../shared/SwitchRow';
import { filterFormSchema, NO_FILTERS, type SearchFilters } from './searchFilters';

type FilterFormValues = z.input<typeof filterFormSchema>;

const MAX_CATEGORY_COUNT = 12;

interface FilterSheetProps {
  isOpen: boolean;
  onClose: () => void;
  query: string;
  filters: SearchFilters;
  onApply: (filters: SearchFilters) => void;
}

function convertToFormValues(filters: SearchFilters): FilterFormValues {
  return {
    ...filters,
    minPriceCents: formatAmountInput(filters.minPriceCents),
    maxPriceCents: formatAmountInput(filters.maxPriceCents),
  };
}

/** Edits a draft. The results change only on Apply. */
export function FilterSheet({ isOpen, onClose, query, filters, onApply }: FilterSheetProps): ReactElement {
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(filterFormSchema),
    defaultValues: convertToFormValues(filters),
  });

  useEffect(() => {
    if (isOpen) {
      reset(convertToFormValues(filters));
    }
  }, [isOpen, filters, reset]);

  const applyDraft = handleSubmit(draft => {
    onClose();
    onApply(draft);
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Filters"
      footer={
        <View style={styles.row}>
          <Button
            label="Reset"
            variant="secondary"
            onPress={() => reset(convertToFormValues(NO_FILTERS))}
            style={styles.cell}
          />
          <Button label="Apply" onPress={() => void applyDraft()} style={styles.wideCell} />
        </View>
      }
    >
      <CategoryField control={control} query={query} appliedCategory={filters.category} />
      <View style={styles.row}>
        <View style={styles.cell}>
          <FormAmountField control={control} name="minPriceCents" label="Minimum price" />
        </View>
        <View style={styles.cell}>
          <FormAmountField control={control} name="maxPriceCents" label="Maximum price" placeholder="Any" />
        </View>
      </View>
      <Controller
        control={control}
        name="preferredOnly"
        render={({ field }) => (
          <SwitchRow
            icon="check-decagram"
            iconTone="success"
            title="Preferred only"
            subtitle="Products that your business prefers"
            isOn={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </Sheet>
  );
}

interface CategoryFieldProps {
  control: Control<FilterFormValues, unknown, SearchFilters>;
  query: string;
  appliedCategory: SearchFilters['category'];
}

function CategoryField({ control, query, appliedCategory }: CategoryFieldProps): ReactElement {
  const { field } = useController({ control, name: 'category' });
  const categoriesQuery = useFilterCategoriesQuery(query);
  const categories = categoriesQuery.data?.slice(0, MAX_CATEGORY_COUNT) ?? [];
  const options =
    appliedCategory && !categories.some(({ id }) => id === appliedCategory.id)
      ? [appliedCategory, ...categories]
      : categories;
  return (
    <View role="radiogroup" aria-label="Category" style={styles.field}>
      <AppText variant="footnote" weight="semiBold" color="textSecondary">
        Category
      </AppText>
      <ChipRow isWrapping>
        <Chip role="radio" label="All" isSelected={field.value === null} onPress={() => field.onChange(null)} />
        {options.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            isSelected={field.value?.id === id}
            onPress={() => field.onChange({ id, name })}
          />
        ))}
      </ChipRow>
      {categoriesQuery.isError && <FieldError message="The categories didn't load." />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
  wideCell: { flex: 2 },
});
