import { type ReactElement, useState } from 'react';
import { Button } from '../shared/Button';
import { Sheet } from '../shared/Sheet';
import { TextField } from '../shared/TextField';

const MAX_CODE_LENGTH = 100;

interface ManualCodeSheetProps {
  isOpen: boolean;
  hint: string;
  onClose: () => void;
  onSubmit: (code: string) => void;
}

/** Keeps the typed code after it closes, so that a refused code can be corrected. */
export function ManualCodeSheet({ isOpen, hint, onClose, onSubmit }: ManualCodeSheetProps): ReactElement {
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();

  function changeCode(text: string): void {
    setCode(text);
    setError(undefined);
  }

  function submitCode(): void {
    if (code.trim() === '') {
      setError('Enter the code first.');
      return;
    }
    onClose();
    onSubmit(code.trim());
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Enter a code"
      footer={<Button label="Look up" icon="magnify" onPress={submitCode} />}
    >
      <TextField
        label="Code"
        icon="barcode"
        hint={hint}
        error={error}
        value={code}
        onChangeText={changeCode}
        onSubmitEditing={submitCode}
        maxLength={MAX_CODE_LENGTH}
        keyboardType="numbers-and-punctuation"
        returnKeyType="search"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        selectTextOnFocus
      />
    </Sheet>
  );
}
