import { act, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { BackHandler } from 'react-native';
import { renderScreen } from '../../../test/support/renderScreen';
import { fillField, pressButton } from '../../../test/support/userActions';
import { FormSheet } from './FormSheet';
import { FormTextField } from './FormTextField';

async function renderNoteSheet() {
  const onClose = jest.fn();
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');

  function NoteSheet() {
    const form = useForm({ defaultValues: { note: '' } });
    return (
      <FormSheet isOpen onClose={onClose} title="Add a note" form={form} submitLabel="Save" onSubmit={jest.fn()}>
        <FormTextField control={form.control} name="note" label="Note" />
      </FormSheet>
    );
  }

  await renderScreen(NoteSheet);
  const backPressHandlers = addEventListener.mock.calls.map(([, handler]) => handler).reverse();
  const pressBack = () => act(async () => void backPressHandlers.some(handler => handler()));
  return { onClose, pressBack };
}

afterEach(() => jest.restoreAllMocks());

test("Android's back button closes an unchanged form", async () => {
  const { onClose, pressBack } = await renderNoteSheet();

  await pressBack();

  expect(onClose).toHaveBeenCalled();
});

test("Android's back button keeps typed text until the user discards it", async () => {
  const { pressBack } = await renderNoteSheet();
  await fillField('Note', 'Too expensive');

  await pressBack();
  await pressButton('Keep editing');

  expect(await screen.findByDisplayValue('Too expensive')).toBeOnTheScreen();
});
