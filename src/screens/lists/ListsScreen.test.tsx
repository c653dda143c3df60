import { screen } from '@testing-library/react-native';
import { buildPage } from '../../../test/factories/checkout';
import { buildList, buildListSummary } from '../../../test/factories/list';
import { buildErrorReply, type ApiRoutes } from '../../../test/support/loopbackApi';
import { renderScreen } from '../../../test/support/renderScreen';
import { fillField, pressButton } from '../../../test/support/userActions';
import { ListsScreen } from './ListsScreen';

function renderLists(routes: ApiRoutes = {}) {
  const curatedLists = [buildListSummary({ id: 'curated-1', kind: 'curated', name: 'Office restock' })];
  return renderScreen(ListsScreen, {
    routes: { 'GET /lists': buildPage([]), 'GET /curated-lists': buildPage(curatedLists), ...routes },
  });
}

test('shows the curated lists below the create prompt', async () => {
  await renderLists();

  expect(await screen.findByText('Office restock')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create a list' })).toBeOnTheScreen();
});

test('shows a new list after it is created', async () => {
  const { api } = await renderLists({ 'POST /lists': buildList() });
  await pressButton('Create a list');
  await fillField('List name', 'Print room');
  api.routes['GET /lists'] = buildPage([buildListSummary()]);

  await pressButton('Create list');

  expect(await screen.findByRole('button', { name: 'Print room, 0 products, Only you' })).toBeOnTheScreen();
});

test('keeps the typed name when the server refuses the list', async () => {
  await renderLists({ 'POST /lists': buildErrorReply(409, 'limit_reached', 'You can have at most 100 lists.') });
  await pressButton('Create a list');
  await fillField('List name', 'Print room');

  await pressButton('Create list');

  await screen.findByText('You can have at most 100 lists.');
  expect(screen.getByLabelText('List name')).toHaveDisplayValue('Print room');
});
