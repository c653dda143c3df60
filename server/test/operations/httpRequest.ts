import { Agent, request } from 'node:http';
import { text } from 'node:stream/consumers';
import type { Operation } from './openApi.js';
import type { RequestInput } from './requestInput.js';

export interface HttpRequest {
  method: string;
  path: string;
  headers: Record<string, string>;
  body?: Buffer | string;
}

export interface HttpReply {
  status: number;
  content: string;
}

const agent = new Agent({ keepAlive: true });

/** An array value becomes one entry per item. */
function listEntries(values: Record<string, unknown> = {}): [string, unknown][] {
  return Object.entries(values).flatMap(([name, value]) =>
    [value ?? []].flat().map((item): [string, unknown] => [name, item]),
  );
}

function listTextEntries(values?: Record<string, unknown>): [string, string][] {
  return listEntries(values).map(([name, value]) => [name, String(value)]);
}

async function encodeBody(operation: Operation, body: RequestInput['body']): Promise<[string, Buffer | string]> {
  if (!operation.isMultipart) return ['application/json', JSON.stringify(body)];
  const form = new FormData();
  for (const [name, value] of listEntries(body)) {
    form.append(name, value instanceof Buffer ? new Blob([value]) : String(value));
  }
  const encodedForm = new Response(form);
  return [encodedForm.headers.get('content-type') ?? '', Buffer.from(await encodedForm.arrayBuffer())];
}

export async function encodeRequest(operation: Operation, input: RequestInput, token?: string): Promise<HttpRequest> {
  const path = operation.path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(String(input.params?.[name])));
  const query = new URLSearchParams(listTextEntries(input.query)).toString();
  const [contentType, body] = input.body ? await encodeBody(operation, input.body) : [];
  return {
    method: operation.method,
    path: query ? `${path}?${query}` : path,
    headers: {
      ...Object.fromEntries(listTextEntries(input.headers)),
      ...(token && { authorization: `Bearer ${token}` }),
      ...(contentType && { 'content-type': contentType }),
    },
    body,
  };
}

/** Sends the request to a server on loopback exactly as given, however malformed it is. */
export function sendHttpRequest(port: number, { body, ...options }: HttpRequest): Promise<HttpReply> {
  return new Promise((resolve, reject) => {
    request({ ...options, host: '127.0.0.1', port, agent }, response => {
      text(response).then(content => resolve({ status: response.statusCode ?? 0, content }), reject);
    })
      .on('error', reject)
      .end(body);
  });
}
