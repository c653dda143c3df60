import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import express, { type Router } from 'express';
import { jwtVerify } from 'jose';
import { onTestFinished } from 'vitest';
import { getListeningPort } from './getListeningPort.js';

const CLIENT_EMAIL = 'server@example.com';
const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** Google's OAuth token endpoint, and `apiRouter` behind the tokens that it grants for `scope`. */
export async function startGoogleApiMock(scope: string, apiRouter: Router) {
  const accessTokens = new Set<string>();
  const app = express();
  const server = createServer(app);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  const url = `http://127.0.0.1:${getListeningPort(server)}`;

  app.post('/token', express.urlencoded(), async ({ body }, response) => {
    const options = { issuer: CLIENT_EMAIL, audience: `${url}/token`, requiredClaims: ['iat', 'exp'] };
    const jwt = await jwtVerify(body.assertion, publicKey, options).catch(() => undefined);
    if (body.grant_type !== 'urn:ietf:params:oauth:grant-type:jwt-bearer' || jwt?.payload.scope !== scope) {
      response.status(400).json({ error: 'invalid_grant' });
      return;
    }
    const accessToken = randomUUID();
    accessTokens.add(accessToken);
    response.json({ access_token: accessToken, token_type: 'Bearer', expires_in: 3600 });
  });
  app.use((request, response, next) => {
    if (accessTokens.has(request.headers.authorization?.replace('Bearer ', '') ?? '')) return next();
    response.status(401).json({ error: { code: 401, message: 'Invalid credentials.', status: 'UNAUTHENTICATED' } });
  });
  app.use(express.json(), apiRouter);

  const serviceAccountJson = JSON.stringify({
    project_id: 'test-project',
    client_email: CLIENT_EMAIL,
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${url}/token`,
  });
  return { url, serviceAccountJson, accessTokens };
}
