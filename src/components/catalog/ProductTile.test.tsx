import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { buildCart, buildCartLine } from '../../../test/factories/cart';
import { buildProductSummary } from '../../../test/factories/catalog';
import { buildMember } from '../../../test/factories/member';
import { type ApiRequest, buildErrorReply } from '../../../test/support/loopbackApi';
import { renderScreen } from '../../../test/support/renderScreen';
import { CART_QUERY_KEY } from '../../hooks/cart/useCartQuery';
import { CartShortcut } from '../navigation/CartShortcut';
import { ProductTile } from './ProductTile';

const paper = buildProductSummary({ title: 'Copy Paper' });
const pens = buildProductSummary({ title: 'Gel Pens' });
const PAPER_ROUTE = `PUT /cart/lines/${paper.id}`;

function replyWithQuantity({ body }: ApiRequest) {
  return buildCart([buildCartLine(paper, (body as { quantity: number }).quantity)]);
}

/** Renders two tiles and the cart pill, with paper in the cart at `quantity`. */
async function renderTiles(quantity: number) {
  const cart = buildCart(quantity > 0 ? [buildCartLine(paper, quantity)] : []);
  const renderedIds = new Set<string>();
  function Tiles() {
    renderedIds.add('screen');
    return Object.entries({
      paper: <ProductTile product={paper} />,
      pens: <ProductTile product={pens} />,
      pill: <CartShortcut />,
    }).map(([id, element]) => (
      <Profiler key={id} id={id} onRender={() => renderedIds.add(id)}>
        {element}
      </Profiler>
    ));
  }
  const result = await renderScreen(Tiles, {
    routes: { 'GET /cart': cart, [PAPER_ROUTE]: replyWithQuantity, [`DELETE /cart/lines/${paper.id}`]: buildCart() },
    queryData: [[CART_QUERY_KEY, cart]],
  });
  const waitUntilSaved = () =>
    waitFor(() => expect(result.queryClient.isMutating() + result.queryClient.isFetching()).toBe(0));
  return { ...result, renderedIds, waitUntilSaved };
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function typeQuantity(text: string) {
  fireEvent.changeText(screen.getByLabelText('Quantity of Copy Paper'), text);
  fireEvent(screen.getByLabelText('Quantity of Copy Paper'), 'blur');
}

test('ADD turns into a stepper before the server replies', async () => {
  const { waitUntilSaved } = await renderTiles(0);

  pressButton('Add Copy Paper');

  expect(screen.getByLabelText('Quantity of Copy Paper')).toHaveDisplayValue('1');
  await waitUntilSaved();
});

test('ADD fills the cart pill before the server replies', async () => {
  const { waitUntilSaved } = await renderTiles(0);

  pressButton('Add Copy Paper');

  expect(screen.getByRole('button', { name: 'Cart, 1 product, $10.00' })).toBeOnTheScreen();
  await waitUntilSaved();
});

test('a typed quantity gets its tier price', async () => {
  const { waitUntilSaved } = await renderTiles(1);

  typeQuantity('50');
  await waitUntilSaved();

  expect(screen.getByText('50+ price applied')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cart, 1 product, $400.00' })).toBeOnTheScreen();
});

test("a refused quantity rolls back and shows the server's message", async () => {
  const { api, waitUntilSaved } = await renderTiles(3);
  api.routes[PAPER_ROUTE] = buildErrorReply(409, 'insufficient_stock', 'Only 5 are left.');

  typeQuantity('80');
  await waitUntilSaved();

  expect(screen.getByText('Only 5 are left.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity of Copy Paper')).toHaveDisplayValue('3');
});

test('taps during a slow request are all kept, and sent as one request after it', async () => {
  const { api, waitUntilSaved } = await renderTiles(1);
  let releaseReply = () => {};
  const replyGate = new Promise<void>(resolve => (releaseReply = resolve));
  api.routes[PAPER_ROUTE] = (request: ApiRequest) => replyGate.then(() => replyWithQuantity(request));
  pressButton('Increase quantity of Copy Paper');
  await waitFor(() => expect(api.getRequests(PAPER_ROUTE)).toHaveLength(1));

  pressButton('Increase quantity of Copy Paper');
  pressButton('Increase quantity of Copy Paper');
  pressButton('Increase quantity of Copy Paper');
  releaseReply();
  await waitUntilSaved();

  expect(api.getRequests(PAPER_ROUTE).map(request => request.body)).toEqual([{ quantity: 2 }, { quantity: 5 }]);
  expect(screen.getByLabelText('Quantity of Copy Paper')).toHaveDisplayValue('5');
});

test('stepping below 1 removes the line', async () => {
  const { waitUntilSaved } = await renderTiles(1);

  pressButton('Remove Copy Paper');
  await waitUntilSaved();

  expect(screen.getByRole('button', { name: 'Add Copy Paper' })).toBeOnTheScreen();
});

test('a stepper tap re-renders only its tile and the cart pill', async () => {
  const { renderedIds, waitUntilSaved } = await renderTiles(1);
  renderedIds.clear();

  pressButton('Increase quantity of Copy Paper');
  await waitUntilSaved();

  expect(renderedIds).toEqual(new Set(['paper', 'pill']));
});

test('ADD before the cart has loaded adds to a saved line instead of overwriting it', async () => {
  await renderScreen(() => <ProductTile product={paper} />, {
    routes: { 'GET /cart': () => new Promise(() => {}), 'POST /cart/lines': buildCart([buildCartLine(paper, 51)]) },
  });

  pressButton('Add Copy Paper');

  expect(await screen.findByDisplayValue('51')).toBeOnTheScreen();
});

test('a blocked product shows its reason and cannot be added', async () => {
  const chair = buildProductSummary({ title: 'Chair', policyStatus: 'blocked', policyReason: 'Ask Facilities' });

  await renderScreen(() => <ProductTile product={chair} />, { queryData: [[CART_QUERY_KEY, buildCart()]] });

  expect(screen.getByText('Ask Facilities')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add Chair' })).toBeNull();
});

test('a member who is not a buyer sees the price without ADD', async () => {
  await renderScreen(() => <ProductTile product={paper} />, { member: buildMember({ roles: ['approver'] }) });

  expect(screen.getByText('$10.00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add Copy Paper' })).toBeNull();
});
