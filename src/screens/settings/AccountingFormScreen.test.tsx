import { fireEvent, screen } from '@testing-library/react-native';
import { buildAccountingStatus } from '../../../test/factories/finance';
import { buildErrorReply } from '../../../test/support/loopbackApi';
import { renderScreen } from '../../../test/support/renderScreen';
import { AccountingFormScreen } from './AccountingFormScreen';

test("the server's refusal of an address appears beside its field", async () => {
  const refusal = buildErrorReply(422, 'invalid_input', 'Invalid.', { fields: { url: 'Use a public address.' } });
  const routes = {
    'GET /accounting': buildAccountingStatus({ connection: null }),
    'PUT /accounting/connection': refusal,
  };
  await renderScreen(AccountingFormScreen, { routes });

  fireEvent.changeText(screen.getByLabelText('Webhook address'), 'https://books.example.test');
  fireEvent.press(screen.getByRole('button', { name: 'Connect' }));

  expect(await screen.findByText('Use a public address.')).toBeOnTheScreen();
});
