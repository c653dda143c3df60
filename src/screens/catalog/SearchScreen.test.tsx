import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCart } from '../../../test/factories/cart';
import { buildCategory, buildProductPage, buildProductSummary } from '../../../test/factories/catalog';
import { type ApiRequest, type ApiRoutes, buildErrorReply } from '../../../test/support/loopbackApi';
import { renderScreen } from '../../../test/support/renderScreen';
import { CART_QUERY_KEY } from '../../hooks/cart/useCartQuery';
import type { CatalogParamList } from '../../navigation/routes';
import { SearchScreen } from './SearchScreen';

const paperPage = buildProductPage([buildProductSummary({ title: 'Copy Paper' })]);

function renderSearch(params: CatalogParamList['Search'], routes: ApiRoutes = {}) {
  return renderScreen(SearchScreen, {
    params,
    queryData: [[CART_QUERY_KEY, buildCart()]],
    routes: {
      'GET /products': paperPage,
      'GET /categories': { items: [buildCategory({ name: 'Cleaning' })], nextCursor: null },
      'GET /search/categories': { items: [buildCategory({ name: 'Office' })] },
      'GET /search/suggestions': { queries: ['paper towels'], categories: [], products: [] },
      ...routes,
    },
  });
}

async function openFilters() {
  await screen.findByText('Copy Paper');
  fireEvent.press(screen.getByRole('button', { name: 'Filters' }));
  await screen.findByRole('radio', { name: 'Office' });
}

test('a suggestion searches for its text', async () => {
  const { api } = await renderSearch(undefined);
  fireEvent.changeText(screen.getByLabelText('Search products or SKU'), 'pap');

  fireEvent.press(await screen.findByRole('button', { name: 'paper towels' }));

  await screen.findByText('Copy Paper');
  expect(api.getRequests('GET /products')[0]?.query).toMatchObject({ query: 'paper towels' });
});

test('a submitted query becomes a recent search', async () => {
  await renderSearch(undefined);
  fireEvent.changeText(screen.getByLabelText('Search products or SKU'), 'toner');
  fireEvent(screen.getByLabelText('Search products or SKU'), 'submitEditing');
  await screen.findByText('Copy Paper');

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(screen.getByRole('button', { name: 'toner' })).toBeOnTheScreen();
});

test('Apply sends the draft filters, with a decimal comma read as cents', async () => {
  const { api } = await renderSearch({ query: 'paper' });
  await openFilters();
  fireEvent.changeText(screen.getByLabelText('Maximum price'), '20,50');
  fireEvent.press(screen.getByRole('switch', { name: /Preferred only/ }));

  fireEvent.press(screen.getByRole('button', { name: 'Apply' }));

  await waitFor(() =>
    expect(api.getRequests('GET /products')[1]?.query).toMatchObject({ maxPriceCents: '2050', preferredOnly: 'true' }),
  );
  await screen.findByText('Copy Paper');
});

test('closing the filter sheet discards the draft', async () => {
  await renderSearch({ query: 'paper' });
  await openFilters();
  fireEvent.press(screen.getByRole('radio', { name: 'Office' }));

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await openFilters();

  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
});

test('a maximum price below the minimum is refused beside the field', async () => {
  await renderSearch({ query: 'paper' });
  await openFilters();
  fireEvent.changeText(screen.getByLabelText('Minimum price'), '20');
  fireEvent.changeText(screen.getByLabelText('Maximum price'), '5');

  fireEvent.press(screen.getByRole('button', { name: 'Apply' }));

  expect(await screen.findByText('Must be at least the minimum.')).toBeOnTheScreen();
});

test('an empty result offers to clear the filters', async () => {
  await renderSearch(
    { query: 'paper', preferredOnly: true },
    { 'GET /products': ({ query }: ApiRequest) => (query.preferredOnly ? buildProductPage([]) : paperPage) },
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(await screen.findByText('Copy Paper')).toBeOnTheScreen();
});

test('a corrected query is announced', async () => {
  await renderSearch({ query: 'papre' }, { 'GET /products': { ...paperPage, correctedQuery: 'paper' } });

  expect(await screen.findByText('Showing results for “paper” instead of “papre”.')).toBeOnTheScreen();
});

test('a relaxed query is announced', async () => {
  await renderSearch({ query: 'paper chair' }, { 'GET /products': { ...paperPage, matchType: 'some_words' } });

  expect(await screen.findByText(/Nothing matches every word/)).toBeOnTheScreen();
});

test('a failed search offers Retry and does not look empty', async () => {
  const { api } = await renderSearch(
    { query: 'paper' },
    { 'GET /products': buildErrorReply(500, 'internal_error', 'Something went wrong.') },
  );
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.routes['GET /products'] = paperPage;

  fireEvent.press(retryButton);

  expect(await screen.findByText('Copy Paper')).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  const nextPage = buildProductPage([buildProductSummary({ title: 'Legal Pads' })]);

  await renderSearch(
    { query: 'paper' },
    { 'GET /products': ({ query }: ApiRequest) => (query.cursor ? nextPage : { ...paperPage, nextCursor: 'page2' }) },
  );

  expect(await screen.findByText('Legal Pads')).toBeOnTheScreen();
});

test('a failed next page keeps the loaded results and offers Retry', async () => {
  const failure = buildErrorReply(500, 'internal_error', 'Something went wrong.');

  await renderSearch(
    { query: 'paper' },
    { 'GET /products': ({ query }: ApiRequest) => (query.cursor ? failure : { ...paperPage, nextCursor: 'page2' }) },
  );

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByText('Copy Paper')).toBeOnTheScreen();
});

test('dictation shows partial text while listening', async () => {
  const { device } = await renderSearch({ startVoice: true });
  await screen.findByText('Listening…');

  act(() => device.dictation.speakPartialText('copy pa'));

  expect(screen.getByText('copy pa')).toBeOnTheScreen();
});

test('dictated text is searched', async () => {
  const { api, device } = await renderSearch({ startVoice: true });
  await screen.findByText('Listening…');

  act(() => device.dictation.speakText('copy paper'));

  await screen.findByText('Copy Paper');
  expect(api.getRequests('GET /products')[0]?.query).toMatchObject({ query: 'copy paper' });
});

test('denying the microphone hides the mic button', async () => {
  const { device } = await renderSearch(undefined);
  device.permissions.setPromptAnswer('denied');

  fireEvent.press(await screen.findByRole('button', { name: 'Search by voice' }));

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Search by voice' })).toBeNull());
});
