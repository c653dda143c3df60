import { screen } from '@testing-library/react-native';
import { buildMember } from '../../../test/factories/member';
import { renderScreen } from '../../../test/support/renderScreen';
import { CostCentreFormScreen } from './CostCentreFormScreen';

test('the standard plan gets an offer of Premium instead of the budget field', async () => {
  const member = buildMember({ business: { ...buildMember().business, plan: 'standard' } });

  await renderScreen(CostCentreFormScreen, { member });

  expect(screen.getByText('Monthly budgets come with Premium')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Monthly budget (optional)')).toBeNull();
});
