import { beforeAll, describe, expect, test } from 'vitest';
import { rateLimits } from '../../src/http/rateLimits.tables.js';
import { encodeRequest, sendHttpRequest, type HttpReply, type HttpRequest } from './httpRequest.js';
import { INVALID_UPLOADS } from './invalidUploads.js';
import { listExtremeValues, listInvalidValues } from './invalidValues.js';
import { listFields, OPERATIONS, type Operation } from './openApi.js';
import { setUpOperationServer } from './operationServer.js';
import { getValueAt, setValueAt } from './requestInput.js';
import type { PreparedRequest } from './validRequests.js';

const server = setUpOperationServer();

/** Any other code, such as `unauthenticated` or `rate_limited`, would mean that the input was never read. */
const REFUSAL_CODE = /^(invalid_.*|.*_too_large|not_found|unsupported_media_type|session_expired)$/;

function expectRefusal({ status, content }: HttpReply, fault: string) {
  const isClientError = status >= 400 && status < 500;
  expect.soft(isClientError ? JSON.parse(content) : { status }, fault).toMatchObject({
    code: expect.stringMatching(REFUSAL_CODE),
    message: expect.stringMatching(/^.{8,2000}$/s),
  });
}

function listMalformedRequests(operation: Operation, request: HttpRequest): Record<string, Partial<HttpRequest>> {
  const { body, headers } = request;
  const replaceHeader = (name: string, value: string) => ({ headers: { ...headers, [name]: value } });
  return {
    ...(operation.path.includes('{') && {
      'malformed URL escape': { path: operation.path.replace(/\{\w+\}/g, '%E0%A4%A') },
      'surrogate in the URL': { path: operation.path.replace(/\{\w+\}/g, '%ED%A0%80') },
    }),
    ...(body && {
      'truncated body': { body: body.slice(0, -10) || '{' },
      'unsupported charset': replaceHeader('content-type', 'application/json; charset=latin9'),
    }),
    ...(operation.isMultipart && { 'no boundary': replaceHeader('content-type', 'multipart/form-data') }),
    ...(typeof body === 'string' && {
      'array body': { body: '[]' },
      'null body': { body: 'null' },
      'oversized body': { body: JSON.stringify({ text: 'x'.repeat(200_000) }) },
      'deeply nested body': { body: '['.repeat(40_000) + ']'.repeat(40_000) },
      'not gzip': replaceHeader('content-encoding', 'gzip'),
      'form body': replaceHeader('content-type', 'application/x-www-form-urlencoded'),
    }),
  };
}

describe.each(OPERATIONS.filter(operation => listFields(operation).length > 0))('$id', operation => {
  const fields = listFields(operation);
  let request: PreparedRequest;
  beforeAll(async () => {
    await server.database.delete(rateLimits);
    request = await server.prepareRequest(operation);
  });
  const sendValue = (path: (string | number)[], value: unknown) =>
    server.sendInput(operation, setValueAt(request.input, path, value), request.token);

  test('refuses each invalid value with a message', async () => {
    for (const field of fields) {
      const values = listInvalidValues(field, getValueAt(request.input, field.path), !operation.isMultipart);
      for (const [fault, value] of Object.entries(values)) {
        const reply = await sendValue(field.path, value);

        // Signing out with an unknown token succeeds by design.
        if (operation.id === 'signOut' && reply.status === 204 && typeof value === 'string') continue;
        expectRefusal(reply, `${field.path.join('.')}, ${fault}`);
      }
    }
  });

  if (operation.path.includes('{') || fields.some(field => field.path[0] === 'body')) {
    test('refuses each malformed request with a message', async () => {
      const validRequest = await encodeRequest(operation, request.input, request.token);
      for (const [fault, changes] of Object.entries(listMalformedRequests(operation, validRequest))) {
        expectRefusal(await sendHttpRequest(server.getPort(), { ...validRequest, ...changes }), fault);
      }
    });
  }

  for (const { path } of fields.filter(field => field.schema.format === 'binary')) {
    test.each(Object.keys(INVALID_UPLOADS))('refuses an upload with a message: %s', async fault => {
      expectRefusal(await sendValue(path.slice(0, 2), INVALID_UPLOADS[fault]), fault);
    });
  }

  test('does not fail on values at the edges of its schema', async () => {
    for (const field of fields) {
      for (const [edge, value] of Object.entries(listExtremeValues(field, getValueAt(request.input, field.path)))) {
        const { status } = await sendValue(field.path, value);

        expect.soft(status, `${field.path.join('.')}, ${edge}`).toBeLessThan(500);
        if (status < 300 && operation.method !== 'GET') request = await server.prepareRequest(operation);
      }
    }
  });
});
