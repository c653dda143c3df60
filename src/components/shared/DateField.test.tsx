import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/support/renderScreen';
import { DateField } from './DateField';

async function openCalendar() {
  const onChange = jest.fn();
  await renderScreen(() => <DateField label="Expiry" value="2027-06-15" minDate="2027-06-10" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Expiry, Jun 15, 2027' }));
  return onChange;
}

test('a chosen day is reported as a calendar date', async () => {
  const onChange = await openCalendar();

  fireEvent.press(screen.getByRole('button', { name: 'Next year' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Jun 30, 2028' }));

  expect(onChange).toHaveBeenCalledWith('2028-06-30');
});

test('a day before minDate is disabled', async () => {
  await openCalendar();

  expect(screen.getByRole('radio', { name: 'Jun 9, 2027' })).toBeDisabled();
});

test('an open sheet hides the screen below it from screen readers', async () => {
  await openCalendar();

  expect(screen.queryByRole('button', { name: 'Expiry, Jun 15, 2027' })).toBeNull();
});
