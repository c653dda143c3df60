import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderScreen } from '../../../test/support/renderScreen';
import { Button } from './Button';
import { FormScreen } from './FormScreen';
import { TextField } from './TextField';

/** Leave replaces the screen with a new, empty one. */
function NoteForm() {
  const navigation = useNavigation();
  const route = useRoute();
  const [note, setNote] = useState('');
  return (
    <FormScreen title="New note" hasUnsavedChanges={note !== ''}>
      <TextField label="Note" value={note} onChangeText={setNote} />
      <Button label="Leave" onPress={() => navigation.dispatch(StackActions.replace(route.name))} />
    </FormScreen>
  );
}

async function leaveAfterTyping() {
  await renderScreen(NoteForm);
  fireEvent.changeText(screen.getByLabelText('Note'), 'Ring twice');
  fireEvent.press(screen.getByRole('button', { name: 'Leave' }));
}

test('Keep editing preserves the typed text', async () => {
  await leaveAfterTyping();

  fireEvent.press(await screen.findByRole('button', { name: 'Keep editing' }));

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Ring twice');
});

test('Discard leaves the screen', async () => {
  await leaveAfterTyping();

  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('');
});
