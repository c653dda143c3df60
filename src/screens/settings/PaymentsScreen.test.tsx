import { screen } from '@testing-library/react-native';
import { buildPage, buildPaymentMethod } from '../../../test/factories/checkout';
import { renderScreen } from '../../../test/support/renderScreen';
import type { PaymentMethod } from '../../types/checkout';
import { PaymentsScreen } from './PaymentsScreen';

function renderPayments(method: Partial<PaymentMethod>, entries: object[] = []) {
  const routes = {
    'GET /payment-methods': buildPage([buildPaymentMethod(method)]),
    'GET /ledger-entries': buildPage(entries),
  };
  return renderScreen(PaymentsScreen, { routes });
}

test('a business without credit learns that it is under review', async () => {
  await renderPayments({ isUnderReview: true, creditLimitCents: 0, availableCents: 0 });

  expect(await screen.findByText('Credit under review')).toBeOnTheScreen();
});

test('a refund is listed as money in', async () => {
  const refund = { id: 1, kind: 'refund', amountCents: 1250, paymentRef: 'TC-1042', createdAt: '2027-01-04T18:00:00Z' };

  await renderPayments({}, [refund]);

  expect(await screen.findByText('+$12.50')).toBeOnTheScreen();
});
