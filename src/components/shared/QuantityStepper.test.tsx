import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderScreen } from '../../../test/support/renderScreen';
import { QuantityStepper } from './QuantityStepper';

async function renderStepper() {
  const onChange = jest.fn();
  await renderScreen(() => <QuantityStepper label="paper" value={5} min={1} max={100} onChange={onChange} />);
  return { onChange, input: screen.getByLabelText('Quantity of paper') };
}

test('a typed quantity is reported once, when the input loses focus', async () => {
  const { onChange, input } = await renderStepper();

  fireEvent.changeText(input, '7');
  fireEvent.changeText(input, '75');
  fireEvent(input, 'blur');

  expect(onChange.mock.calls).toEqual([[75]]);
});

test('a typed quantity is reported after a pause while the input keeps focus', async () => {
  const { onChange, input } = await renderStepper();

  fireEvent.changeText(input, '75');

  await waitFor(() => expect(onChange).toHaveBeenCalledWith(75));
});

test('a typed quantity above max is clamped', async () => {
  const { onChange, input } = await renderStepper();

  fireEvent.changeText(input, '500');
  fireEvent(input, 'blur');

  expect(onChange).toHaveBeenCalledWith(100);
});

test.each(['', '1.5', '-2'])('typing "%s" keeps the previous quantity', async text => {
  const { onChange, input } = await renderStepper();

  fireEvent.changeText(input, text);
  fireEvent(input, 'blur');

  expect(onChange).not.toHaveBeenCalled();
  expect(input).toHaveDisplayValue('5');
});

test('a step continues from the typed quantity', async () => {
  const { onChange, input } = await renderStepper();
  fireEvent.changeText(input, '40');

  fireEvent.press(screen.getByRole('button', { name: 'Increase quantity of paper' }));

  expect(onChange).toHaveBeenCalledWith(41);
});

test('a step announces the new quantity', async () => {
  await renderStepper();

  fireEvent.press(screen.getByRole('button', { name: 'Increase quantity of paper' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Quantity 6');
});
