import { X509Certificate } from 'node:crypto';
import { expect, test } from 'vitest';
import { createAppleChain, signWithChain, type CertificateChain } from '../../../test/mocks/appStore.js';
import { verifyAppleJws } from './verifyAppleJws.js';

const getRoot = (chain: CertificateChain) => new X509Certificate(chain[2].certificatePem);

test('returns the payload of data signed under the trusted root', async () => {
  const chain = await createAppleChain();

  const payload = await verifyAppleJws(await signWithChain(chain, { productId: 'premium' }), getRoot(chain));

  expect(payload).toMatchObject({ productId: 'premium' });
});

test('rejects a chain under another root of the same name', async () => {
  const jws = await signWithChain(await createAppleChain(), {});

  await expect(verifyAppleJws(jws, getRoot(await createAppleChain()))).rejects.toThrow('not issued by');
});

test.each([
  ['a leaf without the App Store extension', { leaf: { markerOid: undefined } }, 'lacks an extension'],
  ['an intermediate without its extension', { intermediate: { markerOid: undefined } }, 'lacks an extension'],
  ['an intermediate that is no authority', { intermediate: { isAuthority: false } }, 'not issued by'],
  ['a leaf that expired before signing', { leaf: { notAfter: new Date('2021-01-01') } }, 'not valid at'],
])('rejects %s', async (_description, overrides, expectedMessage) => {
  const chain = await createAppleChain(overrides);

  await expect(verifyAppleJws(await signWithChain(chain, {}), getRoot(chain))).rejects.toThrow(expectedMessage);
});

test('rejects a payload that was changed after signing', async () => {
  const chain = await createAppleChain();
  const [header, , signature] = (await signWithChain(chain, { expiresDate: 1 })).split('.');
  const [, otherPayload] = (await signWithChain(chain, { expiresDate: 2 })).split('.');

  await expect(verifyAppleJws(`${header}.${otherPayload}.${signature}`, getRoot(chain))).rejects.toThrow('signature');
});
