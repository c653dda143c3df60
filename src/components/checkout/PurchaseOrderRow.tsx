import { useState, type ReactElement } from 'react';
import { Button } from '../shared/Button';
import { ListRow } from '../shared/ListRow';
import { Sheet } from '../shared/Sheet';
import { TextField } from '../shared/TextField';

const MAX_LENGTH = 40;

interface PurchaseOrderRowProps {
  value: string;
  onChange: (purchaseOrderNumber: string) => void;
}

/** Each keystroke is kept, so closing the sheet in any way loses nothing. */
export function PurchaseOrderRow({ value, onChange }: PurchaseOrderRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <ListRow
        icon="pound"
        iconTone="neutral"
        caption="Purchase order number"
        title={value.trim() || 'Add (optional)'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title="Purchase order"
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        <TextField
          label="Purchase order number"
          hint="It is printed on the invoice."
          value={value}
          onChangeText={onChange}
          maxLength={MAX_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={closeSheet}
        />
      </Sheet>
    </>
  );
}
