import { fireEvent, screen } from '@testing-library/react-native';
import { buildAccountingStatus, buildFailedAccountingStatus } from '../../../test/factories/finance';
import { renderScreen } from '../../../test/support/renderScreen';
import { AccountingScreen } from './AccountingScreen';

test('Retry now shows the status that follows it', async () => {
  const routes = {
    'GET /accounting': buildFailedAccountingStatus(),
    'POST /accounting/retry': buildAccountingStatus(),
  };
  await renderScreen(AccountingScreen, { routes });

  fireEvent.press(await screen.findByRole('button', { name: 'Retry now' }));

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

test('a failed test shows its cause', async () => {
  const errorMessage = "The partner didn't answer in time.";
  const routes = { 'GET /accounting': buildAccountingStatus(), 'POST /accounting/connection/test': { errorMessage } };
  await renderScreen(AccountingScreen, { routes });

  fireEvent.press(await screen.findByRole('button', { name: 'Send a test' }));

  expect(await screen.findByText(errorMessage)).toBeOnTheScreen();
});

test('the signing secret is hidden at first', async () => {
  await renderScreen(AccountingScreen, { routes: { 'GET /accounting': buildAccountingStatus() } });

  await screen.findByRole('button', { name: 'Show the signing secret' });

  expect(screen.queryByText(/whsec_/)).not.toBeOnTheScreen();
});
