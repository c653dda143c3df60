import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/testServer.js';

const server = setUpTestServer({ APPLE_TEAM_ID: 'TEAM123456', ANDROID_CERTIFICATE_FINGERPRINTS: 'aa:01, BB:02' });

test('associates /app/ links with the iOS app', async () => {
  const response = await server.anonymous.get('/.well-known/apple-app-site-association').expect('Content-Type', /json/);

  expect(response.body.applinks.details).toEqual([
    { appIDs: ['TEAM123456.com.tallycrate.app'], components: [{ '/': '/app/*' }] },
  ]);
});

test('lists every Android signing certificate', async () => {
  const response = await server.anonymous.get('/.well-known/assetlinks.json').expect('Content-Type', /json/);

  expect(response.body).toMatchObject([
    { target: { package_name: 'com.tallycrate.app', sha256_cert_fingerprints: ['AA:01', 'BB:02'] } },
  ]);
});

test.each(['/app/', '/app/orders/42', '/app/invite?token=a-b_c'])('the page at %s links to the app', async path => {
  const response = await server.anonymous.get(path).expect('Content-Type', /html/);

  expect(response.text).toContain(`href="tallycrate:/${path}"`);
});

test('keeps markup in a link out of the page', async () => {
  const markup = encodeURIComponent('"><b>');

  const response = await server.anonymous.get(`/app/${markup}?token=${markup}`).expect(200);

  expect(response.text).not.toContain('<b>');
});

test('serves the logo as PNG', async () => {
  const response = await server.anonymous.get('/brand/logo.png').expect(200);

  expect(response.body.subarray(1, 4).toString()).toBe('PNG');
});
