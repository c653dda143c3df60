import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage } from '../../../test/factories/checkout';
import { renderScreen } from '../../../test/support/renderScreen';
import { ApprovalRuleFormScreen } from './ApprovalRuleFormScreen';

test('a rule is saved with its amount in cents and its approvers', async () => {
  const { api } = await renderScreen(ApprovalRuleFormScreen, {
    routes: { 'GET /approvers': buildPage([{ id: 'member-2', displayName: 'Sam' }]), 'POST /approval-rules': {} },
  });
  fireEvent.press(await screen.findByRole('checkbox', { name: /Sam/ }));
  fireEvent.changeText(screen.getByLabelText('Orders of this amount or more'), '500,50');

  fireEvent.press(screen.getByRole('button', { name: 'Save rule' }));

  await screen.findByText('Saved the rule');
  expect(api.getRequests('POST /approval-rules')[0].body).toEqual({
    thresholdAmountCents: 50_050,
    approverIds: ['member-2'],
  });
});
