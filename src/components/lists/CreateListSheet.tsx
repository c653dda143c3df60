import type { ReactElement } from 'react';
import { useCreateList } from '../../hooks/lists/useListMutations';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { showToast } from '../../store/toast.store';
import type { ListItem } from '../../types/lists';
import { formatCount } from '../../utils/text';
import type { SheetVisibility } from '../shared/FormSheet';
import { ListFormSheet, type ListFormValues } from './ListFormSheet';

interface CreateListSheetProps extends SheetVisibility {
  title?: string;
  initialName?: string;
  items?: ListItem[];
}

export function CreateListSheet({
  title = 'New list',
  initialName = '',
  items = [],
  ...visibility
}: CreateListSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const createList = useCreateList();

  async function saveList(values: ListFormValues): Promise<void> {
    const list = await createList.mutateAsync({
      ...values,
      items: items.map(({ product, quantity }) => ({ productId: product.id, quantity })),
    });
    showToast('List created', {
      action: { label: 'Open', onPress: () => navigation.push('ListDetail', { listId: list.id }) },
    });
  }

  return (
    <ListFormSheet
      {...visibility}
      title={title}
      subtitle={items.length > 0 ? `It starts with ${formatCount(items.length, 'product')}.` : undefined}
      submitLabel="Create list"
      initialValues={{ name: initialName, shared: false }}
      onSubmit={saveList}
    />
  );
}
