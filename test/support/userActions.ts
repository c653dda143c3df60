import { act, fireEvent, screen } from '@testing-library/react-native';

// Each action runs in an asynchronous act(), which also covers the updates of a handler that awaits a fake device.

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name, disabled: false, busy: false });
  await act(async () => {
    fireEvent.press(button);
  });
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.changeText(field, text);
  });
}
