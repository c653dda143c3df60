import { fireEvent, screen } from '@testing-library/react-native';
import { buildCostCentre, buildPage } from '../../../test/factories/checkout';
import { buildDashboard, buildStandardPlanAdmin } from '../../../test/factories/finance';
import { buildMember } from '../../../test/factories/member';
import { buildErrorReply } from '../../../test/support/loopbackApi';
import { renderScreen } from '../../../test/support/renderScreen';
import { DashboardScreen } from './DashboardScreen';

const budget = { month: 'January', budgetCents: 50_000, committedCents: 62_000, remainingCents: -12_000 };
const routes = { 'GET /dashboard': buildDashboard(), 'GET /cost-centres': buildPage([buildCostCentre({ budget })]) };

async function renderDashboard() {
  const rendered = await renderScreen(DashboardScreen, { routes });
  await screen.findByText('Operations');
  return rendered;
}

test('the change from the previous period is stated in words', async () => {
  await renderDashboard();

  expect(screen.getByLabelText('Down 6% vs before')).toBeOnTheScreen();
});

test("a bar opens its month's orders within the period", async () => {
  const { navigationActions } = await renderDashboard();

  fireEvent.press(screen.getByRole('button', { name: 'January 2027, $240.00' }));

  expect(navigationActions).toMatchObject([
    { payload: { name: 'FilteredOrders', params: { from: '2027-01-01', to: '2027-01-10' } } },
  ]);
});

test('Edit budgets opens the cost centres', async () => {
  const { navigationActions } = await renderDashboard();

  fireEvent.press(screen.getByRole('button', { name: 'Edit budgets' }));

  expect(navigationActions).toMatchObject([{ payload: { name: 'Policies', params: { section: 'costCentres' } } }]);
});

test('spend without a cost centre opens the orders that have none', async () => {
  const { navigationActions } = await renderDashboard();

  fireEvent.press(screen.getByRole('tab', { name: 'Cost centre' }));
  fireEvent.press(screen.getByText('No cost centre'));

  expect(navigationActions).toMatchObject([{ payload: { params: { costCentreId: 'none' } } }]);
});

test('an exceeded budget says by how much', async () => {
  await renderDashboard();

  expect(screen.getByText('$120.00 over budget')).toBeOnTheScreen();
});

test('the locked state still offers the export', async () => {
  await renderScreen(DashboardScreen, { member: buildStandardPlanAdmin() });

  expect(screen.getByText('Export order lines')).toBeOnTheScreen();
});

test("the server's refusal locks a dashboard whose plan has lapsed", async () => {
  const refusal = buildErrorReply(403, 'premium_required', 'The spend dashboard comes with Premium.');

  await renderScreen(DashboardScreen, { routes: { 'GET /dashboard': refusal } });

  expect(await screen.findByRole('button', { name: 'Unlock with Premium' })).toBeOnTheScreen();
});

test('a member who is not an admin has no access', async () => {
  await renderScreen(DashboardScreen, { member: buildMember({ roles: ['buyer'] }) });

  expect(screen.getByText("You don't have access")).toBeOnTheScreen();
});
