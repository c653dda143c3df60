import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useGoBackWhenSaved } from '../../hooks/core/useGoBackWhenSaved';
import { useMember } from '../../hooks/core/useMember';
import { useDeleteList, useUpdateList } from '../../hooks/lists/useListMutations';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { ItemList } from '../../types/lists';
import { ConfirmSheet } from '../shared/ConfirmSheet';
import { IconButton } from '../shared/IconButton';
import { ListRow } from '../shared/ListRow';
import { Sheet } from '../shared/Sheet';
import { CreateListSheet } from './CreateListSheet';
import { ListFormSheet } from './ListFormSheet';

export function ListActions({ list }: { list: ItemList }): ReactElement {
  const navigation = useAppNavigation();
  const isOwner = useMember().id === list.ownerId;
  const [openSheet, setOpenSheet] = useState<'menu' | 'edit' | 'copy' | 'delete' | null>(null);
  const updateList = useUpdateList(list.id);
  const deleteList = useDeleteList(list.id);
  useGoBackWhenSaved(deleteList.isSuccess, 'List deleted');
  const isShared = list.kind === 'shared';
  const editTitle = isOwner ? 'Rename or share' : 'Rename';

  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      {list.kind === 'curated' ? (
        <IconButton icon="content-copy" label="Save a copy" onPress={() => setOpenSheet('copy')} />
      ) : (
        <IconButton icon="dots-horizontal" label="List options" onPress={() => setOpenSheet('menu')} />
      )}
      <Sheet isOpen={openSheet === 'menu'} onClose={closeSheet} title="List options">
        <View>
          <ListRow icon="magnify" title="Find products to add" onPress={() => navigation.navigate('Search')} />
          {list.canManage && <ListRow icon="pencil-outline" title={editTitle} onPress={() => setOpenSheet('edit')} />}
          <ListRow icon="content-copy" title="Save a copy" onPress={() => setOpenSheet('copy')} />
          {list.canManage && (
            <ListRow
              isDestructive
              icon="trash-can-outline"
              title="Delete list"
              onPress={() => setOpenSheet('delete')}
            />
          )}
        </View>
      </Sheet>
      <ListFormSheet
        isOpen={openSheet === 'edit'}
        onClose={closeSheet}
        title={editTitle}
        submitLabel="Save"
        initialValues={{ name: list.name, shared: isShared }}
        canChangeSharing={isOwner}
        onSubmit={updateList.mutateAsync}
      />
      <CreateListSheet
        isOpen={openSheet === 'copy'}
        onClose={closeSheet}
        title="Save a copy"
        initialName={list.name}
        items={list.items}
      />
      <ConfirmSheet
        isOpen={openSheet === 'delete' && !deleteList.isSuccess}
        onClose={closeSheet}
        title="Delete this list?"
        message={`“${list.name}” will be deleted${isShared ? ' for everyone in your business' : ''}. This can't be undone.`}
        confirmLabel="Delete"
        isDestructive
        mutation={deleteList}
        onConfirm={() => deleteList.mutate()}
      />
    </>
  );
}
