import { buildSession } from '../../../test/factories/member';
import { startServices } from '../../../test/support/startServices';
import { ApiError } from './apiError';
import { submitIdempotently } from './idempotency';
import { startSession } from './session';

const TIMEOUT = new ApiError({ code: 'timeout', message: 'Try again.' });
const SERVER_ERROR = new ApiError({ code: 'internal_error', message: 'Try again.', status: 500 });
const RATE_LIMIT = new ApiError({ code: 'rate_limited', message: 'Try again.', status: 429 });
const REFUSAL = new ApiError({ code: 'out_of_stock', message: 'Only 2 left.', status: 409 });

/** Returns the key of one submission that fails with `error`, or succeeds without one. */
async function captureKey(error?: ApiError): Promise<string> {
  let capturedKey = '';
  await submitIdempotently('checkout', async key => {
    capturedKey = key;
    if (error) {
      throw error;
    }
  }).catch(() => undefined);
  return capturedKey;
}

beforeEach(() => startServices());

test.each([
  ['a timeout', TIMEOUT],
  ['a server error', SERVER_ERROR],
  ['a rate limit', RATE_LIMIT],
])('a retry after %s carries the same key', async (_description, error) => {
  const firstKey = await captureKey(error);

  expect(await captureKey()).toBe(firstKey);
});

test.each([
  ['a success', undefined],
  ['a refusal', REFUSAL],
])('a submission after %s carries a new key', async (_description, error) => {
  const firstKey = await captureKey(error);

  expect(await captureKey()).not.toBe(firstKey);
});

test("a member never reuses another member's key", async () => {
  const firstKey = await captureKey(TIMEOUT);

  await startSession(buildSession());

  expect(await captureKey()).not.toBe(firstKey);
});
