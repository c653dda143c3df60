import { encodeCursor } from '../../src/http/pagination.js';
import type { Field, JsonSchema } from './openApi.js';

/** Values by the name of their fault. */
type Values = Record<string, unknown>;

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const INVALID_CURSORS: Values = {
  'not base64': '!!!',
  'not JSON': Buffer.from('{').toString('base64url'),
  'an object': encodeCursor({ id: 1 }),
  'a huge number': encodeCursor(1e30),
  'a fraction': encodeCursor(1.5),
  'a NUL byte': encodeCursor(['\0', UNKNOWN_ID]),
  'a malformed id': encodeCursor(['2020-01-01T00:00:00.000Z', 'x']),
};

const EXTREME_CURSORS: Values = {
  'a number beyond 32 bits': encodeCursor(2 ** 40),
  'a negative number': encodeCursor(-1),
  'the year 0': encodeCursor(['0000-01-01T00:00:00.000Z', UNKNOWN_ID]),
  'a number beyond 32 bits and a text': encodeCursor([2 ** 40, 'x']),
  'a text with a NUL byte': encodeCursor('\0'),
};

function listInvalidNumbers({ type, minimum = 0, maximum = Number.MAX_SAFE_INTEGER }: JsonSchema): Values {
  return {
    text: 'many',
    huge: 1e308,
    'below the minimum': minimum - 1,
    'above the maximum': maximum + 1,
    ...(type === 'integer' && { fraction: 1.5 }),
  };
}

function listInvalidStrings({ format, pattern, enum: options, maxLength }: JsonSchema, validValue: unknown): Values {
  return {
    'NUL byte': `${validValue ?? 'a'}\0b`,
    'too long': 'x'.repeat((maxLength ?? 5000) + 1),
    ...((format ?? pattern ?? options) && { malformed: '?' }),
    ...(format === 'date' && { 'year 0': '0000-01-01', 'February 30': '2030-02-30' }),
    ...(format === 'date-time' && { 'year 0': '0000-01-01T00:00:00Z' }),
  };
}

function listInvalidJsonValues({ type, maxItems = 5000 }: JsonSchema, validValue: unknown): Values {
  return {
    'wrong type': type === 'object' || type === 'array' ? 7 : { key: 'value' },
    'deep nesting': JSON.parse('['.repeat(500) + ']'.repeat(500)),
    ...(type === 'string' && { number: 7, 'lone surrogate': `${validValue ?? 'a'}\ud800` }),
    ...(type === 'boolean' && { text: 'maybe' }),
    ...(type === 'array' && { 'too many items': Array(maxItems + 1).fill(Object(validValue)[0]) }),
  };
}

/** Lists values that the server must refuse for the field. */
export function listInvalidValues({ path, schema, isRequired }: Field, validValue: unknown, isJson: boolean): Values {
  const [location, name] = path;
  if (name === 'cursor') return INVALID_CURSORS;
  const omission = isRequired && location !== 'params' && { missing: undefined };
  // Node refuses to send, and to parse, a header with a control character.
  if (location === 'headers') return { ...omission, 'too long': 'x'.repeat(5000) };
  if (schema.format === 'binary') return { ...omission };
  return {
    ...omission,
    ...((schema.type === 'integer' || schema.type === 'number') && listInvalidNumbers(schema)),
    ...(schema.type === 'string' && listInvalidStrings(schema, validValue)),
    ...(location === 'query' && { repeated: [validValue ?? 1, validValue ?? 1] }),
    ...(location === 'body' && isJson && listInvalidJsonValues(schema, validValue)),
  };
}

/** Lists values at the edges of the field's schema. The server may accept or refuse them. */
export function listExtremeValues({ path, schema }: Field, validValue: unknown): Values {
  if (path[1] === 'cursor') return EXTREME_CURSORS;
  if (schema.format === 'uuid') return { 'unknown id': UNKNOWN_ID };
  if (schema.format === 'date') return { earliest: '2000-01-01', latest: '2199-12-31' };
  if (schema.format === 'date-time') return { earliest: '0001-01-01T00:00:00Z', latest: '9999-12-31T23:59:59Z' };
  if (schema.maximum !== undefined) return { minimum: schema.minimum, maximum: schema.maximum };
  if (Array.isArray(validValue)) return { empty: [], 'repeated item': [validValue[0], validValue[0]] };
  if (schema.maxLength === undefined || path[0] === 'headers') return {};
  return {
    'query syntax': `%_\\'":*&|!(😀`
      .repeat(100)
      .slice(0, Math.min(schema.maxLength, 130) - 2)
      .toWellFormed(),
  };
}
