import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/support/renderScreen';
import { pressButton } from '../../../test/support/userActions';
import { DenseMonthlyChart } from './DenseMonthlyChart';

const months = [
  { month: '2026-11', totalCents: 10_000 },
  { month: '2026-12', totalCents: 70_000 },
  { month: '2027-01', totalCents: 24_000 },
];

async function renderChart() {
  const onOpenMonth = jest.fn();
  await renderScreen(() => <DenseMonthlyChart months={months} peakCents={70_000} onOpenMonth={onOpenMonth} />);
  return onOpenMonth;
}

test('selects the month with the highest spend first', async () => {
  await renderChart();

  expect(screen.getByRole('button', { name: 'December 2026, $700.00' })).toBeOnTheScreen();
});

test('opens the month that the stepper selected', async () => {
  const onOpenMonth = await renderChart();
  await pressButton('Previous month');

  await pressButton('November 2026, $100.00');

  expect(onOpenMonth).toHaveBeenCalledWith('2026-11');
});

test('the stepper stops at the last month', async () => {
  await renderChart();

  await pressButton('Next month');

  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});
