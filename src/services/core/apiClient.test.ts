import { buildMember, buildSession } from '../../../test/factories/member';
import { buildErrorReply, LOST_REPLY, type ApiRequest, type ApiRoutes } from '../../../test/support/loopbackApi';
import { startServices } from '../../../test/support/startServices';
import { useSessionStore } from '../../store/session.store';
import { apiClient } from './apiClient';
import { startSession } from './session';

const UNAUTHORIZED = buildErrorReply(401, 'unauthorized', 'Please sign in again.');

function replyToRenewedToken({ headers }: ApiRequest) {
  return headers.authorization === 'Bearer access-2' ? { items: [] } : UNAUTHORIZED;
}

function startWithExpiredToken(routes: ApiRoutes = {}) {
  const member = buildMember();
  const renewedSession = buildSession({ member, accessToken: 'access-2', refreshToken: 'refresh-2' });
  return startServices({
    member,
    routes: { 'GET /orders': replyToRenewedToken, 'POST /auth/refresh': renewedSession, ...routes },
  });
}

test('five calls that meet an expired access token share one refresh and all succeed', async () => {
  const { api } = await startWithExpiredToken();

  const responses = await Promise.all(Array.from({ length: 5 }, () => apiClient.get('/orders')));

  expect(responses.map(response => response.status)).toEqual([200, 200, 200, 200, 200]);
  expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a 401 that arrives after the refresh reuses the renewed token', async () => {
  const { api } = await startWithExpiredToken({
    'GET /lists': async request => {
      await apiClient.get('/orders');
      return replyToRenewedToken(request);
    },
  });

  await apiClient.get('/lists');

  expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('the retry after a refresh repeats the body and headers', async () => {
  const { api } = await startWithExpiredToken({ 'POST /orders': replyToRenewedToken });

  await apiClient.post('/orders', { expectedTotalCents: 100 }, { headers: { 'Idempotency-Key': 'key-1' } });

  expect(api.getRequests('POST /orders')[1]).toMatchObject({
    body: { expectedTotalCents: 100 },
    headers: { 'idempotency-key': 'key-1' },
  });
});

test('a refresh stores the rotated tokens in the keychain', async () => {
  const { device } = await startWithExpiredToken();

  await apiClient.get('/orders');

  expect(await device.tokenStorage.getTokens()).toEqual({ accessToken: 'access-2', refreshToken: 'refresh-2' });
});

test('a second 401 is reported without another refresh', async () => {
  const { api } = await startWithExpiredToken({ 'GET /orders': UNAUTHORIZED });

  await expect(apiClient.get('/orders')).rejects.toMatchObject({ status: 401 });
  expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a refused refresh signs the member out', async () => {
  await startWithExpiredToken({ 'POST /auth/refresh': UNAUTHORIZED });

  await expect(apiClient.get('/orders')).rejects.toMatchObject({ status: 401 });
  expect(useSessionStore.getState()).toEqual({ session: null, signOutReason: 'expired' });
});

test.each([
  ['is lost', LOST_REPLY],
  ['is rate limited', buildErrorReply(429, 'rate_limited', 'Try again later.')],
  ['meets a server error', buildErrorReply(500, 'internal_error', 'Something went wrong.')],
])('a refresh that %s keeps the session', async (_description, reply) => {
  await startWithExpiredToken({ 'POST /auth/refresh': reply });

  await expect(apiClient.get('/orders')).rejects.toThrow();
  expect(useSessionStore.getState().session).not.toBeNull();
});

test('a request is never repeated as a member who signed in meanwhile', async () => {
  const { api } = await startWithExpiredToken({
    'POST /orders': async () => {
      await startSession(buildSession({ accessToken: 'access-of-colleague' }));
      return UNAUTHORIZED;
    },
  });

  await expect(apiClient.post('/orders')).rejects.toMatchObject({ status: 401 });
  expect(api.getRequests('POST /orders')).toHaveLength(1);
});

test("a refusal carries the server's code, message and details", async () => {
  await startServices({
    routes: { 'POST /orders': buildErrorReply(409, 'out_of_stock', 'Only 2 left.', { stock: 2 }) },
  });

  await expect(apiClient.post('/orders')).rejects.toMatchObject({
    status: 409,
    code: 'out_of_stock',
    message: 'Only 2 left.',
    details: { stock: 2 },
  });
});

test('a request without a reply in time fails with the code timeout', async () => {
  await startServices({ routes: { 'GET /orders': () => new Promise(() => {}) } });

  await expect(apiClient.get('/orders', { timeout: 20 })).rejects.toMatchObject({ code: 'timeout' });
});
