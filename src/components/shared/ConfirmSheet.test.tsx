import { useMutation } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { renderScreen } from '../../../test/support/renderScreen';
import { pressButton } from '../../../test/support/userActions';
import { ApiError } from '../../services/core/apiError';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

const REFUSAL = new ApiError({ code: 'in_use', message: 'It is still in use.', status: 409 });

function RefusedDeletion() {
  const [isOpen, setIsOpen] = useState(true);
  const deletion = useMutation({ mutationFn: () => Promise.reject(REFUSAL) });
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Delete it?"
        message="This can't be undone."
        confirmLabel="Delete"
        mutation={deletion}
        onConfirm={() => deletion.mutate()}
      />
    </>
  );
}

test('a reopened sheet does not show the earlier refusal', async () => {
  await renderScreen(RefusedDeletion);
  await pressButton('Delete');
  await screen.findByText(REFUSAL.message);
  await pressButton('Cancel');

  await pressButton('Open');

  await screen.findByRole('button', { name: 'Delete' });
  await waitFor(() => expect(screen.queryByText(REFUSAL.message)).toBeNull());
});
