import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { PolicyFormFrame } from '../../components/policies/PolicyFormFrame';
import { PreferredProductsField } from '../../components/policies/PreferredProductsField';
import { ChoiceRow } from '../../components/shared/ChoiceRow';
import { FormTextField } from '../../components/shared/FormTextField';
import { ListGroup } from '../../components/shared/ListGroup';
import { ListSkeleton } from '../../components/shared/ListSkeleton';
import { QueryView } from '../../components/shared/QueryView';
import { SelectField } from '../../components/shared/SelectField';
import { useCategoriesQuery } from '../../hooks/catalog/useCategoriesQuery';
import type { AppScreenProps } from '../../navigation/routes';
import { deletePolicy, savePolicy } from '../../services/api/policy.service';

const KIND_OPTIONS = [
  {
    kind: 'prefer',
    title: 'Prefer',
    subtitle: 'Badge products and rank them first',
    icon: 'check-decagram',
    iconTone: 'success',
  },
  { kind: 'block', title: 'Block', subtitle: 'Nobody can buy from this category', icon: 'cancel', iconTone: 'error' },
] as const;

const formSchema = z
  .object({
    categoryId: z.string().min(1, 'Choose a category.'),
    kind: z.enum(['prefer', 'block']),
    reason: z.string().trim(),
    preferredProducts: z
      .array(z.object({ id: z.string(), title: z.string(), imageUrl: z.string().nullable(), basePriceCents: z.int() }))
      .max(100, 'Choose at most 100 products.'),
  })
  .transform(({ preferredProducts, ...policy }) => ({
    ...policy,
    preferredProductIds: preferredProducts.map(product => product.id),
  }));

export function PolicyFormScreen({ route }: AppScreenProps<'PolicyForm'>): ReactElement {
  const policy = route.params?.policy;
  const categoriesQuery = useCategoriesQuery();
  const form = useForm<z.input<typeof formSchema>, unknown, z.output<typeof formSchema>>({
    resolver: zodResolver(formSchema),
    defaultValues: {
      categoryId: policy?.categoryId ?? '',
      kind: policy?.kind ?? 'prefer',
      reason: policy?.reason ?? '',
      preferredProducts: policy?.preferredProducts ?? [],
    },
  });
  const { control } = form;
  const category = useController({ control, name: 'categoryId' });
  const products = useController({ control, name: 'preferredProducts' });
  const { field: kindField } = useController({ control, name: 'kind' });
  const isBlock = kindField.value === 'block';

  function selectCategory(categoryId: string): void {
    if (categoryId !== category.field.value) {
      category.field.onChange(categoryId);
      products.field.onChange([]);
    }
  }

  return (
    <PolicyFormFrame
      noun="policy"
      id={policy?.id}
      form={form}
      saveItem={savePolicy}
      deleteItem={deletePolicy}
      deletionConsequence={`Your team can then buy anything in ${policy?.category}, within their usual limits.`}
    >
      <QueryView query={categoriesQuery} isCompact skeleton={<ListSkeleton rowCount={1} rowHeight={72} />}>
        {categories => (
          <SelectField
            label="Category"
            placeholder="Choose a category"
            options={categories.map(({ id, name }) => ({ value: id, label: name }))}
            value={category.field.value}
            error={category.fieldState.error?.message}
            onChange={selectCategory}
          />
        )}
      </QueryView>
      <ListGroup>
        {KIND_OPTIONS.map(({ kind, ...row }) => (
          <ChoiceRow
            key={kind}
            {...row}
            role="radio"
            isChecked={kind === kindField.value}
            onPress={() => kindField.onChange(kind)}
          />
        ))}
      </ListGroup>
      <FormTextField
        control={control}
        name="reason"
        label={isBlock ? 'Reason' : 'Reason (optional)'}
        placeholder={isBlock ? 'Ask Facilities for furniture' : 'Our agreed range'}
        hint="Your team sees this on the products."
        maxLength={200}
        enterKeyHint="done"
      />
      {!isBlock && category.field.value !== '' && (
        <PreferredProductsField
          categoryId={category.field.value}
          value={products.field.value}
          error={products.fieldState.error?.message}
          onChange={products.field.onChange}
        />
      )}
    </PolicyFormFrame>
  );
}
