import { readFileSync } from 'node:fs';
import type { Role } from '../../src/features/accounts/accounts.tables.js';

export interface JsonSchema {
  $ref?: string;
  type?: string;
  format?: string;
  pattern?: string;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  required?: string[];
  items?: JsonSchema;
  maxItems?: number;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
}

interface OperationObject {
  operationId: string;
  security: Record<string, unknown>[];
  'x-roles'?: Role[];
  parameters?: { in: string; name: string; required?: boolean; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

export interface Operation {
  id: string;
  method: string;
  path: string;
  access: 'public' | 'operator' | 'member';
  roles: Role[];
  isMultipart: boolean;
  /** Describes the `RequestInput` of the operation. */
  inputSchema: JsonSchema;
}

export interface Field {
  /** From the root of a `RequestInput`, such as `['body', 'lines', 0, 'qty']`. */
  path: (string | number)[];
  schema: JsonSchema;
  isRequired: boolean;
}

const document: {
  paths: Record<string, Record<string, OperationObject>>;
  components: { schemas: Record<string, JsonSchema> };
} = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

function toOperation(path: string, method: string, operation: OperationObject): Operation {
  const describeParameters = (location: string): JsonSchema => {
    const parameters = operation.parameters?.filter(parameter => parameter.in === location) ?? [];
    return {
      properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
      required: parameters.filter(parameter => parameter.required).map(parameter => parameter.name),
    };
  };
  const [contentType, content] = Object.entries(operation.requestBody?.content ?? {})[0] ?? [];
  const roles = operation['x-roles'] ?? [];
  return {
    id: operation.operationId,
    method: method.toUpperCase(),
    path,
    access: roles.length > 0 ? 'member' : operation.security.length > 0 ? 'operator' : 'public',
    roles,
    isMultipart: contentType === 'multipart/form-data',
    inputSchema: {
      properties: {
        params: describeParameters('path'),
        query: describeParameters('query'),
        headers: describeParameters('header'),
        body: content?.schema ?? {},
      },
    },
  };
}

export const OPERATIONS = Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => toOperation(path, method, operation)),
);

/** Of a union, a field takes the first alternative. */
function collectFields({ path, schema: reference, isRequired }: Field): Field[] {
  const union = document.components.schemas[reference.$ref?.split('/').at(-1) ?? ''] ?? reference;
  const schema = { ...union, ...union.anyOf?.[0] };
  const children = Object.entries(schema.properties ?? {}).map(([name, property]) => ({
    path: [...path, name],
    schema: property,
    isRequired: schema.required?.includes(name) ?? false,
  }));
  if (schema.items) children.push({ path: [...path, 0], schema: schema.items, isRequired: false });
  return [{ path, schema, isRequired }, ...children.flatMap(collectFields)];
}

/** Lists every parameter and body field of the operation, at any depth. */
export function listFields(operation: Operation): Field[] {
  const fields = collectFields({ path: [], schema: operation.inputSchema, isRequired: true });
  return fields.filter(field => field.path.length >= 2);
}
